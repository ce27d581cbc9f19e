import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useWords } from '../../i18n/useWords';
import { Dialog } from '../Common/Overlay/Dialog';

/** Asks before unsaved changes are left behind, however the hiker leaves the screen. */
export function useDiscardGuard(isDirty: boolean) {
  const { t } = useWords();
  const navigation = useNavigation();
  const isDone = useRef(false);
  const [heldBack, setHeldBack] = useState<NavigationAction>();

  usePreventRemove(isDirty, ({ data: { action } }) => {
    if (isDone.current) navigation.dispatch(action);
    else setHeldBack(action);
  });

  return {
    /** Leaves without asking, once the form's work is done. */
    leave(action: NavigationAction) {
      isDone.current = true;
      navigation.dispatch(action);
    },
    discardDialog: heldBack && (
      <Dialog
        title={t('hike.discardTitle')}
        body={t('hike.discardBody')}
        cancelLabel={t('hike.keepEditing')}
        confirmLabel={t('hike.discard')}
        onConfirm={() => navigation.dispatch(heldBack)}
        onClose={() => setHeldBack(undefined)}
      />
    ),
  };
}

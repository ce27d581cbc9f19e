import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { DiscardDialog } from './DiscardDialog';

/** While `isDirty`, any navigation that would remove the screen needs a confirmation. */
export function useDiscardGuard(isDirty: boolean) {
  const navigation = useNavigation();
  const isBypassed = useRef(false);
  const [pendingAction, setPendingAction] = useState<NavigationAction>();

  usePreventRemove(isDirty, ({ data: { action } }) => {
    if (isBypassed.current) navigation.dispatch(action);
    else setPendingAction(action);
  });

  return {
    /** Dispatches `action` without the confirmation. */
    leaveScreen(action: NavigationAction) {
      isBypassed.current = true;
      navigation.dispatch(action);
    },
    discardDialog: pendingAction && (
      <DiscardDialog
        onConfirm={() => navigation.dispatch(pendingAction)}
        onClose={() => setPendingAction(undefined)}
      />
    ),
  };
}

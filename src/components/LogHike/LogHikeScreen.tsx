import { useState } from 'react';
import { useWords } from '../../i18n/useWords';
import { backToTab } from '../../navigation/actions';
import type { ScreenProps } from '../../navigation/params';
import { useAppStore } from '../../store/hooks';
import { selectHikes } from '../../store/selectors';
import { Body } from '../Common/Body';
import { Button } from '../Common/Button';
import { Header } from '../Common/Header';
import { Page } from '../Common/Page';
import { DeleteHike } from './DeleteHike';
import { HikeFields } from './HikeFields';
import { useDiscardGuard } from './useDiscardGuard';
import { useHikeForm } from './useHikeForm';
import { useSavedToast } from './useSavedToast';

export function LogHikeScreen({ navigation, route: { params } }: ScreenProps<'LogHike'>) {
  const { t } = useWords();
  const store = useAppStore();
  const showSavedToast = useSavedToast();
  // Read once, so that the screen keeps its look while it slides away after a deletion.
  const [stored] = useState(() =>
    selectHikes(store.getState()).find(({ id }) => id === params.hikeId),
  );
  const { id, fieldProps, isDirty, isSubmitting, scrollViewRef, submitForm, startNextHike } =
    useHikeForm({
      stored,
      routeId: params.routeId,
    });
  const { leaveScreen, discardDialog } = useDiscardGuard(isDirty);

  const toHistory = () => leaveScreen(backToTab('History'));
  // A second tap can land after the save, while the screen slides away.
  const saveAndLeave = () => navigation.isFocused() && submitForm(toHistory);
  const saveAndStay = () =>
    submitForm(() => {
      showSavedToast();
      startNextHike();
    });

  return (
    <Page>
      <Header back title={t(stored ? 'hike.editTitle' : 'common.logHike')}>
        {stored && <DeleteHike id={stored.id} onDeleted={toHistory} />}
      </Header>
      <Body
        ref={scrollViewRef}
        footer={
          <>
            {!stored && (
              <Button
                grow
                kind="outline"
                testID="hike-save-another"
                disabled={isSubmitting}
                label={t('hike.saveAndAdd')}
                onPress={saveAndStay}
              />
            )}
            <Button
              grow
              testID="hike-save"
              disabled={isSubmitting}
              label={t('hike.save')}
              onPress={saveAndLeave}
            />
          </>
        }
      >
        <HikeFields key={id} {...fieldProps} />
      </Body>
      {discardDialog}
    </Page>
  );
}

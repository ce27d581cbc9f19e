import { useState } from 'react';
import { useWords } from '../../i18n/useWords';
import { showToast } from '../../providers/toast';
import { useAppSelector, useAppStore } from '../../store/hooks';
import { loadSavedData, startOver } from '../../store/lifecycle';
import { selectDamage } from '../../store/selectors';
import { Body } from '../Common/Body';
import { Button } from '../Common/Button';
import { EmptyState } from '../Common/EmptyState';
import { Header } from '../Common/Header';
import { Dialog } from '../Common/Overlay/Dialog';
import { Page } from '../Common/Page';
import { useSave } from '../Common/useSave';
import { useShare } from '../Common/useShare';

/** Stands in place of the app while saved data can't be read, so that nothing overwrites it. */
export function UnreadableScreen() {
  const { t } = useWords();
  const store = useAppStore();
  const save = useSave();
  const [share] = useShare();
  const damage = useAppSelector(selectDamage);
  const [isAsking, setIsAsking] = useState(false);

  async function retry() {
    await store.dispatch(loadSavedData());
    if (selectDamage(store.getState()).length) showToast('error', t('trouble.stillUnreadable'));
  }

  const shareRaw = (key: string, text: string) =>
    share((sharing) =>
      sharing.shareText({ name: `mitsumine-${key}-raw.txt`, mimeType: 'text/plain', text }),
    );

  return (
    <Page>
      <Header title={t('terms.appName')} />
      <Body
        footer={
          <>
            <Button
              grow
              kind="danger"
              label={t('trouble.startOver')}
              onPress={() => setIsAsking(true)}
            />
            <Button grow testID="retry-loading" label={t('trouble.retry')} onPress={retry} />
          </>
        }
      >
        {damage.map(({ key, text }) => (
          <EmptyState
            key={key}
            icon="alert-circle"
            title={t(`trouble.unreadable.${key}`)}
            body={t(text === null ? 'trouble.readFailed' : 'trouble.damaged')}
          >
            {text !== null && (
              <Button
                kind="outline"
                label={t('trouble.shareRaw')}
                onPress={() => shareRaw(key, text)}
              />
            )}
          </EmptyState>
        ))}
      </Body>
      {isAsking && (
        <Dialog
          title={t('trouble.startOverTitle')}
          body={t('trouble.startOverBody')}
          confirmLabel={t('trouble.startOverConfirm')}
          onConfirm={() => save(startOver())}
          onClose={() => setIsAsking(false)}
        />
      )}
    </Page>
  );
}

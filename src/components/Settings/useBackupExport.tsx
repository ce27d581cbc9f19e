import { useState } from 'react';
import { today } from '../../services/dates';
import { serializeBackup } from '../../services/transfer/backup';
import { changeSettings } from '../../store/edits';
import { useAppStore } from '../../store/hooks';
import { selectSavedData } from '../../store/selectors';
import { useSave } from '../Common/useSave';
import type { RunShare } from '../Common/useShare';
import { BackupPrompt } from './BackupPrompt';

/** Render `backupPrompt` near the control: a share with an unknown result needs a confirmation. */
export function useBackupExport(runShare: RunShare) {
  const store = useAppStore();
  const save = useSave();
  const [unconfirmedBackupAt, setUnconfirmedBackupAt] = useState<string>();

  async function recordBackup(lastBackupAt: string) {
    if (await save(changeSettings({ lastBackupAt }))) setUnconfirmedBackupAt(undefined);
  }

  const exportBackup = () =>
    runShare(async (sharing) => {
      const exportedAt = new Date().toISOString();
      const result = await sharing.shareText({
        name: `mitsumine-backup-${today()}.json`,
        mimeType: 'application/json',
        text: serializeBackup(selectSavedData(store.getState()), exportedAt),
      });
      if (result === 'completed') await recordBackup(exportedAt);
      else setUnconfirmedBackupAt(exportedAt);
    });

  const backupPrompt = unconfirmedBackupAt !== undefined && (
    <BackupPrompt
      onConfirm={() => recordBackup(unconfirmedBackupAt)}
      onDismiss={() => setUnconfirmedBackupAt(undefined)}
    />
  );
  return { exportBackup, backupPrompt };
}

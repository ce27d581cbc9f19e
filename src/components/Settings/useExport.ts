import { useWords } from '../../i18n/useWords';
import { today } from '../../services/dates';
import { serializeBackup } from '../../services/transfer/backup';
import { serializeCsv } from '../../services/transfer/csv/serializeCsv';
import { changeSettings } from '../../store/edits';
import { useAppStore } from '../../store/hooks';
import { selectGrowth, selectSavedData } from '../../store/selectors';
import { useSave } from '../Common/useSave';
import { useShare } from '../Common/useShare';

export function useExport() {
  const { language } = useWords();
  const store = useAppStore();
  const save = useSave();
  const [share] = useShare();

  const exportBackup = () =>
    share(async (sharing) => {
      const exportedAt = new Date().toISOString();
      await sharing.shareText({
        name: `mitsumine-backup-${today()}.json`,
        mimeType: 'application/json',
        text: serializeBackup(selectSavedData(store.getState()), exportedAt),
      });
      await save(changeSettings({ lastBackupAt: exportedAt }));
    });

  const exportCsv = () =>
    share((sharing) =>
      sharing.shareText({
        name: `mitsumine-hikes-${today()}.csv`,
        mimeType: 'text/csv',
        text: serializeCsv(selectGrowth(store.getState()).hikes, language),
      }),
    );

  return { exportBackup, exportCsv };
}

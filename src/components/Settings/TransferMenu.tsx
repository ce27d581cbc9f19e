import { dotted } from '../../i18n/formats';
import { useWords } from '../../i18n/useWords';
import { localDate } from '../../services/dates';
import { useAppSelector } from '../../store/hooks';
import { selectHikeCountSinceBackup, selectLastBackupAt } from '../../store/selectors';
import { Card } from '../Common/Layout';
import { Menu, MenuItem } from '../Common/Menu';
import { useShare } from '../Common/useShare';
import { useStartImport } from '../Import/useStartImport';
import { useBackupExport } from './useBackupExport';
import { useCsvExport } from './useCsvExport';

function useBackupStatus(): string {
  const { t, format } = useWords();
  const lastBackupAt = useAppSelector(selectLastBackupAt);
  const newerHikeCount = useAppSelector(selectHikeCountSinceBackup);

  if (!lastBackupAt) return t('transfer.neverBackedUp');
  return dotted(
    t('transfer.lastBackup', { date: format.date(localDate(lastBackupAt)) }),
    newerHikeCount > 0 && t('transfer.newerHikes', { count: newerHikeCount }),
  );
}

export function TransferMenu() {
  const { t } = useWords();
  const backupStatus = useBackupStatus();
  // Both exports use one lock, because Android rejects a second share while the sheet is open.
  const [runShare] = useShare();
  const { exportBackup, backupPrompt } = useBackupExport(runShare);
  const exportCsv = useCsvExport(runShare);
  const startImport = useStartImport();

  return (
    <>
      {backupPrompt && <Card>{backupPrompt}</Card>}
      <Menu>
        <MenuItem
          testID="export-backup"
          icon="save-outline"
          label={t('transfer.exportBackup')}
          help={backupStatus}
          onPress={exportBackup}
        />
        <MenuItem
          testID="export-csv"
          icon="grid-outline"
          label={t('transfer.exportCsv')}
          help={t('transfer.exportCsvHelp')}
          onPress={exportCsv}
        />
        <MenuItem
          testID="import-files"
          icon="download-outline"
          label={t('transfer.import')}
          help={t('transfer.importHelp')}
          onPress={startImport}
        />
      </Menu>
    </>
  );
}

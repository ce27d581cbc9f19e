import { useWords } from '../../i18n/useWords';
import { Button } from '../Common/Button';
import { useStartImport } from './useStartImport';

export function ImportButton() {
  const { t } = useWords();
  const startImport = useStartImport();
  return (
    <Button
      kind="outline"
      icon="download-outline"
      label={t('transfer.import')}
      onPress={startImport}
    />
  );
}

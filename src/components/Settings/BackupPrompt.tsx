import { useWords } from '../../i18n/useWords';
import { Button } from '../Common/Button';
import { Row, Stack } from '../Common/Layout';
import { LiveRegion } from '../Common/LiveRegion';
import { Text } from '../Common/Text';

export function BackupPrompt({ onConfirm, onDismiss }: { onConfirm(): void; onDismiss(): void }) {
  const { t } = useWords();
  return (
    <Stack gap="sm">
      <LiveRegion announcement={t('transfer.backupPrompt')}>
        <Text bold>{t('transfer.backupPrompt')}</Text>
      </LiveRegion>
      <Row wrap>
        <Button grow kind="outline" label={t('transfer.backupNotSaved')} onPress={onDismiss} />
        <Button grow label={t('transfer.backupSaved')} onPress={onConfirm} />
      </Row>
    </Stack>
  );
}

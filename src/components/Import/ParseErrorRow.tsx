import { dotted } from '../../i18n/formats';
import { useWords, type Words } from '../../i18n/useWords';
import { NOTE_LIMIT } from '../../services/hike';
import { MAX_FILE_MEGABYTES, MAX_ROW_COUNT } from '../../services/transfer/limits';
import { Card } from '../Common/Layout';
import { Note } from '../Common/Note';
import { SoftText, Text } from '../Common/Text';
import type { FileError } from './sections';
import { styles } from './style';

function describeCause(cause: FileError['cause'], { t, format }: Words): string {
  switch (cause) {
    case 'dateMissing':
    case 'dateUnreadable':
    case 'dateAmbiguous':
    case 'dateInFuture':
    case 'noteTooLong':
      return t(`hike.fault.${cause}`, { limit: NOTE_LIMIT });
    default:
      return t(`transfer.error.${cause}`, {
        megabytes: MAX_FILE_MEGABYTES,
        rows: format.number(MAX_ROW_COUNT),
      });
  }
}

export function ParseErrorRow({ error }: { error: FileError }) {
  const words = useWords();
  const { t } = words;
  const { fileName, rowNumber, cause, cellText } = error;
  const rowLabel =
    rowNumber !== undefined &&
    t(cause === 'badRecord' ? 'transfer.record' : 'transfer.row', { row: rowNumber });

  return (
    <Card testID="import-error" style={styles.row}>
      <SoftText>{dotted(fileName, rowLabel)}</SoftText>
      {cellText ? (
        <Text bold numberOfLines={2}>
          {t('transfer.quoted', { text: cellText })}
        </Text>
      ) : null}
      <Note icon="alert-circle" tone="challenging">
        {describeCause(cause, words)}
      </Note>
    </Card>
  );
}

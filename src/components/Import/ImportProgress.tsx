import { useNavigation } from '@react-navigation/native';
import type { PickedFile } from '../../device/device';
import { useWords } from '../../i18n/useWords';
import { Bar } from '../Common/Bar';
import { Body } from '../Common/Body';
import { Button } from '../Common/Button';
import { EmptyState } from '../Common/EmptyState';
import { SoftText } from '../Common/Text';

interface Props {
  files: readonly PickedFile[];
  parsedCount: number;
}

export function ImportProgress({ files, parsedCount }: Props) {
  const { t } = useWords();
  const navigation = useNavigation();
  const title = t('transfer.reading', { file: parsedCount + 1, files: files.length });

  return (
    <Body>
      <EmptyState icon="download-outline" title={title} body={t('transfer.nothingYet')}>
        <Bar
          role="progressbar"
          aria-label={title}
          aria-valuemin={0}
          aria-valuemax={files.length}
          aria-valuenow={parsedCount}
          share={parsedCount / files.length}
        />
        <SoftText centred numberOfLines={1}>
          {files[parsedCount]?.name}
        </SoftText>
        <Button kind="outline" label={t('common.cancel')} onPress={() => navigation.goBack()} />
      </EmptyState>
    </Body>
  );
}

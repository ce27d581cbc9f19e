import { useWords } from '../../i18n/useWords';
import type { ScreenProps } from '../../navigation/params';
import { Header } from '../Common/Header';
import { Page } from '../Common/Page';
import { ImportPreview } from './ImportPreview';
import { ImportProgress } from './ImportProgress';
import { useParsedFiles } from './useParsedFiles';

export function ImportScreen({ route: { params } }: ScreenProps<'Import'>) {
  const { t } = useWords();
  const parsedFiles = useParsedFiles(params.files);

  return (
    <Page>
      <Header back title={t('transfer.title')} />
      {parsedFiles.length < params.files.length ? (
        <ImportProgress files={params.files} parsedCount={parsedFiles.length} />
      ) : (
        <ImportPreview files={parsedFiles} />
      )}
    </Page>
  );
}

import type { FallbackProps } from 'react-error-boundary';
import { useWords } from '../../i18n/useWords';
import { Body } from '../Common/Body';
import { Button } from '../Common/Button';
import { EmptyState } from '../Common/EmptyState';
import { Header } from '../Common/Header';
import { Page } from '../Common/Page';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useWords();
  return (
    <Page>
      <Header title={t('terms.appName')} />
      <Body>
        <EmptyState
          icon="alert-circle"
          title={t('trouble.crashTitle')}
          body={t('trouble.crashBody')}
        >
          <Button label={t('trouble.backToHome')} onPress={() => resetErrorBoundary()} />
        </EmptyState>
      </Body>
    </Page>
  );
}

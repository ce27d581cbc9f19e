import { useWords } from '../../i18n/useWords';
import { Body } from '../Common/Body';
import { Header } from '../Common/Header';
import { Card } from '../Common/Layout';
import { Page } from '../Common/Page';
import { SafetyNotice } from '../Common/SafetyNotice';

export function SafetyScreen() {
  const { t } = useWords();
  return (
    <Page>
      <Header back title={t('common.safety.title')} />
      <Body>
        <Card>
          <SafetyNotice isProminent />
        </Card>
      </Body>
    </Page>
  );
}

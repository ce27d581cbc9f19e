import { useWords } from '../../i18n/useWords';
import { Body } from '../Common/Body';
import { Deferred } from '../Common/Deferred';
import { Header } from '../Common/Header';
import { Card } from '../Common/Layout';
import { Page } from '../Common/Page';
import { FitLegend } from '../Common/Route/FitLegend';
import { CardTitle, Text } from '../Common/Text';
import { HikerRules } from './HikerRules';
import { RouteRules } from './RouteRules';
import { Sources } from './Sources';

export function CalculationScreen() {
  const { t } = useWords();
  return (
    <Page>
      <Header back title={t('calculation.title')} />
      <Body>
        <HikerRules />
        <Deferred>
          <Card>
            <CardTitle>{t('calculation.fit')}</CardTitle>
            <Text>{t('calculation.fitRule')}</Text>
            <FitLegend />
          </Card>
          <RouteRules />
          <Sources />
        </Deferred>
      </Body>
    </Page>
  );
}

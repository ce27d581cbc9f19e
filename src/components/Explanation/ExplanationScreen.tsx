import { useWords } from '../../i18n/useWords';
import type { ScreenProps } from '../../navigation/params';
import { AXES } from '../../services/axes';
import { Body } from '../Common/Body';
import { Deferred } from '../Common/Deferred';
import { Segments } from '../Common/Form/Segments';
import { Header } from '../Common/Header';
import { Card } from '../Common/Layout';
import { Page } from '../Common/Page';
import { RaisingRoutes } from './RaisingRoutes';
import { ValueBreakdown } from './ValueBreakdown';

export function ExplanationScreen({ navigation, route: { params } }: ScreenProps<'Explanation'>) {
  const { t } = useWords();
  return (
    <Page>
      <Header back title={t('insight.why')} />
      <Body>
        <Card testID="explanation">
          <Segments
            label={t('insight.why')}
            options={AXES}
            value={params.axis}
            labelOf={(axis) => t(`terms.axis.${axis}`)}
            onChange={(axis) => navigation.setParams({ axis })}
          />
          <ValueBreakdown axis={params.axis} />
        </Card>

        <Deferred>
          <RaisingRoutes axis={params.axis} />
        </Deferred>
      </Body>
    </Page>
  );
}

import { View } from 'react-native';
import { useWords } from '../../i18n/useWords';
import { AXES } from '../../services/axes';
import { getRoute, ROUTES } from '../../services/catalogue';
import { Ridge } from '../Common/Drawing/Ridge';
import { AXIS_MARK } from '../Common/Drawing/geometry';
import { Card } from '../Common/Layout';
import { FitLegend } from '../Common/Route/FitLegend';
import { SafetyNotice } from '../Common/SafetyNotice';
import { SectionTitle } from '../Common/SectionTitle';
import { Text } from '../Common/Text';
import { useStyles } from './style';

function AxisLegend() {
  const { t } = useWords();
  return AXES.map((axis) => (
    <View key={axis}>
      <Text variant="name" tone={axis} aria-label={t(`terms.axis.${axis}`)} role="heading">
        {`${AXIS_MARK[axis]} ${t(`terms.axis.${axis}`)}`}
      </Text>
      <Text>{t(`terms.axisMeaning.${axis}`)}</Text>
    </View>
  ));
}

export const PANELS = [
  { topic: 'axes', scene: 'shirane-sanzan', content: <AxisLegend /> },
  { topic: 'fit', scene: 'kumotori', content: <FitLegend /> },
  { topic: 'safety', scene: 'jinba-takao', content: <SafetyNotice isProminent /> },
] as const;

export function Panel({ topic, scene, content }: (typeof PANELS)[number]) {
  const { t } = useWords();
  return (
    <>
      <View style={useStyles().picture}>
        <Ridge route={getRoute(scene)} aspect={1.8} />
      </View>
      <SectionTitle title={t(`onboarding.${topic}Title`)} />
      <Text tone="soft">{t(`onboarding.${topic}Body`, { routes: ROUTES.length })}</Text>
      <Card>{content}</Card>
    </>
  );
}

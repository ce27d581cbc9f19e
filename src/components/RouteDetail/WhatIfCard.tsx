import { View } from 'react-native';
import { useWords } from '../../i18n/useWords';
import { AXES } from '../../services/axes';
import { TOP_HIKES } from '../../services/experience';
import type { Route } from '../../services/route';
import { predictStanding } from '../../services/whatIf';
import { useAppSelector } from '../../store/hooks';
import { selectGrowth } from '../../store/selectors';
import { Card } from '../Common/Layout';
import { Note } from '../Common/Note';
import { CardTitle, SoftText } from '../Common/Text';
import { StandingChange } from '../Common/Values/StandingChange';

export function WhatIfCard({ route }: { route: Route }) {
  const { t } = useWords();
  const growth = useAppSelector(selectGrowth);
  const predicted = predictStanding(growth, route);
  const hasDecrease = AXES.some((axis) => predicted[axis] < growth.current[axis]);

  return (
    <Card testID="what-if">
      <View>
        <CardTitle>{t('insight.whatIf')}</CardTitle>
        <SoftText>{t('insight.whatIfTerms')}</SoftText>
      </View>
      <StandingChange before={growth.current} after={predicted} />
      {hasDecrease && <Note>{t('insight.whatIfFalls', { top: TOP_HIKES })}</Note>}
    </Card>
  );
}

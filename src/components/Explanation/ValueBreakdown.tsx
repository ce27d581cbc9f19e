import type { ReactNode } from 'react';
import { View } from 'react-native';
import { dotted } from '../../i18n/formats';
import { useWords, type Words } from '../../i18n/useWords';
import type { Axis } from '../../services/axes';
import { BONUS_CAP } from '../../services/experience';
import { explainAxis, type AxisExplanation } from '../../services/explanation';
import { formatGap, formatPoints } from '../../services/points';
import { factorOf, SCORE_CAP } from '../../services/score';
import { useAppSelector } from '../../store/hooks';
import { selectGrowth } from '../../store/selectors';
import type { Tone } from '../../theme/palettes';
import { Divider, Row } from '../Common/Layout';
import { SoftText, Text } from '../Common/Text';
import { layout } from '../Common/style';

function formatScoreFormula(topHike: AxisExplanation['topHikes'][number], { t }: Words): string {
  const terms: string[] = [
    t('insight.requires', { need: formatPoints(topHike.requirement) }),
    ...topHike.multipliers.map((name) =>
      t(`insight.multiplier.${name}`, { factor: factorOf(name) }),
    ),
  ];
  if (topHike.isCapped) terms.push(t('insight.capped', { cap: SCORE_CAP }));
  return terms.join(' ');
}

function TermRow({ amount, tone, children }: { amount: string; tone?: Tone; children: ReactNode }) {
  return (
    <Row accessible gap="md">
      <View style={layout.fill}>{children}</View>
      <Text variant="figure" tone={tone}>
        {amount}
      </Text>
    </Row>
  );
}

export function ValueBreakdown({ axis }: { axis: Axis }) {
  const words = useWords();
  const { t, format, language } = words;
  const growth = useAppSelector(selectGrowth);
  const { topHikes, mean, furtherHikeCount, bonus } = explainAxis(growth, axis);

  return (
    <>
      <View>
        <Text testID="explanation-value" variant="hero" tone={axis}>
          {formatPoints(growth.current[axis])}
        </Text>
        <SoftText>{t(`terms.axisMeaning.${axis}`)}</SoftText>
      </View>
      <Divider />
      {topHikes.map((topHike) => (
        <TermRow key={topHike.hike.id} amount={formatPoints(topHike.score)}>
          <SoftText>
            {dotted(format.date(topHike.hike.date), topHike.route.course[language])}
          </SoftText>
          <Text variant="name">{topHike.route.mountain[language]}</Text>
          <Text variant="small">{formatScoreFormula(topHike, words)}</Text>
        </TermRow>
      ))}
      {topHikes.length === 0 ? (
        <Text>{t('insight.noHikes')}</Text>
      ) : (
        <>
          <Divider />
          <TermRow amount={formatPoints(mean)} tone={axis}>
            <Text bold>{t('insight.mean', { count: topHikes.length })}</Text>
          </TermRow>
          <TermRow amount={formatGap(bonus)} tone={axis}>
            <Text bold>{t('insight.bonus', { count: furtherHikeCount })}</Text>
            <SoftText>{t('insight.bonusRule', { cap: BONUS_CAP })}</SoftText>
          </TermRow>
          <SoftText variant="caption">{t('insight.roundedDown')}</SoftText>
        </>
      )}
    </>
  );
}

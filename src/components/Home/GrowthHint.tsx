import { useWords } from '../../i18n/useWords';
import type { Growth } from '../../services/growth';
import { axesThatFeltHard, growthHintOf } from '../../services/hints';
import { formatPoints } from '../../services/points';
import { Bar } from '../Common/Bar';
import { Row, Stack } from '../Common/Layout';
import { SoftText, Text } from '../Common/Text';
import { LogHikeButton } from '../LogHike/LogHikeButtons';

export function GrowthHint({ growth }: { growth: Growth }) {
  const { t } = useWords();
  const hint = growthHintOf(growth.current);

  if (!growth.snapshots.length) {
    return (
      <Stack>
        <Text testID="home-hint" bold>
          {t('home.emptyPrompt')}
        </Text>
        <LogHikeButton />
      </Stack>
    );
  }

  return (
    <Stack gap="sm">
      <Bar share={hint?.progress ?? 1} />
      <Row wrap spread>
        <Text testID="home-hint" bold>
          {hint
            ? t('home.hint', {
                axis: t(`terms.axis.${hint.axis}`),
                points: hint.points,
                level: hint.nextLevel,
              })
            : t('home.topLevel')}
        </Text>
        {hint && (
          <SoftText>
            {t('home.average', {
              average: formatPoints(hint.average),
              target: formatPoints(hint.target),
            })}
          </SoftText>
        )}
      </Row>
      {axesThatFeltHard(growth).map((axis) => (
        <SoftText key={axis}>
          {t('home.feltHard', { axis: t(`terms.axisInSentence.${axis}`) })}
        </SoftText>
      ))}
    </Stack>
  );
}

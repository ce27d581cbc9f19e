import { useWords } from '../../../i18n/useWords';
import { AXES } from '../../../services/axes';
import type { Standing } from '../../../services/growth';
import { formatPoints } from '../../../services/points';
import { AXIS_MARK } from '../Drawing/geometry';
import { Row } from '../Layout';
import { Text } from '../Text';
import { valuesInWords } from './valuesInWords';

/** The level and the three values, small enough for a row of a list. */
export function StandingLine({ standing }: { standing: Standing }) {
  const { t, format } = useWords();
  const level = format.level(standing.level);
  return (
    <Row wrap accessible role="img" aria-label={`${level}, ${valuesInWords(t, standing)}`}>
      <Text variant="tag">{level}</Text>
      {AXES.map((axis) => (
        <Text key={axis} variant="tag" tone={axis}>
          {`${AXIS_MARK[axis]} ${formatPoints(standing[axis])}`}
        </Text>
      ))}
    </Row>
  );
}

import { useWords } from '../../../i18n/useWords';
import { FITS, STRETCH_POINTS } from '../../../services/fit';
import { Row, Stack } from '../Layout';
import { Text } from '../Text';
import { FitBadge } from './Badges';

export function FitLegend() {
  const { t } = useWords();
  return FITS.map((fit) => (
    <Stack key={fit} gap="xs">
      <Row>
        <FitBadge fit={fit} />
      </Row>
      <Text>{t(`terms.fitMeaning.${fit}`, { points: STRETCH_POINTS })}</Text>
    </Stack>
  ));
}

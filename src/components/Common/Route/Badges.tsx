import { useWords } from '../../../i18n/useWords';
import { fitOf, type Fit } from '../../../services/fit';
import { formatGap } from '../../../services/points';
import type { Route } from '../../../services/route';
import { useAppSelector } from '../../../store/hooks';
import { selectStanding } from '../../../store/selectors';
import { Text } from '../Text';
import { useStyles } from './style';

function Badge({ fit, text, testID }: { fit: Fit; text: string; testID?: string }) {
  const styles = useStyles();
  return (
    <Text testID={testID} variant="caption" bold tone={fit} style={[styles.badge, styles[fit]]}>
      {text}
    </Text>
  );
}

export function FitBadge({ fit }: { fit: Fit }) {
  const { t } = useWords();
  return <Badge fit={fit} text={t(`terms.fit.${fit}`)} />;
}

/** How the route fits the hiker today. */
export function RouteFit({ route }: { route: Route }) {
  return <FitBadge fit={useAppSelector((state) => fitOf(selectStanding(state), route))} />;
}

export const GapBadge = ({ gap, testID }: { gap: number; testID?: string }) => (
  <Badge testID={testID} fit={gap >= 0 ? 'suitable' : 'challenging'} text={formatGap(gap)} />
);

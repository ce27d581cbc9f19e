import { useWords } from '../../../i18n/useWords';
import { today } from '../../../services/dates';
import { TOP_HIKES } from '../../../services/experience';
import { findFitCaveat, RECENT_YEAR_COUNT } from '../../../services/fitEvidence';
import type { Route } from '../../../services/route';
import { useAppSelector } from '../../../store/hooks';
import { selectGrowth } from '../../../store/selectors';
import { SoftText } from '../Text';

export function FitCaveat({ route }: { route: Route }) {
  const { t } = useWords();
  const caveat = findFitCaveat(useAppSelector(selectGrowth), route, today());
  if (!caveat) return null;
  return (
    <SoftText testID={`fit-caveat-${route.id}`} tone="stretch">
      {t(`insight.caveat.${caveat}`, {
        top: TOP_HIKES,
        years: RECENT_YEAR_COUNT,
        grade: route.grade,
      })}
    </SoftText>
  );
}

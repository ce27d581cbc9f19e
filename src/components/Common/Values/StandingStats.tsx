import { useWords } from '../../../i18n/useWords';
import { AXES } from '../../../services/axes';
import type { Standing } from '../../../services/growth';
import { formatPoints } from '../../../services/points';
import { AXIS_MARK } from '../Drawing/geometry';
import { Stat } from '../Stat';
import { StatGrid } from '../StatGrid';

export function StandingStats({ standing }: { standing: Standing }) {
  const { t, format } = useWords();
  return (
    <StatGrid>
      <Stat variant="number" value={format.level(standing.level)} label={t('history.level')} />
      {AXES.map((axis) => (
        <Stat
          key={axis}
          variant="number"
          tone={axis}
          mark={AXIS_MARK[axis]}
          value={formatPoints(standing[axis])}
          label={t(`terms.axis.${axis}`)}
        />
      ))}
    </StatGrid>
  );
}

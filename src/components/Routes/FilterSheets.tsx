import { useWords } from '../../i18n/useWords';
import { FITS } from '../../services/fit';
import { FIRST_LEVEL, TOP_LEVEL } from '../../services/level';
import { toggled } from '../../services/lists';
import { REGIONS } from '../../services/route';
import type { Filters } from '../../services/routeList';
import { ChipGroup } from '../Common/Form/ChipGroup';
import { Field } from '../Common/Form/Field';
import { Sheet } from '../Common/Overlay/Sheet';

const LEVELS = Array.from({ length: TOP_LEVEL }, (_, index) => FIRST_LEVEL + index);

interface Props {
  filters: Filters;
  onChange(update: (filters: Filters) => Partial<Filters>): void;
  onClose(): void;
}

export function RegionSheet({ filters, onChange, onClose }: Props) {
  const { t } = useWords();
  return (
    <Sheet title={t('routes.region')} onClose={onClose}>
      <ChipGroup
        label={t('routes.region')}
        options={REGIONS}
        chosen={filters.regions}
        labelOf={(region) => t(`terms.region.${region}`)}
        onPress={(region) => onChange(({ regions }) => ({ regions: toggled(regions, region) }))}
      />
    </Sheet>
  );
}

export function FitSheet({ filters, onChange, onClose }: Props) {
  const { t } = useWords();
  return (
    <Sheet title={t('routes.fit')} onClose={onClose}>
      <ChipGroup
        label={t('routes.fit')}
        options={FITS}
        chosen={filters.fits}
        labelOf={(fit) => t(`terms.fit.${fit}`)}
        onPress={(fit) => onChange(({ fits }) => ({ fits: toggled(fits, fit) }))}
      />
    </Sheet>
  );
}

export function LevelSheet({ filters, onChange, onClose }: Props) {
  const { t } = useWords();
  // Each end pushes the other along, so that the range is never empty.
  const ends = [
    {
      label: t('routes.lowestLevel'),
      chosen: filters.minLevel,
      onPress: (minLevel: number) =>
        onChange(({ maxLevel }) => ({ minLevel, maxLevel: Math.max(minLevel, maxLevel) })),
    },
    {
      label: t('routes.highestLevel'),
      chosen: filters.maxLevel,
      onPress: (maxLevel: number) =>
        onChange(({ minLevel }) => ({ maxLevel, minLevel: Math.min(minLevel, maxLevel) })),
    },
  ];
  return (
    <Sheet title={t('terms.measure.routeLv')} onClose={onClose}>
      {ends.map((end) => (
        <Field key={end.label} label={end.label}>
          <ChipGroup options={LEVELS} labelOf={String} {...end} />
        </Field>
      ))}
    </Sheet>
  );
}

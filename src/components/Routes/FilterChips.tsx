import { useState } from 'react';
import { dotted } from '../../i18n/formats';
import { useWords } from '../../i18n/useWords';
import { limitsLevel } from '../../services/routeList';
import { changeFilters } from '../../store/edits';
import { useAppSelector } from '../../store/hooks';
import { selectFilters } from '../../store/selectors';
import { Chip } from '../Common/Form/Chip';
import { Shelf } from '../Common/Shelf';
import { useSave } from '../Common/useSave';
import { FitSheet, LevelSheet, RegionSheet } from './FilterSheets';

const SHEETS = { region: RegionSheet, fit: FitSheet, level: LevelSheet };

export function FilterChips() {
  const { t } = useWords();
  const save = useSave();
  const filters = useAppSelector(selectFilters);
  const [opened, setOpened] = useState<keyof typeof SHEETS>();
  const OpenSheet = opened && SHEETS[opened];
  const { regions, fits, minLevel, maxLevel } = filters;

  const menu = (sheet: keyof typeof SHEETS, label: string, isChosen: boolean) => (
    <Chip
      onPage
      testID={`filter-${sheet}`}
      icon="caret-down"
      label={label}
      isChosen={isChosen}
      onPress={() => setOpened(sheet)}
    />
  );
  const toggle = (filter: 'favoritesOnly' | 'notSummited', label: string) => (
    <Chip
      onPage
      role="checkbox"
      label={label}
      isChosen={filters[filter]}
      onPress={() => save(changeFilters((now) => ({ [filter]: !now[filter] })))}
    />
  );
  const counted = (label: string, { length }: unknown[]) =>
    dotted(label, length > 0 && `${length}`);

  const chips = [
    menu('region', counted(t('routes.region'), regions), regions.length > 0),
    menu('fit', counted(t('routes.fit'), fits), fits.length > 0),
    menu('level', t('routes.levelRange', { min: minLevel, max: maxLevel }), limitsLevel(filters)),
    toggle('favoritesOnly', t('routes.favorites')),
    toggle('notSummited', t('routes.notSummited')),
  ];

  return (
    <>
      <Shelf data={chips} renderItem={({ item }) => item} />
      {OpenSheet && (
        <OpenSheet
          filters={filters}
          onChange={(update) => save(changeFilters(update))}
          onClose={() => setOpened(undefined)}
        />
      )}
    </>
  );
}

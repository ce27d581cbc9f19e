import { useState } from 'react';
import { useWords } from '../../i18n/useWords';
import { SORT_DIRECTIONS, SORT_KEYS, type Sort } from '../../services/routeList';
import { changeSettings } from '../../store/edits';
import { useAppSelector } from '../../store/hooks';
import { selectSort } from '../../store/selectors';
import { Button } from '../Common/Button';
import { ChipGroup } from '../Common/Form/ChipGroup';
import { SegmentsField } from '../Common/Form/Segments';
import { Sheet } from '../Common/Overlay/Sheet';
import { useSave } from '../Common/useSave';

const ARROW = { asc: '↑', desc: '↓' };

export function SortMenu() {
  const { t } = useWords();
  const save = useSave();
  const { key, dir } = useAppSelector(selectSort);
  const [isOpen, setIsOpen] = useState(false);
  const measure = t(`terms.measure.${key}`);

  const change = (part: Partial<Sort>) =>
    save(changeSettings(({ sort }) => ({ sort: { ...sort, ...part } })));

  return (
    <>
      <Button
        kind="link"
        testID="sort-menu"
        label={`${measure} ${ARROW[dir]}`}
        aria-label={t('routes.sortedBy', { measure, direction: t(`routes.direction.${dir}`) })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('routes.sort')} onClose={() => setIsOpen(false)}>
          <ChipGroup
            label={t('routes.sort')}
            options={SORT_KEYS}
            chosen={key}
            labelOf={(option) => t(`terms.measure.${option}`)}
            onPress={(option) => change({ key: option })}
          />
          <SegmentsField
            label={t('routes.order')}
            options={SORT_DIRECTIONS}
            value={dir}
            labelOf={(option) => t(`routes.direction.${option}`)}
            onChange={(option) => change({ dir: option })}
          />
        </Sheet>
      )}
    </>
  );
}

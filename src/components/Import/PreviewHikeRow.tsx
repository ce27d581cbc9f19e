import { memo } from 'react';
import { useWords } from '../../i18n/useWords';
import { getRoute } from '../../services/catalogue';
import type { HikeDetails } from '../../services/hike';
import { fullName } from '../../services/route';
import type { PreviewHike } from '../../services/transfer/preview';
import { Checkbox } from '../Common/Form/Checkbox';
import { ChipGroup } from '../Common/Form/ChipGroup';
import { IconButton } from '../Common/IconButton';
import { Card } from '../Common/Layout';
import { Note } from '../Common/Note';
import { PreviewHikeSummary } from './PreviewHikeSummary';
import { styles } from './style';

export interface PreviewHikeHandlers {
  onChange(hike: PreviewHike): void;
  onEdit(hike: PreviewHike): void;
}

export const PreviewHikeRow = memo(function PreviewHikeRow({
  hike,
  onChange,
  onEdit,
}: PreviewHikeHandlers & { hike: PreviewHike }) {
  const { t, language } = useWords();
  const needsChoice = hike.status === 'needsChoice';

  /** An incomplete hike cannot be selected directly, so the edit sheet opens instead. */
  function selectHike(details: HikeDetails) {
    if (details.routeId && details.date) onChange({ ...hike, details, isSelected: true });
    else onEdit({ ...hike, details });
  }

  function toggleSelection(isSelected: boolean) {
    if (isSelected) selectHike(hike.details);
    else onChange({ ...hike, isSelected });
  }

  if (hike.isExactDuplicate) {
    return (
      <Card testID={`import-${hike.status}`} style={styles.row}>
        <PreviewHikeSummary hike={hike} />
      </Card>
    );
  }

  return (
    <Card testID={`import-${hike.status}`} style={styles.row}>
      <Checkbox isChecked={hike.isSelected} onChange={toggleSelection}>
        <PreviewHikeSummary hike={hike} />
      </Checkbox>
      <IconButton
        icon="create-outline"
        label={t('transfer.change')}
        onPress={() => onEdit(hike)}
        style={styles.editButton}
      />
      {needsChoice &&
        hike.ambiguities.map(({ cause, cellText = '' }) => (
          <Note key={cause} icon="help-circle-outline" tone={hike.isSelected ? 'soft' : 'stretch'}>
            {t(`transfer.ambiguity.${cause}`, { cellText })}
          </Note>
        ))}
      {needsChoice && hike.candidateRouteIds.length > 1 && (
        <ChipGroup
          label={t('hike.route')}
          options={hike.candidateRouteIds}
          chosen={hike.details.routeId}
          labelOf={(routeId) => fullName(getRoute(routeId), language)}
          onPress={(routeId) => selectHike({ ...hike.details, routeId })}
        />
      )}
    </Card>
  );
});

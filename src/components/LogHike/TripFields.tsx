import { useWords } from '../../i18n/useWords';
import { OUTCOMES, TRIP_TYPES, type HikeDetails } from '../../services/hike';
import type { HikeFaults } from '../../services/hikeCheck';
import { SegmentsField } from '../Common/Form/Segments';
import { DateField } from './DateField';
import { RouteField } from './RouteField';

export interface FieldsProps {
  details: HikeDetails;
  faults: HikeFaults;
  onChange(edit: Partial<HikeDetails>): void;
}

/** Where and when a hike went, and how it ended. */
export function TripFields({ details, faults, onChange }: FieldsProps) {
  const { t } = useWords();
  return (
    <>
      <RouteField
        routeId={details.routeId}
        isMissing={!!faults.routeId}
        onChange={(routeId) => onChange({ routeId })}
      />
      <DateField
        written={details.date}
        fault={faults.date}
        onChange={(date) => onChange({ date })}
      />
      <SegmentsField
        label={t('hike.outcome')}
        options={OUTCOMES}
        value={details.outcome}
        labelOf={(outcome) => t(`terms.outcome.${outcome}`)}
        onChange={(outcome) => onChange({ outcome })}
      />
      <SegmentsField
        label={t('hike.tripType')}
        options={TRIP_TYPES}
        value={details.tripType}
        labelOf={(tripType) => t(`terms.tripType.${tripType}`)}
        onChange={(tripType) => onChange({ tripType })}
      />
    </>
  );
}

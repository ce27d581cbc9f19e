import type { TFunction } from 'i18next';
import { dotted } from '../../i18n/formats';
import type { HikeDetails } from '../../services/hike';

/** How a hike went, from as much of it as is given. */
export const hikeInWords = (
  t: TFunction,
  { outcome, tripType, snow, feeling }: Partial<HikeDetails>,
) =>
  dotted(
    outcome && t(`terms.outcome.${outcome}`),
    tripType && t(`terms.tripType.${tripType}`),
    snow && t('terms.snow'),
    feeling && t(`terms.felt.${feeling}`),
  );

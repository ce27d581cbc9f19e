import dayjs from 'dayjs';
import type { TFunction } from 'i18next';
import type { IsoDate } from '../services/dates';

// Both languages group digits alike. Building a formatter is slow on Android, so there is one.
const digits = new Intl.NumberFormat('en-US', { maximumFractionDigits: 1 });

export const formatsFor = (t: TFunction) => ({
  date: (date: IsoDate, pattern: 'full' | 'dayMonth' | 'monthYear' | 'month' = 'full') =>
    dayjs(date).format(t(`terms.datePattern.${pattern}`)),
  number: (value: number) => digits.format(value),
  km: (km: number) => `${digits.format(km)} km`,
  metres: (metres: number) => `${digits.format(metres)} m`,
  level: (level: number) => t('terms.level', { level }),
  list: (items: string[]) =>
    [items.slice(0, -1).join(t('terms.listSeparator')), items.at(-1)]
      .filter(Boolean)
      .join(t('terms.lastSeparator')),
  duration: (totalMinutes: number) =>
    t('terms.duration', {
      hours: Math.floor(totalMinutes / 60),
      minutes: String(totalMinutes % 60).padStart(2, '0'),
    }),
});

/** Joins short facts on one line, leaving out those that don't apply. */
export const dotted = (...facts: (string | false | undefined)[]) =>
  facts.filter(Boolean).join(' · ');

import type { IsoDate } from './dates';
import { NOTE_LIMIT, noteLength, type HikeDetails } from './hike';
import { readDate, type DateFault, type DateOrder } from './writtenDate';

export type HikeDateFault = DateFault | 'dateInFuture';

export interface HikeFaults {
  routeId?: 'routeMissing';
  date?: HikeDateFault;
  note?: 'noteTooLong';
}

export function checkDate(
  written: string,
  today: IsoDate,
  likelyOrders?: readonly DateOrder[],
): { date: IsoDate; fault?: 'dateInFuture' } | { date?: undefined; fault: DateFault } {
  const reading = readDate(written, today, likelyOrders);
  return 'date' in reading && reading.date > today
    ? { ...reading, fault: 'dateInFuture' }
    : reading;
}

export const noteFault = (note: string) =>
  noteLength(note) > NOTE_LIMIT ? ('noteTooLong' as const) : undefined;

/**
 * Checks a form, whose date is still as it was typed. A date that is already stored passes even if
 * it now lies ahead, as it does after flying east over the date line.
 */
export function checkHike(
  form: HikeDetails,
  today: IsoDate,
  storedDate?: IsoDate,
): { details?: HikeDetails; faults: HikeFaults } {
  const { date, fault } = checkDate(form.date, today);
  const faults: HikeFaults = {
    routeId: form.routeId ? undefined : 'routeMissing',
    date: date && date === storedDate ? undefined : fault,
    note: noteFault(form.note),
  };
  const isSound = date && !Object.values(faults).some(Boolean);
  return { details: isSound ? { ...form, date } : undefined, faults };
}

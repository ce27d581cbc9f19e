import dayjs from 'dayjs';

/** YYYY-MM-DD: a day on the calendar, never an instant, so no time zone can move it. */
export type IsoDate = string;

export const EARLIEST_DATE: IsoDate = '1900-01-01';
export const HOUR_MS = 3_600_000;

const ISO_DATE = /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;
// Japan has no daylight saving.
const JAPAN_OFFSET_MS = 9 * HOUR_MS;

export const localDate = (moment: dayjs.ConfigType): IsoDate => dayjs(moment).format('YYYY-MM-DD');

export const today = () => localDate(new Date());

export const dateInJapan = (epochMs: number): IsoDate =>
  new Date(epochMs + JAPAN_OFFSET_MS).toISOString().slice(0, 10);

export const isRealDate = (text: string) =>
  ISO_DATE.test(text) && new Date(text).getUTCDate() === Number(text.slice(8));

export const yearOf = (date: IsoDate) => Number(date.slice(0, 4));

export const yearsBefore = (date: IsoDate, years: number) =>
  localDate(dayjs(date).subtract(years, 'year'));

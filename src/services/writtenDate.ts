import { dateInJapan, EARLIEST_DATE, HOUR_MS, isRealDate, yearOf, type IsoDate } from './dates';
import { plain } from './spelling';

const ORDERS = ['ymd', 'dmy', 'mdy'] as const;

export type DateOrder = (typeof ORDERS)[number];
export type DateFault = 'dateMissing' | 'dateUnreadable' | 'dateAmbiguous';
type Readings = Partial<Record<DateOrder, IsoDate>>;

const MONTHS =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
const YEAR_BEFORE_ERA: Record<string, number> = {
  ...{ 令和: 2018, 平成: 1988, 昭和: 1925 },
  ...{ r: 2018, h: 1988, s: 1925 },
};
const SPREADSHEET_DAY_ZERO = Date.UTC(1899, 11, 30);

const INSTANT = /^(\d{4}-\d\d-\d\d)t[\d:.]+(z|[+-]\d\d:\d\d)$/;
const TIME_OF_DAY = /(t|\s|(?<=[日)]))\s*(午前|午後)?\d{1,2}[:時]\d\d.*$/;
const WEEKDAY = /\([^\d)]*\)|[月火水木金土日]曜日?|\b(mon|tue|wed|thu|fri|sat|sun)[a-z]*/g;
const ERA_YEAR = /^(令和|平成|昭和|[rhs])[\s.]*(\d{1,2}|元)/;
const LONGEST_DATE = 60;

function dateFrom([year = '', month = '', day = '']: (string | undefined)[], today: IsoDate) {
  if (!/^(\d\d){1,2}$/.test(year)) return undefined;
  const century = year.length === 4 ? '' : 2000 + Number(year) > yearOf(today) + 1 ? '19' : '20';
  const named = month.length >= 3 && MONTHS.findIndex((name) => name.startsWith(month)) + 1;
  const date = [century + year, String(named || month), day]
    .map((part) => part.padStart(2, '0'))
    .join('-');
  return isRealDate(date) && date >= EARLIEST_DATE ? date : undefined;
}

/** Dates that a program wrote: an instant, or a spreadsheet's day number. */
function machineDate(text: string): IsoDate | undefined {
  if (/^\d{5}$/.test(text)) return dateInJapan(SPREADSHEET_DAY_ZERO + Number(text) * 24 * HOUR_MS);
  const epochMs = isRealDate(INSTANT.exec(text)?.[1] ?? '') ? Date.parse(text.toUpperCase()) : NaN;
  return Number.isNaN(epochMs) ? undefined : dateInJapan(epochMs);
}

function partsOf(written: string): string[] {
  const text = plain(written);
  if (text.length > LONGEST_DATE) return [];
  return (machineDate(text) ?? text)
    .replace(TIME_OF_DAY, '')
    .replace(WEEKDAY, '')
    .replace(ERA_YEAR, (_, era: string, year: string) =>
      String((YEAR_BEFORE_ERA[era] ?? 0) + (year === '元' ? 1 : Number(year))),
    )
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3')
    .replace(/(\d)(st|nd|rd|th)( of)?/, '$1')
    .split(/[\s/.,年月日‐–−ー-]+/)
    .filter(Boolean);
}

function readingsOf(parts: string[], today: IsoDate): Readings {
  if (parts.length !== 3) return {};
  const [first = '', second = '', third] = parts;
  // Excel's 16-Apr-25 puts the day first.
  const dayLeads = first.length < 4 && /[a-z]/.test(second);
  return {
    ymd: dayLeads ? undefined : dateFrom(parts, today),
    dmy: dateFrom([third, second, first], today),
    mdy: dateFrom([third, first, second], today),
  };
}

/** The orders that fit a whole column: one 25/06/2025 settles how 04/06/2025 is meant. */
export function ordersFitting(column: readonly string[], today: IsoDate): DateOrder[] {
  const evidence = column
    .map(partsOf)
    .filter(([first = '', second = '']) => /^\d\d?$/.test(first) && /^\d+$/.test(second))
    .map((parts) => readingsOf(parts, today))
    .filter((readings) => ORDERS.some((order) => readings[order]));
  return ORDERS.filter((order) => evidence.every((readings) => readings[order]));
}

/** Reads a date as people write it, in English or Japanese. It never guesses between two days. */
export function readDate(
  written: string,
  today: IsoDate,
  likelyOrders: readonly DateOrder[] = ORDERS,
): { date: IsoDate } | { fault: DateFault } {
  if (isRealDate(written) && written >= EARLIEST_DATE) return { date: written };
  if (!written.trim()) return { fault: 'dateMissing' };

  const readings = readingsOf(partsOf(written), today);
  const orders = likelyOrders.some((order) => readings[order]) ? likelyOrders : ORDERS;
  const [date, another] = new Set(orders.flatMap((order) => readings[order] ?? []));
  if (!date) return { fault: 'dateUnreadable' };
  return another ? { fault: 'dateAmbiguous' } : { date };
}

import { plain } from '../../spelling';
import type { DataRow } from './table';

// A bare hyphen separates a range only after a date that does not itself use hyphens.
const RANGE_SEPARATOR = /[~〜]| to | [-–] |(?<=[/.]\d{1,2}|[日)])[-–]/;
const TIME_OF_DAY = /^\s*\d{1,2}[:時]/;

/** Returns the start and end date of `row` as text. `endText` is empty if the row has no end date. */
export function readDateCells(row: DataRow): { startText: string; endText: string } {
  const dateText = row.getText('date') || row.getText('day');
  const isDayOfMonth = /^\d{1,2}日?$/.test(dateText);
  const fullText = isDayOfMonth
    ? [row.getText('year'), row.getText('month'), dateText].filter(Boolean).join('/')
    : dateText;

  const [startText = '', rangeEndText = ''] = plain(fullText).split(RANGE_SEPARATOR);
  const isDateRange = rangeEndText !== '' && !TIME_OF_DAY.test(rangeEndText);
  return isDateRange
    ? { startText, endText: rangeEndText }
    : { startText: fullText, endText: row.getText('endDate') };
}

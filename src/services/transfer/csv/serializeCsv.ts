import { unparse } from 'papaparse';
import { ROUTES_BY_ID } from '../../catalogue';
import type { Hike } from '../../hike';
import { fullName, type Named } from '../../route';
import { CELL_VALUES, type CellValue } from './cellValues';
import { COLUMNS } from './columns';
import { escapeCell } from './escaping';

const EXPORTED_COLUMNS = [
  'date',
  'route',
  'outcome',
  'tripType',
  'snow',
  'feeling',
  'note',
  'routeId',
  'id',
  'createdAt',
  'updatedAt',
  'otherFields',
] as const;

// Without a byte order mark, Excel decodes the file as Shift_JIS or Windows-1252.
const BYTE_ORDER_MARK = '\ufeff';

function formatRow(hike: Hike, language: keyof Named): string[] {
  const {
    id,
    routeId,
    date,
    outcome,
    tripType,
    snow,
    feeling,
    note,
    createdAt,
    updatedAt,
    ...otherFields
  } = hike;
  const route = ROUTES_BY_ID.get(routeId);
  const formatValue = <Value>(values: readonly CellValue<Value>[], value: Value) =>
    values.find((candidate) => candidate.value === value)?.[language] ?? '';

  const cells = {
    date,
    route: route ? fullName(route, language) : '',
    outcome: formatValue(CELL_VALUES.outcome, outcome),
    tripType: formatValue(CELL_VALUES.tripType, tripType),
    snow: formatValue(CELL_VALUES.snow, snow),
    feeling: formatValue(CELL_VALUES.feeling, feeling),
    note: escapeCell(note),
    routeId: escapeCell(routeId),
    id: escapeCell(id),
    createdAt: escapeCell(createdAt),
    updatedAt: escapeCell(updatedAt),
    otherFields: Object.keys(otherFields).length > 0 ? escapeCell(JSON.stringify(otherFields)) : '',
  };
  return EXPORTED_COLUMNS.map((column) => cells[column]);
}

export function serializeCsv(hikes: readonly Hike[], language: keyof Named): string {
  const headings = EXPORTED_COLUMNS.map((column) => COLUMNS[column][language]);
  const rows = hikes.map((hike) => formatRow(hike, language));
  // Semicolons and tabs are quoted too, because some spreadsheets also split cells at them.
  const text = unparse([headings, ...rows], { quotes: (cell: string) => /[;\t]/.test(cell) });
  return `${BYTE_ORDER_MARK}${text}\r\n`;
}

import * as v from 'valibot';
import { ROUTES_BY_ID } from '../../catalogue';
import type { IsoDate } from '../../dates';
import { checkDate, noteFault } from '../../hikeCheck';
import type { DateOrder } from '../../writtenDate';
import type { ParsedHike, ParseError } from '../parseResult';
import { getUniqueRouteId, type RouteMatch } from '../routeMatch';
import { checkSummitHeight } from './crossChecks';
import { readDateCells } from './dateCells';
import { parseEnumFields } from './enumFields';
import { unescapeCell } from './escaping';
import type { DataRow } from './table';

interface RowContext {
  today: IsoDate;
  dateOrders: DateOrder[];
  usesCheckMarks: boolean;
  matchName(name: string): RouteMatch;
}

const NAME_COLUMNS = ['mountain', 'title', 'route'] as const;

const otherFieldsSchema = v.fallback(
  v.pipe(v.string(), v.parseJson(), v.looseObject({ importKey: v.optional(v.string()) })),
  {},
);

const joinCells = (cells: string[], separator: string) =>
  cells
    .map((cell) => cell.trim())
    .filter(Boolean)
    .join(separator);

/** Returns undefined unless this app exported `row`. Only such rows have `id` and `createdAt`. */
function parseExportMetadata(row: DataRow): ParsedHike['metadata'] | undefined {
  const id = row.getText('id');
  const createdAt = row.getText('createdAt');
  if (!id || !createdAt) return undefined;
  return {
    ...v.parse(otherFieldsSchema, row.getText('otherFields') || '{}'),
    id,
    createdAt,
    updatedAt: row.getText('updatedAt') || createdAt,
  };
}

function parseNote(row: DataRow, isExported: boolean): string {
  const cells = row.getCells('note');
  // An exported note keeps its whitespace, so that the round trip is lossless.
  if (isExported) return unescapeCell(cells[0] ?? '');
  return unescapeCell(joinCells(cells, '\n').replace(/\r\n?/g, '\n'));
}

/** `routeId` takes precedence, unless the user has changed the name cell to a different route. */
function resolveRoute(routeId: string, nameMatch: RouteMatch, isExported: boolean): RouteMatch {
  const isValidId = isExported ? routeId !== '' : ROUTES_BY_ID.has(routeId);
  const isRenamed = nameMatch.routeIds.length > 0 && !nameMatch.routeIds.includes(routeId);
  return isValidId && !isRenamed ? { routeIds: [routeId] } : nameMatch;
}

export function parseRow(row: DataRow, context: RowContext): ParsedHike | ParseError {
  const { rowNumber } = row;
  if (row.hasExtraCells) return { cause: 'extraCells', rowNumber };

  // An exported hike was valid when stored, so the future-date and note-length checks are skipped.
  const metadata = parseExportMetadata(row);
  const isExported = metadata !== undefined;

  const { startText, endText } = readDateCells(row);
  const { date, fault } = checkDate(startText, context.today, context.dateOrders);
  if (date === undefined) return { cause: fault, rowNumber, cellText: startText };
  if (fault && !isExported) return { cause: fault, rowNumber, cellText: startText };

  const note = parseNote(row, isExported);
  if (!isExported && noteFault(note)) return { cause: 'noteTooLong', rowNumber };

  const routeId = row.getText('routeId');
  const routeName = joinCells(NAME_COLUMNS.flatMap(row.getCells), ' ');
  if (!routeId && !routeName) return { cause: 'nameMissing', rowNumber };
  const { routeIds, ambiguity } = resolveRoute(routeId, context.matchName(routeName), isExported);

  // An abbreviated end date, such as the "12" of "8/10-12", does not parse and counts as later.
  const isMultiDay =
    /\d/.test(endText) && checkDate(endText, context.today, context.dateOrders).date !== date;
  const { values, defaults, ambiguities } = parseEnumFields(row, {
    isMultiDay,
    usesCheckMarks: context.usesCheckMarks,
  });
  const routeAmbiguity = ambiguity
    ? { cause: ambiguity }
    : checkSummitHeight(row, getUniqueRouteId(routeIds));

  return {
    format: 'csv',
    rowNumber,
    details: { routeId: getUniqueRouteId(routeIds), date, ...values, note },
    defaults: note || isExported ? defaults : { ...defaults, note },
    candidateRouteIds: routeIds,
    routeText: isExported ? undefined : routeName || routeId,
    ambiguities: routeAmbiguity ? [routeAmbiguity, ...ambiguities] : ambiguities,
    metadata: metadata ?? {},
  };
}

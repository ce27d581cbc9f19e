import { weakMapMemoize } from 'reselect';
import { localDate } from '../../dates';
import { spellingKey } from '../../spelling';
import type { Task } from '../../timeSlicing';
import { ordersFitting } from '../../writtenDate';
import { createRowKey } from '../importKey';
import { MAX_ROW_COUNT } from '../limits';
import { rejectFile, type ParsedHike, type ParseResult } from '../parseResult';
import { hasOutcomeCheckMarks } from './crossChecks';
import { readDateCells } from './dateCells';
import { matchRouteName } from './matchRouteName';
import { parseRow } from './parseRow';
import { parseTable } from './table';

const BINARY_CHARACTER_PATTERN = /[\0-\x07\x1b]/;

/** Uses parsed values instead of cell text, so that a re-saved file produces the same keys. */
function serializeContent({ details, candidateRouteIds, routeText = '' }: ParsedHike): string {
  const route = candidateRouteIds.length > 0 ? candidateRouteIds : spellingKey(routeText);
  return JSON.stringify([details, route]);
}

/** Gives an import key to each hike without a unique id. A repeated id means a copied row. */
function assignImportKeys(hikes: readonly ParsedHike[]): ParsedHike[] {
  const usedIds = new Set<string>();
  const occurrenceCounts = new Map<string, number>();

  return hikes.map((hike) => {
    const { id } = hike.metadata;
    if (id && !usedIds.has(id)) {
      usedIds.add(id);
      return hike;
    }
    const content = serializeContent(hike);
    const occurrence = (occurrenceCounts.get(content) ?? 0) + 1;
    occurrenceCounts.set(content, occurrence);
    return {
      ...hike,
      metadata: { importKey: createRowKey(hike.details.date, content, occurrence) },
    };
  });
}

export function* parseCsv(text: string, now: Date): Task<ParseResult> {
  if (!text.trim()) return rejectFile('empty');
  if (BINARY_CHARACTER_PATTERN.test(text)) return rejectFile('notText');

  const table = parseTable(text);
  if (!table) return rejectFile('noHeader');
  const { rows, errors } = table;
  if (rows.length > MAX_ROW_COUNT) return rejectFile('tooManyRows');
  if (rows.length === 0 && errors.length === 0) return rejectFile('empty');
  yield;

  const today = localDate(now);
  const dateOrders = ordersFitting(
    rows.map((row) => readDateCells(row).startText),
    today,
  );
  const context = {
    today,
    dateOrders,
    usesCheckMarks: hasOutcomeCheckMarks(rows),
    matchName: weakMapMemoize(matchRouteName),
  };

  const hikes: ParsedHike[] = [];
  for (const row of rows) {
    yield;
    const result = parseRow(row, context);
    if ('cause' in result) errors.push(result);
    else hikes.push(result);
  }

  errors.sort((a, b) => (a.rowNumber ?? 0) - (b.rowNumber ?? 0));
  return { hikes: assignImportKeys(hikes), errors };
}

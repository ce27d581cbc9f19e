import { MAX_ROW_COUNT } from '../limits';
import type { ParseError } from '../parseResult';
import { parseHeader, type Column, type Header } from './columns';
import { unescapeCell } from './escaping';
import { splitRows, type Row } from './splitRows';

const DELIMITERS = [',', '\t', ';'];
const HEADER_SEARCH_ROW_COUNT = 50;

/** A row below the header, with access to its cells by column. */
export interface DataRow extends Row {
  /** True if a cell to the right of the last heading has text. */
  hasExtraCells: boolean;
  /** Returns the unmodified cells of `column`. */
  getCells(column: Column): string[];
  /** Returns the first non-empty cell of `column`, trimmed and unescaped, or an empty string. */
  getText(column: Column): string;
}

function findHeader(text: string) {
  for (const delimiter of DELIMITERS) {
    for (const headerRow of splitRows(text, delimiter, HEADER_SEARCH_ROW_COUNT).rows) {
      const header = parseHeader(headerRow.cells);
      if (header) return { delimiter, header, headerRow };
    }
  }
  return undefined;
}

function createDataRow({ rowNumber, cells }: Row, header: Header, columnCount: number): DataRow {
  const getCells = (column: Column) =>
    (header.get(column) ?? []).map((index) => cells[index] ?? '');
  return {
    rowNumber,
    cells,
    hasExtraCells: cells.slice(columnCount).some((cell) => cell.trim()),
    getCells,
    getText(column) {
      for (const index of header.get(column) ?? []) {
        const text = cells[index]?.trim();
        if (text) return unescapeCell(text);
      }
      return '';
    },
  };
}

/** Returns undefined if no delimiter yields a header. Rows above the header are ignored as a title. */
export function parseTable(text: string): { rows: DataRow[]; errors: ParseError[] } | undefined {
  const headerMatch = findHeader(text);
  if (!headerMatch) return undefined;
  const { delimiter, header, headerRow } = headerMatch;

  const isBelowHeader = ({ rowNumber = 0 }) => rowNumber > headerRow.rowNumber;
  const isRepeatedHeader = ({ cells }: Row) =>
    cells.every((cell, index) => cell.trim() === headerRow.cells[index]?.trim());

  const { rows, errors } = splitRows(text, delimiter, HEADER_SEARCH_ROW_COUNT + MAX_ROW_COUNT + 1);
  return {
    rows: rows
      .filter((row) => isBelowHeader(row) && !isRepeatedHeader(row))
      .map((row) => createDataRow(row, header, headerRow.cells.length)),
    errors: errors.filter(isBelowHeader),
  };
}

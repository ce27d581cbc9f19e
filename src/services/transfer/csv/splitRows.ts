import { parse } from 'papaparse';
import type { ParseError } from '../parseResult';

// Each quote error restarts the parser, so the limit keeps parsing linear in the file size.
const MAX_QUOTE_ERROR_COUNT = 50;

export interface Row {
  /** 1-based, as a spreadsheet numbers rows. */
  rowNumber: number;
  cells: string[];
}

/** Returns `\n` for both LF and CRLF, so that a file may mix them. */
const detectNewline = (text: string) => (/\r(?!\n)|\n/.exec(text)?.[0] === '\r' ? '\r' : '\n');

/** Splitting CRLF text at LF leaves a CR in the last cell of `rowText`, unless that cell is quoted. */
function stripCarriageReturn(cells: string[], rowText: string): string[] {
  if (rowText.trimEnd().endsWith('"')) return cells;
  return cells.map((cell, index) => (index === cells.length - 1 ? cell.replace(/\r$/, '') : cell));
}

/** Returns the first `maxRowCount` non-empty rows of `text`. */
export function splitRows(text: string, delimiter: string, maxRowCount: number) {
  const newline = detectNewline(text);
  const rows: Row[] = [];
  const errors: ParseError[] = [];
  let rowNumber = 0;

  /** Parses `input` up to its first quote error, and returns the offset of the invalid row. */
  function parseUntilError(input: string): number | undefined {
    let rowOffset = 0;
    let errorOffset: number | undefined;
    parse<string[]>(input, {
      delimiter,
      newline,
      step(result, parser) {
        rowNumber += 1;
        if (result.errors.length > 0) {
          errorOffset = rowOffset;
          parser.abort();
          return;
        }
        const cells = stripCarriageReturn(result.data, input.slice(rowOffset, result.meta.cursor));
        rowOffset = result.meta.cursor;
        if (cells.some((cell) => cell.trim())) rows.push({ rowNumber, cells });
        if (rows.length === maxRowCount) parser.abort();
      },
    });
    return errorOffset;
  }

  let remainingText = text.replace(/^\ufeff/, '');
  while (remainingText) {
    const errorOffset = parseUntilError(remainingText);
    if (errorOffset === undefined) break;
    if (errors.length === MAX_QUOTE_ERROR_COUNT) {
      errors.push({ cause: 'strayQuotes', rowNumber });
      break;
    }
    errors.push({ cause: 'strayQuote', rowNumber });

    // An unclosed quote would consume all later rows, so parsing resumes at the next line.
    const lineEndOffset = remainingText.indexOf(newline, errorOffset);
    remainingText = lineEndOffset === -1 ? '' : remainingText.slice(lineEndOffset + 1);
  }
  return { rows, errors };
}

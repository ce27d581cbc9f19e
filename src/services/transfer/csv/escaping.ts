// Spreadsheets evaluate FORMULA_PATTERN cells and convert VALUE_PATTERN cells to numbers or dates.
// Both patterns skip leading apostrophes, so that adding one apostrophe is reversible.
const FORMULA_PATTERN = /^'*(\s*[=+\-@＝＋－＠]|[\t\r\n])/;
const VALUE_PATTERN = /^'*\s*(\d[\d\s.,:/%e+年月日-]*|true|false)$/i;

// Control characters make a file look binary, so they use the Office Open XML escape `_xHHHH_`.
// An underscore that would start such an escape is itself escaped.
const UNSAFE_CHARACTER_PATTERN = /[\0-\x08\v\f\x0e-\x1f]|_(?=x[\dA-F]{4})/g;
const ESCAPE_PATTERN = /_x([\dA-F]{4})_/g;

const needsApostrophe = (text: string) => FORMULA_PATTERN.test(text) || VALUE_PATTERN.test(text);

function escapeCharacter(character: string): string {
  return `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`;
}

/** Escapes `text` so that a spreadsheet treats it as literal text. */
export function escapeCell(text: string): string {
  const cell = text.replace(UNSAFE_CHARACTER_PATTERN, escapeCharacter);
  return needsApostrophe(cell) ? `'${cell}` : cell;
}

/** The inverse of `escapeCell`. */
export function unescapeCell(cell: string): string {
  const text = cell.startsWith("'") && needsApostrophe(cell) ? cell.slice(1) : cell;
  if (!text.includes('_x')) return text;
  return text.replace(ESCAPE_PATTERN, (_, hex: string) => String.fromCharCode(parseInt(hex, 16)));
}

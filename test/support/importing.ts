import { randomUUID } from 'node:crypto';
import { DEFAULT_SETTINGS } from '../../src/services/settings';
import { serializeBackup } from '../../src/services/transfer/backup';
import { parseFile } from '../../src/services/transfer/parseFile';
import { buildPreview, createSelectedHikes } from '../../src/services/transfer/preview';
import { favoritesFrom, hikesFrom } from '../../src/storage/records';
import { runToCompletion } from './tasks';

const IMPORTED_AT = '2026-10-11T03:00:00.000Z';
export const EXPORTED_AT = '2026-10-01T00:00:00.000Z';

export function createBackup(hikes, { favorites = [], settings = {} } = {}) {
  const data = {
    hikes: hikesFrom(hikes),
    favorites: favoritesFrom(favorites),
    settings: { ...DEFAULT_SETTINGS, ...settings },
  };
  return serializeBackup(data, EXPORTED_AT);
}

/** `content` is a string or a Buffer. */
export function parseContent(content) {
  const bytes = new Uint8Array(Buffer.from(content));
  return { fileName: 'file', ...runToCompletion(parseFile(bytes, new Date(IMPORTED_AT))) };
}

export const parseDetails = (content) => parseContent(content).hikes.map((hike) => hike.details);

export const listErrorCauses = (content) =>
  parseContent(content).errors.map((error) => error.cause);

export const previewImport = (contents, log = []) =>
  buildPreview(contents.map(parseContent), log, randomUUID);

/** Returns `log` plus the hikes that the preview of `contents` selects by default. */
export function applyImport(contents, log = []) {
  return [...log, ...createSelectedHikes(previewImport(contents, log), IMPORTED_AT)];
}

import * as v from 'valibot';
import { everyRecord, favoritesFrom } from '../../storage/records';
import type { SavedData } from '../../storage/savedData';
import { findInvalidHikeField, isHike, settingsFrom } from '../../storage/schemas';
import { detailsOf } from '../hike';
import type { Task } from '../timeSlicing';
import { MAX_ROW_COUNT } from './limits';
import { rejectFile, type ParsedHike, type ParseError, type ParseResult } from './parseResult';

const FORMAT_NAME = 'mitsumine-backup';
const FORMAT_VERSION = 1;

const jsonSchema = v.pipe(v.string(), v.trim(), v.parseJson());
const headerSchema = v.looseObject({ format: v.literal(FORMAT_NAME), formatVersion: v.unknown() });
const contentSchema = v.object({
  hikes: v.array(v.unknown()),
  favorites: v.optional(v.array(v.unknown())),
  settings: v.optional(v.unknown()),
});

export function serializeBackup(data: SavedData, exportedAt: string): string {
  return JSON.stringify(
    {
      format: FORMAT_NAME,
      formatVersion: FORMAT_VERSION,
      exportedAt,
      settings: { ...data.settings, lastBackupAt: exportedAt },
      favorites: everyRecord(data.favorites),
      hikes: everyRecord(data.hikes),
    },
    null,
    1,
  );
}

function* parseContent(content: v.InferOutput<typeof contentSchema>): Task<ParseResult> {
  if (content.hikes.length > MAX_ROW_COUNT) return rejectFile('tooManyRows');

  const hikes: ParsedHike[] = [];
  const errors: ParseError[] = [];
  for (const [index, record] of content.hikes.entries()) {
    yield;
    if (isHike(record)) {
      hikes.push({
        format: 'backup',
        rowNumber: index + 1,
        details: detailsOf(record),
        defaults: {},
        candidateRouteIds: [record.routeId],
        ambiguities: [],
        metadata: record,
      });
    } else {
      errors.push({
        cause: 'badRecord',
        rowNumber: index + 1,
        cellText: findInvalidHikeField(record),
      });
    }
  }

  return {
    hikes,
    errors,
    favorites: favoritesFrom(content.favorites ?? []).readable,
    settings: settingsFrom(content.settings),
  };
}

export function* parseBackup(text: string): Task<ParseResult> {
  const json = v.safeParse(jsonSchema, text);
  if (!json.success) return rejectFile('backupDamaged');
  const backup = json.output;

  // A top-level array is the raw `hikes` storage value, which the user can share and repair.
  if (Array.isArray(backup)) return yield* parseContent({ hikes: backup });

  if (!v.is(headerSchema, backup)) return rejectFile('notABackup');
  if (Number(backup.formatVersion) > FORMAT_VERSION) return rejectFile('backupTooNew');
  if (!v.is(contentSchema, backup)) return rejectFile('backupDamaged');
  return yield* parseContent(backup);
}

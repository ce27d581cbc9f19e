import { DEFAULT_SETTINGS } from '../../../src/services/settings';
import { findNewFavorites, findNewSettings } from '../../../src/services/transfer/merge';
import { hikeOf } from '../../support/hikes';
import { createBackup, EXPORTED_AT, listErrorCauses, parseContent } from '../../support/importing';

const createFavorite = (routeId) => ({ routeId, addedAt: '2025-01-01T00:00:00.000Z' });

test('a backup with a newer format version is rejected entirely', () => {
  const backup = JSON.parse(
    createBackup([hikeOf('kobo')], { favorites: [createFavorite('kobo')] }),
  );
  expect(parseContent(JSON.stringify({ ...backup, formatVersion: 2 }))).toEqual({
    fileName: 'file',
    hikes: [],
    errors: [{ cause: 'backupTooNew' }],
  });
});

test('an invalid record does not affect the other records', () => {
  expect(parseContent(createBackup([hikeOf('kobo'), { id: 'invalid' }]))).toMatchObject({
    hikes: [{ details: { routeId: 'kobo' } }],
    errors: [{ cause: 'badRecord', rowNumber: 2, cellText: 'routeId' }],
  });
});

test.each([
  ['backupDamaged', '{"format": "mitsumine-backup", "formatVer'],
  ['notABackup', '{"type": "FeatureCollection"}'],
])('invalid JSON content is rejected as %s', (expectedCause, text) => {
  expect(listErrorCauses(text)).toEqual([expectedCause]);
});

test('only favourites that are not stored are added', () => {
  const file = parseContent(
    createBackup([], { favorites: [createFavorite('kobo'), createFavorite('yari')] }),
  );
  expect(findNewFavorites([createFavorite('kobo')], [file])).toEqual([createFavorite('yari')]);
});

test('only settings that still have their default value are restored', () => {
  const file = parseContent(
    createBackup([], { settings: { language: 'ja', goalRouteId: 'yari', units: 'feet' } }),
  );
  expect(findNewSettings({ ...DEFAULT_SETTINGS, language: 'en' }, [file])).toEqual({
    goalRouteId: 'yari',
    units: 'feet',
    lastBackupAt: EXPORTED_AT,
  });
});

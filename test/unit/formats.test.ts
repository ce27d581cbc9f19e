import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { selectFavorites, selectHikes, selectSettings } from '../../src/store/selectors';
import { createMemoryRepository } from '../standIns/memoryRepository';
import { applyImport, parseContent } from '../support/importing';
import { launchStore } from '../support/store';

// Users hold data in these released formats. Add fixtures for a new version; never edit these.
const readFixture = (fileName) => readFileSync(join(__dirname, '../fixtures/v1', fileName), 'utf8');

const storedValues = JSON.parse(readFixture('storage.json'));

test('version 1 storage loads without loss', async () => {
  const store = await launchStore(createMemoryRepository(storedValues));
  expect(store.select(selectHikes)).toEqual(storedValues.hikes);
  expect(store.select(selectFavorites)).toEqual(storedValues.favorites);
  expect(store.select(selectSettings)).toMatchObject(storedValues.settings);
});

test.each(['backup.json', 'export.csv'])('version 1 %s restores every hike', (fileName) => {
  expect(applyImport([readFixture(fileName)])).toEqual(storedValues.hikes);
});

test('a version 1 backup restores favourites and settings', () => {
  const { favorites, settings } = storedValues;
  expect(parseContent(readFixture('backup.json'))).toMatchObject({ favorites, settings });
});

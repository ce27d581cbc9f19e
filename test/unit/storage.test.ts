import { USUAL_HIKE } from '../../src/services/hike';
import { DEFAULT_SETTINGS } from '../../src/services/settings';
import { createAsyncStorageRepository } from '../../src/storage/asyncStorageRepository';
import { SIZE_LIMIT_BYTES } from '../../src/storage/save';
import { changeSettings, deleteHike, saveHike, toggleFavorite } from '../../src/store/edits';
import { deleteAllData, loadSavedData, startOver } from '../../src/store/lifecycle';
import {
  selectDamage,
  selectHikes,
  selectNeedsOnboarding,
  selectSettings,
} from '../../src/store/selectors';
import { createIosStorage } from '../standIns/iosStorage';
import { createMemoryRepository } from '../standIns/memoryRepository';
import { hikeOf } from '../support/hikes';
import { launchStore, storedIn } from '../support/store';

const details = { ...USUAL_HIKE, routeId: 'kobo', date: '2025-05-05' };
const onIos = (disk, trouble) =>
  launchStore(createAsyncStorageRepository(createIosStorage(disk, trouble)));

test('unknown fields, unknown routes and bad records all survive a rewrite', async () => {
  const good = hikeOf('retired-route', undefined, { weather: { sky: 'fog' } });
  const bad = [null, { ...hikeOf('kobo'), date: '2025-02-30' }, { ...good, note: 'same id' }];
  const repository = createMemoryRepository({
    hikes: [good, ...bad],
    settings: { units: 'feet', sort: 7 },
  });
  const store = await launchStore(repository);
  expect(store.select(selectHikes)).toEqual([good]);

  await store.dispatch(saveHike(good.id, { ...details, routeId: good.routeId }));
  await store.dispatch(changeSettings({ language: 'ja' }));
  expect(await storedIn(repository, 'hikes')).toEqual([
    { ...good, date: details.date, updatedAt: expect.any(String) },
    ...bad,
  ]);
  expect(await storedIn(repository, 'settings')).toEqual({
    ...DEFAULT_SETTINGS,
    language: 'ja',
    units: 'feet',
  });
});

test.each(['[{"id":', '{}', 'null', ''])(
  'hikes stored as "%s" are never overwritten',
  async (text) => {
    const repository = createMemoryRepository({ hikes: text });
    const store = await launchStore(repository);
    expect(store.select(selectDamage)).toEqual([{ key: 'hikes', text }]);
    expect(await store.dispatch(saveHike('new', details))).toBe('failed');
    expect(await repository.read('hikes')).toBe(text);
  },
);

test('starting over removes only what is unreadable', async () => {
  const hikes = [hikeOf('kobo')];
  const store = await launchStore(createMemoryRepository({ hikes, favorites: '[oops' }));
  await store.dispatch(startOver());
  expect(store.select(selectDamage)).toEqual([]);
  expect(store.select(selectHikes)).toEqual(hikes);
});

test('unreadable settings alone fall back to defaults, and don’t bring onboarding back', async () => {
  const store = await launchStore(
    createMemoryRepository({ hikes: [hikeOf('kobo')], settings: '{oops' }),
  );
  expect(store.select(selectDamage)).toEqual([]);
  expect(store.select(selectSettings)).toEqual(DEFAULT_SETTINGS);
  expect(store.select(selectNeedsOnboarding)).toBe(false);
});

test('on iOS, null after a failed read is not taken for an empty log', async () => {
  const hikes = [hikeOf('kobo')];
  const disk = new Map([['hikes', JSON.stringify(hikes)]]);
  const store = await onIos(disk, async (operation) => operation === 'read');
  await store.dispatch(loadSavedData());
  await store.dispatch(toggleFavorite('kobo'));

  expect(store.select(selectDamage)).toEqual([{ key: 'hikes', text: null }]);
  expect((await onIos(disk)).select(selectHikes)).toEqual(hikes);
});

test('on iOS, a failed write doesn’t land with the next good one', async () => {
  const disk = new Map();
  const store = await onIos(disk, async (_, key) => key === 'hikes');
  expect(await store.dispatch(saveHike('new', details))).toBe('failed');
  expect(await store.dispatch(toggleFavorite('kobo'))).toBe('saved');

  expect(store.select(selectHikes)).toEqual([]);
  expect([...disk.keys()]).toEqual(['favorites']);
});

test('quick saves on slow storage all survive a restart, and a double tap saves once', async () => {
  const disk = new Map();
  const delays = [30, 20, 10, 0];
  const store = await onIos(
    disk,
    () => new Promise((done) => setTimeout(done, delays.shift(), false)),
  );
  const saves = ['a', 'b', 'b', 'c'].map((id) => store.dispatch(saveHike(id, details)));
  expect(store.select(selectHikes)).toEqual([]);

  await Promise.all(saves);
  expect((await onIos(disk)).select(selectHikes).map(({ id }) => id)).toEqual(['a', 'b', 'c']);
});

test('the size limit counts bytes, refuses growth and allows shrinking', async () => {
  const hikes = Array.from({ length: 1120 }, () =>
    hikeOf('kobo', undefined, { note: '山'.repeat(500) }),
  );
  const repository = createMemoryRepository({ hikes });
  const store = await launchStore(repository);
  expect(JSON.stringify(hikes).length).toBeLessThan(SIZE_LIMIT_BYTES);

  expect(await store.dispatch(saveHike('new', details))).toBe('full');
  expect(await storedIn(repository, 'hikes')).toHaveLength(1120);
  expect(await store.dispatch(deleteHike(hikes[0].id))).toBe('saved');
  expect(await storedIn(repository, 'hikes')).toHaveLength(1119);
});

test('deleting all data removes the three keys and no other', async () => {
  const disk = new Map(
    Object.entries({
      hikes: JSON.stringify([hikeOf('kobo')]),
      favorites: '[]',
      settings: '{}',
      other: '1',
    }),
  );
  const store = await onIos(disk);
  expect(await store.dispatch(deleteAllData())).toBe('saved');
  expect([...disk.keys()]).toEqual(['other']);
  expect(store.select(selectHikes)).toEqual([]);
});

import * as fc from 'fast-check';
import { USUAL_HIKE } from '../../src/services/hike';
import { createAsyncStorageRepository } from '../../src/storage/asyncStorageRepository';
import { deleteHike, saveHike, toggleFavorite } from '../../src/store/edits';
import { importData } from '../../src/store/importData';
import { deleteAllData, loadSavedData } from '../../src/store/lifecycle';
import { selectDamage, selectFavoriteIds, selectHikes } from '../../src/store/selectors';
import { createIosStorage } from '../standIns/iosStorage';
import { hikeOf } from '../support/hikes';
import { createRandom } from '../support/random';
import { launchStore } from '../support/store';

// Each operation pairs a store action with its effect on a model of the confirmed data.
const anyHikeId = fc.constantFrom('a', 'b', 'c', 'd', 'e');

const anySave = fc.tuple(anyHikeId, fc.string()).map(([id, note]) => ({
  action: saveHike(id, { ...USUAL_HIKE, routeId: 'kobo', date: '2025-05-05', note }),
  effects: { saved: (model) => model.notesById.set(id, note) },
}));

const anyDelete = anyHikeId.map((id) => ({
  action: deleteHike(id),
  effects: { saved: (model) => model.notesById.delete(id) },
}));

const anyFavoriteToggle = fc.constantFrom('kobo', 'yari').map((routeId) => ({
  action: toggleFavorite(routeId),
  effects: {
    saved({ favoriteIds }) {
      if (favoriteIds.has(routeId)) favoriteIds.delete(routeId);
      else favoriteIds.add(routeId);
    },
  },
}));

const anyImport = fc.uniqueArray(anyHikeId, { minLength: 1 }).map((ids) => ({
  action: importData(
    ids.map((id) => hikeOf('hodo', '2025-04-06', { id, note: 'imported' })),
    [],
  ),
  effects: {
    saved({ notesById }) {
      for (const id of ids) if (!notesById.has(id)) notesById.set(id, 'imported');
    },
  },
}));

const deleteAll = fc.constant({
  action: deleteAllData(),
  effects: {
    partly: (model) => model.favoriteIds.clear(),
    saved(model) {
      model.favoriteIds.clear();
      model.notesById.clear();
    },
  },
});

const anyOperation = fc.oneof(
  { arbitrary: anySave, weight: 4 },
  anyDelete,
  anyFavoriteToggle,
  anyImport,
  deleteAll,
);

/** Returns a callback for `createIosStorage` that delays and fails calls at random. */
function createFaultInjector(seed) {
  const random = createRandom(seed);
  return async (operation) => {
    while (random() < 0.5) await new Promise((resolve) => setImmediate(resolve));
    return random() < (operation === 'read' ? 0.1 : 0.3);
  };
}

const readModel = (store) => ({
  notesById: new Map(store.select(selectHikes).map((hike) => [hike.id, hike.note])),
  favoriteIds: store.select(selectFavoriteIds),
});

test('after every restart, storage holds all confirmed changes and no failed one', async () => {
  const anyLaunches = fc.array(fc.array(anyOperation), { minLength: 1, maxLength: 6 });

  await fc.assert(
    fc.asyncProperty(anyLaunches, fc.nat(), async (launches, seed) => {
      const disk = new Map();
      const injectFault = createFaultInjector(seed);
      const launchOnDisk = (onCall) =>
        launchStore(createAsyncStorageRepository(createIosStorage(disk, onCall)));
      const expectedModel = { notesById: new Map(), favoriteIds: new Set() };

      for (const operations of launches) {
        const store = await launchOnDisk(injectFault);
        if (store.select(selectDamage).length > 0) await store.dispatch(loadSavedData());

        const results = await Promise.all(operations.map(({ action }) => store.dispatch(action)));
        operations.forEach(({ effects }, index) => effects[results[index]]?.(expectedModel));

        expect(readModel(await launchOnDisk())).toEqual(expectedModel);
      }
    }),
    { numRuns: 200 },
  );
});

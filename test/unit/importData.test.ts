import { importData } from '../../src/store/importData';
import { createMemoryRepository } from '../standIns/memoryRepository';
import { hikeOf, logOf } from '../support/hikes';
import { createBackup, parseContent } from '../support/importing';
import { launchStore } from '../support/store';

const backupFile = parseContent(
  createBackup([], {
    favorites: [{ routeId: 'yari', addedAt: '2025-01-01T00:00:00.000Z' }],
    settings: { goalRouteId: 'yari' },
  }),
);

async function createStoreWithWriteSpy() {
  const repository = createMemoryRepository();
  return { writeSpy: jest.spyOn(repository, 'write'), store: await launchStore(repository) };
}

test('all hikes go in one write, before favourites and settings', async () => {
  const { store, writeSpy } = await createStoreWithWriteSpy();
  await store.dispatch(importData(logOf('kobo', 'hodo', 'yari'), [backupFile]));
  expect(writeSpy.mock.calls.map(([key]) => key)).toEqual(['hikes', 'favorites', 'settings']);
});

test('an import that exceeds the storage limit writes nothing', async () => {
  const { store, writeSpy } = await createStoreWithWriteSpy();
  const hikes = Array.from({ length: 1200 }, () =>
    hikeOf('kobo', '2025-04-06', { note: '山'.repeat(500) }),
  );
  expect(await store.dispatch(importData(hikes, [backupFile]))).toBe('full');
  expect(writeSpy).not.toHaveBeenCalled();
});

test('a failure after the hikes were written is reported as partial', async () => {
  const { store, writeSpy } = await createStoreWithWriteSpy();
  writeSpy.mockResolvedValueOnce().mockRejectedValueOnce(new Error('Write failed.'));
  expect(await store.dispatch(importData(logOf('kobo'), [backupFile]))).toBe('partly');
});

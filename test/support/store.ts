import { loadSavedData } from '../../src/store/lifecycle';
import { createStore } from '../../src/store/store';

/** The store as it is just after launch. */
export async function launchStore(repository) {
  const store = createStore(repository);
  await store.dispatch(loadSavedData());
  return { ...store, select: (selector) => selector(store.getState()) };
}

export const storedIn = async (repository, key) => JSON.parse(await repository.read(key));

import { version } from '../package.json';
import type { Device } from '../src/device/device';
import { network } from '../src/device/phone/network';
import { pickFiles } from '../src/device/phone/pickFiles';
import { createAsyncStorageRepository } from '../src/storage/asyncStorageRepository';
import { createMapStandIn } from '../test/standIns/MapStandIn';
import { createMemoryRepository } from '../test/standIns/memoryRepository';
import { downloads } from './downloads';
import { sampleData } from './sampleData';

/** `?sample` opens on sample hikes, held in memory. `?tiles` lets the map stand-in succeed. */
export const createBrowser = (options: URLSearchParams): Device => ({
  appVersion: version,
  repository: options.has('sample')
    ? createMemoryRepository(sampleData)
    : createAsyncStorageRepository(),
  TileMap: createMapStandIn({ tilesFail: !options.has('tiles') }),
  network,
  sharing: downloads,
  files: {
    pick: pickFiles,
    read: async ({ uri }) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
  },
  openLink: async (url) => open(url, '_blank', 'noopener'),
});

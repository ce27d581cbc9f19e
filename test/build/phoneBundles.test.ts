import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runExpo } from '../support/expoCli';

const EXPORT_TIMEOUT_MS = 600_000;
const outputDirectory = mkdtempSync(join(tmpdir(), 'mitsumine-'));

beforeAll(() => {
  runExpo([
    'export',
    '--source-maps',
    '--no-bytecode',
    '--no-minify',
    '--output-dir',
    outputDirectory,
  ]);
}, EXPORT_TIMEOUT_MS);

afterAll(() => rmSync(outputDirectory, { recursive: true }));

test.each(['ios', 'android'])('the %s bundle contains no module from dev/ or test/', (platform) => {
  const bundleDirectory = join(outputDirectory, '_expo/static/js', platform);
  const sourceMapName = readdirSync(bundleDirectory).find((name) => name.endsWith('.map'));
  const { sources } = JSON.parse(readFileSync(join(bundleDirectory, sourceMapName), 'utf8'));

  expect(sources).toContain('/src/device/phone/phone.ts');
  expect(sources.filter((path) => /^\/(dev|test)\//.test(path))).toEqual([]);
});

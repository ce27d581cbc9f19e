import { screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { advanceTime, pressTestId } from '../../support/renderApp';
import { renderPhone } from '../../support/renderPhone';

beforeEach(async () => {
  await renderPhone();
  await pressTestId('tab-settings');
});

async function pickCsvFile() {
  const file = new File(Paths.cache, 'log.csv');
  file.create({ overwrite: true });
  file.write('日付,山名\n2025/4/6,雲取山');
  getDocumentAsync.mockResolvedValueOnce({ assets: [{ name: 'log.csv', uri: file.uri }] });
  await pressTestId('import-files');
  await advanceTime();
  return file;
}

test('a picked file is read from its URI', async () => {
  await pickCsvFile();
  expect(screen.getByTestId('import-toAdd')).toHaveTextContent(/Mt. Kumotori/);
});

test('the iOS copy of a picked file is deleted, and the Android original is kept', async () => {
  const file = await pickCsvFile();
  expect(file.exists).toBe(Platform.OS === 'android');
});

test('a cancelled picker stays on Settings', async () => {
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  await pressTestId('import-files');
  expect(screen.getByTestId('import-files')).toBeOnTheScreen();
});

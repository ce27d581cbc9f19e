import { screen } from '@testing-library/react-native';
import { advanceTime, pressLabel, pressTestId, pressText, renderApp } from '../support/renderApp';

const CSV_BYTES = new Uint8Array(Buffer.from('date,route\n2025-04-06,Kumotori'));

const createPickedFile = (size = CSV_BYTES.length) => ({
  name: 'log.csv',
  uri: 'file:///log.csv',
  size,
});

async function startImport(pickedFiles, readFile = jest.fn(async () => CSV_BYTES)) {
  const device = await renderApp({}, { files: { pick: async () => pickedFiles, read: readFile } });
  await pressTestId('tab-history');
  await pressText('Import hikes');
  await advanceTime();
  return device;
}

test('nothing is written before the confirmation', async () => {
  const { repository } = await startImport([createPickedFile()]);
  expect(screen.getByTestId('import-confirm')).toHaveTextContent('Add 1 hike');
  expect(await repository.read('hikes')).toBeNull();
});

test('a file over 20 MB is refused without being read', async () => {
  const { files } = await startImport([createPickedFile(20 * 1024 * 1024 + 1)]);
  expect(screen.getByText('The file is over 20 MB.')).toBeOnTheScreen();
  expect(files.read).not.toHaveBeenCalled();
});

test('over 500 files are refused without being read', async () => {
  const { files } = await startImport(Array(501).fill(createPickedFile()));
  expect(screen.getByText(/Choose at most 500/)).toBeOnTheScreen();
  expect(files.read).not.toHaveBeenCalled();
});

test('a file that fails to open does not stop the next one', async () => {
  const readFile = jest.fn(async () => CSV_BYTES).mockRejectedValueOnce(new Error('Read failed.'));
  await startImport([createPickedFile(), createPickedFile()], readFile);
  expect(screen.getByText('The file couldn’t be opened.')).toBeOnTheScreen();
  expect(screen.getByTestId('import-confirm')).toHaveTextContent('Add 1 hike');
});

test('cancelling stops before the next file is read', async () => {
  const readFile = jest.fn(() => new Promise((resolve) => setTimeout(resolve, 1000, CSV_BYTES)));
  await startImport([createPickedFile(), createPickedFile()], readFile);
  await pressText('Cancel');
  await advanceTime(5000);
  expect(readFile).toHaveBeenCalledTimes(1);
});

test('closing a changed edit sheet asks for a confirmation', async () => {
  await startImport([createPickedFile()]);
  await pressLabel('Change');
  await pressText('Overnight');
  await pressText('Cancel');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('cancelling also stops after a file that fails to open', async () => {
  const readFile = jest.fn(
    () => new Promise((_, reject) => setTimeout(reject, 1000, new Error('Read failed.'))),
  );
  await startImport([createPickedFile(), createPickedFile()], readFile);
  await pressText('Cancel');
  await advanceTime(5000);
  expect(readFile).toHaveBeenCalledTimes(1);
});

import { screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';
import { createPhone } from '../../../src/device/phone/phone';
import { logOf } from '../../support/hikes';
import { pressTestId, pressText } from '../../support/renderApp';
import { renderPhone } from '../../support/renderPhone';

const SHARE_ERROR = 'Couldn’t share. Please try again.';

describe('a card', () => {
  const capturePath = Platform.select({
    ios: '/cache/card.png',
    android: 'file:///cache/card.png',
  });

  beforeEach(async () => {
    await renderPhone();
    captureRef.mockResolvedValue(capturePath);
    await pressTestId('share-profile');
  });

  test('is captured 1080 pixels wide', async () => {
    await pressTestId('share-confirm');
    const [, { width }] = captureRef.mock.lastCall;
    expect(width * Platform.select({ ios: PixelRatio.get(), android: 1 })).toBe(1080);
  });

  test('is shared as a file URL with a MIME type', async () => {
    await pressTestId('share-confirm');
    expect(shareAsync).toHaveBeenCalledWith('file:///cache/card.png', { mimeType: 'image/png' });
  });

  test('keeps its file until the next share', async () => {
    captureRef.mockResolvedValueOnce('/cache/first.png');
    await pressTestId('share-confirm');
    expect(releaseCapture).not.toHaveBeenCalledWith('/cache/first.png');
    await pressTestId('share-confirm');
    expect(releaseCapture).toHaveBeenLastCalledWith('/cache/first.png');
  });

  test('shows no message after a cancelled share', async () => {
    shareAsync.mockResolvedValueOnce(undefined);
    await pressTestId('share-confirm');
    expect(screen.queryByText(SHARE_ERROR)).toBeNull();
    expect(screen.getByTestId('share-confirm')).toBeEnabled();
  });

  test('shows a toast if sharing fails', async () => {
    shareAsync.mockRejectedValueOnce(new Error('shareAsync failed.'));
    await pressTestId('share-confirm');
    expect(screen.getByText(SHARE_ERROR)).toBeOnTheScreen();
  });

  test('shows a toast if the capture throws synchronously', async () => {
    captureRef.mockImplementationOnce(() => {
      throw new Error('captureRef failed.');
    });
    await pressTestId('share-confirm');
    expect(screen.getByText(SHARE_ERROR)).toBeOnTheScreen();
  });

  test('is not shared again while the share sheet is open', async () => {
    shareAsync.mockReturnValueOnce(new Promise(() => {}));
    await pressTestId('share-confirm');
    await pressTestId('share-confirm');
    expect(shareAsync).toHaveBeenCalledTimes(1);
  });
});

describe('a backup', () => {
  const hikes = logOf('kumotori');

  beforeEach(async () => {
    await renderPhone({ hikes });
    await pressTestId('tab-settings');
  });

  test('is shared as a JSON file that holds the log', async () => {
    await pressTestId('export-backup');
    expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\.json$/), {
      mimeType: 'application/json',
    });
    const [uri] = shareAsync.mock.lastCall;
    expect(JSON.parse(await new File(uri).text()).hikes).toEqual(hikes);
  });

  test('is not recorded as made after a cancelled share', async () => {
    await pressTestId('export-backup');
    await pressText('No');
    expect(screen.getByText('No backup yet')).toBeOnTheScreen();
  });

  test('is recorded as made once the user confirms that it was saved', async () => {
    await pressTestId('export-backup');
    await pressText('Yes');
    expect(screen.getByText('Last made 11 Oct 2026')).toBeOnTheScreen();
  });

  test('blocks the CSV export while its share sheet is open', async () => {
    shareAsync.mockReturnValueOnce(new Promise(() => {}));
    await pressTestId('export-backup');
    await pressTestId('export-csv');
    expect(shareAsync).toHaveBeenCalledTimes(1);
  });

  test('leaves no temporary file after the next launch', async () => {
    await pressTestId('export-backup');
    const [uri] = shareAsync.mock.lastCall;
    createPhone();
    expect(new File(uri).exists).toBe(false);
  });

  test('is not recorded as made if sharing fails', async () => {
    shareAsync.mockRejectedValueOnce(new Error('shareAsync failed.'));
    await pressTestId('export-backup');
    expect(screen.getByText('No backup yet')).toBeOnTheScreen();
  });
});

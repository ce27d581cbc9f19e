import { screen } from '@testing-library/react-native';
import { pressTestId, pressText, renderApp } from '../support/renderApp';

const CORRUPT_TEXT = '[{"id":';

test('unreadable hikes can be shared as raw text', async () => {
  const { sharing } = await renderApp({ hikes: CORRUPT_TEXT });
  await pressText('Share the raw text');
  expect(sharing.shareText).toHaveBeenCalledWith(expect.objectContaining({ text: CORRUPT_TEXT }));
});

test('unreadable hikes are removed only after a confirmation', async () => {
  const { repository } = await renderApp({ hikes: CORRUPT_TEXT });
  await pressText('Start over');
  expect(await repository.read('hikes')).toBe(CORRUPT_TEXT);
  await pressTestId('dialog-confirm');
  expect(await repository.read('hikes')).toBeNull();
});

test('a render error offers a way back to Home', async () => {
  const consoleSpy = jest.spyOn(console, 'error').mockImplementation();
  function FailingMap() {
    throw new Error('TileMap failed to render.');
  }
  await renderApp({}, { TileMap: FailingMap });
  await pressTestId('suggestion-kobo');
  await pressText('Back to Home');
  expect(screen.getByTestId('home-level')).toBeOnTheScreen();
  consoleSpy.mockRestore();
});

import { screen } from '@testing-library/react-native';
import { hikeOf, logOf } from '../support/hikes';
import { pressTestId, pressText, renderApp } from '../support/renderApp';

test('Home shows the title and the growth hint', async () => {
  await renderApp({ hikes: logOf('kumotori') });
  expect(screen.getByTestId('home-title')).toHaveTextContent('High-Altitude Hiker');
  expect(screen.getByTestId('home-hint')).toHaveTextContent('Technique +20 to Lv 6');
});

test('a top hike that felt hard adds a secondary hint', async () => {
  await renderApp({ hikes: [hikeOf('kumotori', '2025-04-06', { feeling: 'hard' })] });
  expect(screen.getByText('Your top technique hike felt hard')).toBeOnTheScreen();
});

test('an axis opens its explanation, with the multipliers', async () => {
  await renderApp({ hikes: [hikeOf('akadake', '2025-04-06', { snow: true })] });
  await pressTestId('home-technique');
  expect(screen.getByTestId('explanation-value')).toHaveTextContent('69');
  expect(screen.getByText('Requires 60 × 1.15 snow')).toBeOnTheScreen();
});

test('the language setting applies immediately', async () => {
  await renderApp();
  await pressTestId('tab-settings');
  await pressText('日本語');
  await pressTestId('tab-home');
  expect(screen.getByTestId('home-title')).toHaveTextContent('ビギナー');
});

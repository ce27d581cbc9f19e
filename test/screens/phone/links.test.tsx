import { screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { getRoute } from '../../../src/services/catalogue';
import { openRoute, pressText } from '../../support/renderApp';
import { renderPhone } from '../../support/renderPhone';

async function openTripReport() {
  await openRoute('ryokami');
  await pressText('Read a trip report');
}

test('the trip report opens in the system browser', async () => {
  await renderPhone();
  await openTripReport();
  expect(openURL).toHaveBeenCalledWith(getRoute('ryokami').reportUrl);
});

test('offline, a toast shows instead of the browser', async () => {
  await renderPhone({ networkState: { isConnected: false } });
  await openTripReport();
  expect(screen.getByText(/You are offline/)).toBeOnTheScreen();
  expect(openURL).not.toHaveBeenCalled();
});

test('a link that fails to open shows a toast', async () => {
  await renderPhone();
  openURL.mockRejectedValueOnce(new Error('openURL failed.'));
  await openTripReport();
  expect(screen.getByText('Couldn’t open the link.')).toBeOnTheScreen();
});

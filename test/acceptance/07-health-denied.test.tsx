import {screen} from '@testing-library/react-native';
import {pressButton} from '../support/interactions';
import {openProgressTab, saveEntry} from '../support/progressActions';
import {renderSignedInApp} from '../support/renderApp';

async function denyHealthAccess() {
  const app = await renderSignedInApp();
  app.device.healthStore.setPermission('deny');
  await openProgressTab();
  await pressButton('Connect');
  await screen.findByText(/^Health access is off\. Allow Tickset/);
  return app;
}

test('shows the empty weight chart with a link that opens the health settings', async () => {
  const app = await denyHealthAccess();

  await pressButton('Open health settings');

  expect(screen.getByText('No weight yet')).toBeOnTheScreen();
  expect(app.device.healthStore.getOpenSettingsCount()).toBe(1);
});

test('charts a manually entered weight', async () => {
  await denyHealthAccess();

  await pressButton('Add weight');
  await saveEntry({Weight: '72.5'});

  expect(
    await screen.findByRole('img', {name: /^Weight chart\. One value: 72\.5 kg/}),
  ).toBeOnTheScreen();
});

import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {renderSignedInApp} from '../../../test/support/renderApp';
import {TestDevice} from '../../../test/support/TestDevice';

async function openPaywall(device = new TestDevice()) {
  const app = await renderSignedInApp({}, device);
  await app.navigate('Subscription');
  fireEvent.press(await screen.findByRole('button', {name: 'See PRO plans'}));
  await screen.findByRole('radio', {name: 'Annual'});
  return app;
}

function pressPurchase() {
  fireEvent.press(screen.getByRole('button', {name: 'Purchase · $59.99 a year'}));
}

function failVerification(device: TestDevice, bodyPattern = /./) {
  return device.interceptRequests(({url, body}) =>
    url.endsWith('/verifyPurchase') && bodyPattern.test(body)
      ? Promise.reject(new TypeError('Network request failed'))
      : undefined,
  );
}

test('returns to the previous screen, which shows the plan and its renewal', async () => {
  const app = await openPaywall();

  pressPurchase();

  await waitFor(() => expect(app.getRouteName()).toBe('Subscription'));
  expect(await screen.findByText('Renews on')).toBeOnTheScreen();
  expect(screen.getByText('Annual')).toBeOnTheScreen();
});

test('stays on the paywall without an error after a cancellation', async () => {
  const app = await openPaywall();
  app.device.billing.setOutcome('cancel');
  const purchase = jest.spyOn(app.device.billing, 'purchase');

  pressPurchase();

  await waitFor(() => expect(purchase).toHaveBeenCalled());
  await screen.findByRole('button', {name: /^Purchase/, busy: false});
  expect(screen.queryByRole('alert')).toBeNull();
  expect(app.getRouteName()).toBe('Paywall');
});

test('reports a failed purchase', async () => {
  const {device} = await openPaywall();
  device.billing.setOutcome('fail');

  pressPurchase();

  expect(await screen.findByText(/didn't go through/)).toBeOnTheScreen();
});

test('unlocks PRO when a pending purchase is approved', async () => {
  const {device} = await openPaywall();
  device.billing.setOutcome('pending');
  pressPurchase();
  await screen.findByText(/waiting for approval/);

  await act(async () => device.billing.setOutcome('succeed'));

  expect(await screen.findByText('Renews on')).toBeOnTheScreen();
});

test('takes no payment while the server is unreachable', async () => {
  const {device} = await openPaywall();
  failVerification(device);

  pressPurchase();

  expect(await screen.findByText(/haven't been charged/)).toBeOnTheScreen();
  expect(await device.billing.getEntitlement()).toBeNull();
});

test('recovers an unverified purchase at the next launch', async () => {
  const app = await openPaywall();
  const restoreNetwork = failVerification(app.device, /purchaseId/);
  pressPurchase();
  await screen.findByText(/couldn't confirm your purchase/);

  restoreNetwork();
  await app.restart();
  await app.waitForTabs();
  await app.navigate('Subscription');

  expect(await screen.findByText('Renews on')).toBeOnTheScreen();
  expect(await app.device.billing.getEntitlement()).toMatchObject({isAcknowledged: true});
});

test("refuses to restore another account's subscription", async () => {
  const owner = await openPaywall();
  pressPurchase();
  await screen.findByText('Renews on');
  const device = new TestDevice();
  device.billing.restore = owner.device.billing.restore;
  await openPaywall(device);

  fireEvent.press(screen.getByRole('button', {name: 'Restore'}));

  expect(await screen.findByText(/belongs to another Tickset account/)).toBeOnTheScreen();
});

test('reports that there is nothing to restore', async () => {
  await openPaywall();

  fireEvent.press(screen.getByRole('button', {name: 'Restore'}));

  expect(await screen.findByText(/no active subscription/)).toBeOnTheScreen();
});

test('disables Purchase and Restore offline', async () => {
  const app = await openPaywall();

  await app.setOnline(false);

  expect(screen.getByRole('button', {name: /^Purchase/})).toBeDisabled();
  expect(screen.getByRole('button', {name: 'Restore'})).toBeDisabled();
});

test("opens the store's subscriptions page", async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const app = await renderSignedInApp({isPro: true});
  await app.navigate('Subscription');

  fireEvent.press(await screen.findByRole('button', {name: 'Manage subscription'}));

  expect(openUrl).toHaveBeenCalledWith('https://apps.apple.com/account/subscriptions');
});

test.each([
  ['Terms', 'terms'],
  ['Privacy', 'privacy'],
])('opens the %s document', async (name, document) => {
  const app = await openPaywall();

  fireEvent.press(screen.getByRole('button', {name}));

  expect(app.navigationRef.getCurrentRoute()).toMatchObject({
    name: 'LegalDocument',
    params: {document},
  });
});

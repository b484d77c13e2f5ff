import {screen} from '@testing-library/react-native';
import {renderAppAs, renderOfflineApp, renderSignedInApp} from './renderApp';

test('opens Today with no server', async () => {
  const app = await renderOfflineApp({historyWeekCount: 2});

  expect(app.getRouteName()).toBe('Today');
});

test('opens Today again after an offline restart', async () => {
  const app = await renderOfflineApp();

  await app.restart();

  expect(await screen.findByRole('tab', {name: 'Today', selected: true})).toBeOnTheScreen();
});

test('navigates two devices of one user independently', async () => {
  const firstApp = await renderSignedInApp();
  const secondApp = await renderAppAs(firstApp.account);

  await secondApp.navigate('Tabs', {screen: 'Workouts'});

  expect([firstApp.getRouteName(), secondApp.getRouteName()]).toEqual(['Today', 'Workouts']);
});

import {fireEvent, screen} from '@testing-library/react-native';
import {renderOfflineApp} from '../test/support/renderApp';
import {createPushUpSeed} from '../test/support/trainingSeeds';
import * as badgeCelebration from './components/BadgeCelebration';
import * as monthCalendar from './components/MonthCalendar';

const CRASH_MESSAGE = /Everything you logged is still saved/;

function throwRenderError(): never {
  throw new Error('Render failure');
}

/** The app stays offline, so the completed task exists only on the device. */
async function renderAppWithCompletedTask() {
  const app = await renderOfflineApp(createPushUpSeed());
  fireEvent.press(await screen.findByRole('checkbox', {name: 'Complete Push-up'}));
  await findCompletedTask();
  return app;
}

function findCompletedTask() {
  return screen.findByRole('checkbox', {name: 'Complete Push-up', checked: true});
}

beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => jest.restoreAllMocks());

test('Back leaves a screen that failed to render, and keeps what was logged', async () => {
  jest.spyOn(monthCalendar, 'MonthCalendar').mockImplementation(throwRenderError);
  const app = await renderAppWithCompletedTask();
  await app.navigate('History');
  await screen.findByText(CRASH_MESSAGE);

  fireEvent.press(screen.getByRole('button', {name: 'Back'}));

  expect(await findCompletedTask()).toBeOnTheScreen();
});

test('Try again restarts the app after an error outside any screen, and keeps what was logged', async () => {
  const renderBanner = jest.spyOn(badgeCelebration, 'BadgeCelebration');
  const app = await renderAppWithCompletedTask();
  renderBanner.mockImplementation(throwRenderError);
  await app.restart();
  await screen.findByText(CRASH_MESSAGE);
  renderBanner.mockRestore();

  fireEvent.press(screen.getByRole('button', {name: 'Try again'}));

  expect(await findCompletedTask()).toBeOnTheScreen();
});

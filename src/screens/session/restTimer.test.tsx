import {screen, waitFor} from '@testing-library/react-native';
import {controlAppState} from '../../../test/support/appState';
import {pressButton} from '../../../test/support/interactions';
import {renderOfflineApp} from '../../../test/support/renderApp';
import {TestDevice} from '../../../test/support/TestDevice';
import {openTask, tickCheckbox} from '../../../test/support/trainingActions';
import {createSquatSeed} from '../../../test/support/trainingSeeds';
import * as buttonModule from '../../components/Button';

async function startRest(device = new TestDevice()) {
  const startedAt = Date.now();
  const getNow = jest.spyOn(device.clock, 'getNow').mockReturnValue(startedAt);
  const setAppState = controlAppState();
  const app = await renderOfflineApp(createSquatSeed(), device);
  await openTask('Back squat');
  await tickCheckbox('Set 1 done');
  await screen.findByLabelText('Rest, 1:30 left');
  return {
    app,
    startedAt,
    setAppState,
    setElapsedSeconds: seconds => getNow.mockReturnValue(startedAt + seconds * 1000),
  };
}

test('has 30 seconds left after 60 seconds in the background', async () => {
  const {setAppState, setElapsedSeconds} = await startRest();

  await setAppState('background');
  setElapsedSeconds(60);
  await setAppState('active');

  expect(await screen.findByLabelText('Rest, 0:30 left')).toBeOnTheScreen();
});

test('schedules one alert at the end time when the app goes to the background', async () => {
  const {app, startedAt, setAppState} = await startRest();

  await setAppState('background');

  expect(await app.device.reminders.listPending()).toMatchObject([
    {kind: 'restTimer', timestampMs: startedAt + 90_000},
  ]);
});

test('cancels the alert when the app returns before the end', async () => {
  const {app, setAppState} = await startRest();
  await setAppState('background');

  await setAppState('active');

  expect(await app.device.reminders.listPending()).toEqual([]);
});

test('ends when the app returns after the end time', async () => {
  const {setAppState, setElapsedSeconds} = await startRest();

  setElapsedSeconds(120);
  await setAppState('active');

  await waitFor(() => expect(screen.queryAllByRole('button', {name: 'Skip rest'}).length).toBe(0));
});

test('stops when the last task of the workout is finished without a set', async () => {
  await startRest();

  await pressButton('Save');
  await pressButton('I did them all');
  await screen.findByRole('checkbox', {name: 'Complete Back squat', checked: true});

  await waitFor(() => expect(screen.queryAllByRole('button', {name: 'Skip rest'}).length).toBe(0));
});

test('continues on Today after a restart', async () => {
  const {app, setElapsedSeconds} = await startRest();

  setElapsedSeconds(45);
  await app.restart();

  expect(await screen.findByLabelText('Rest, 0:45 left')).toBeOnTheScreen();
});

test.each([
  ['Rest 15 seconds more', 'Rest, 1:45 left'],
  ['Rest 15 seconds less', 'Rest, 1:15 left'],
])('"%s" moves the end time', async (buttonName, expectedLabel) => {
  await startRest();

  await pressButton(buttonName);

  expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
});

test('a passing second renders only the countdown', async () => {
  const button = jest.spyOn(buttonModule, 'Button');
  const {setElapsedSeconds} = await startRest();
  setElapsedSeconds(1);
  await screen.findByLabelText('Rest, 1:29 left');
  button.mockClear();

  setElapsedSeconds(2);
  await screen.findByLabelText('Rest, 1:28 left');

  expect(button).not.toHaveBeenCalled();
});

test('offers the exact-alarm setting when Android has not granted it', async () => {
  const device = new TestDevice();
  await device.reminders.requestPermission();
  device.reminders.canScheduleExact.mockResolvedValue(false);
  await startRest(device);

  await pressButton('Allow');

  await waitFor(() => expect(device.reminders.openExactAlarmSettings).toHaveBeenCalled());
});

import {fireEvent, screen} from '@testing-library/react-native';
import {getByGestureTestId} from 'react-native-gesture-handler/jest-utils';
import {fireSwipe} from '../../../test/support/gestures';
import {pressButton, pressCheckbox} from '../../../test/support/interactions';
import {createWorkout, createWorkoutTask, TEST_DATE} from '../../../test/support/records';
import {renderOfflineApp} from '../../../test/support/renderApp';
import {TestDevice} from '../../../test/support/TestDevice';
import {openTaskMenu, tickCheckbox} from '../../../test/support/trainingActions';
import {
  createPushUpSeed,
  createWorkoutSeed,
  FULL_BODY_SEED,
} from '../../../test/support/trainingSeeds';
import * as rowTextModule from './components/TaskRowText';

const PUSH_UP_CHECKBOX = 'Complete Push-up';
const TUESDAY_AND_SATURDAY_SEED = {
  records: {
    workouts: [createWorkout({schedule: {weekdays: [2, 6], dates: [], startDate: '2027-01-04'}})],
    workoutTasks: [createWorkoutTask()],
  },
};

async function renderToday(seed) {
  const app = await renderOfflineApp(seed, new TestDevice({today: TEST_DATE}));
  await screen.findByLabelText(/tasks done$/);
  return app;
}

async function selectDay(name) {
  fireEvent.press(await screen.findByRole('tab', {name}));
}

describe('completing and skipping', () => {
  test('completes a planned task with one tap from launch', async () => {
    await renderToday(createPushUpSeed());

    await pressCheckbox(PUSH_UP_CHECKBOX);

    expect(await screen.findByText("That's today done")).toBeOnTheScreen();
  });

  test('keeps a completion after a restart', async () => {
    const app = await renderToday(createPushUpSeed());
    await tickCheckbox(PUSH_UP_CHECKBOX);

    await app.restart();

    expect(await screen.findByRole('checkbox', {name: PUSH_UP_CHECKBOX})).toBeChecked();
  });

  test('Undo reopens the task and ends the streak that it started', async () => {
    await renderToday(createPushUpSeed());
    await tickCheckbox(PUSH_UP_CHECKBOX);

    await pressButton('Undo');

    expect(await screen.findByLabelText('0-day streak')).toBeOnTheScreen();
  });

  test('a swipe to the left skips the task', async () => {
    await renderToday(createPushUpSeed());

    await fireSwipe('swipe-push_up', 'left');

    expect(await screen.findByText('Skipped')).toBeOnTheScreen();
  });

  test('a short swipe does nothing', async () => {
    await renderToday(FULL_BODY_SEED);

    await fireSwipe('swipe-push_up', 'right', 40);
    await tickCheckbox('Complete Plank');

    expect(screen.getByRole('checkbox', {name: PUSH_UP_CHECKBOX})).not.toBeChecked();
  });

  // The native recogniser applies these thresholds; the browser journey performs the drag.
  test('a vertical drag fails the swipe before it can activate', async () => {
    await renderToday(createPushUpSeed());

    const {config} = getByGestureTestId('swipe-push_up');

    expect(config.failOffsetYEnd).toBeLessThan(config.activeOffsetXEnd);
  });

  test.each([
    ['complete', "That's today done"],
    ['skip', 'Skipped'],
  ])('offers the accessibility action %s', async (actionName, expectedText) => {
    await renderToday(createPushUpSeed());

    fireEvent(screen.getByRole('button', {name: /^Push-up/}), 'accessibilityAction', {
      nativeEvent: {actionName},
    });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('shows a failed storage write and leaves the task planned', async () => {
    const app = await renderToday(createPushUpSeed());
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    app.device.storage.setWritesFailing(true);

    await pressCheckbox(PUSH_UP_CHECKBOX);

    expect(await screen.findByText(/^Couldn't save that/)).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', {name: PUSH_UP_CHECKBOX})).not.toBeChecked();
  });

  test('asks for the weight of a lift that has no history', async () => {
    await renderToday(FULL_BODY_SEED);
    await pressCheckbox('Complete Deadlift');

    fireEvent.changeText(await screen.findByLabelText('Deadlift · 1 × 5'), '62,5');
    await pressButton('Log and finish');

    expect(await screen.findByText('1 × 5 · 62.5 kg')).toBeOnTheScreen();
  });

  test.each([5, 25])('completing one of %d tasks renders only that row', async taskCount => {
    const rowText = jest.spyOn(rowTextModule, 'TaskRowText');
    await renderToday(
      createWorkoutSeed([{}, ...Array(taskCount - 1).fill({exerciseId: 'glute_bridge'})]),
    );
    rowText.mockClear();

    await tickCheckbox(PUSH_UP_CHECKBOX);

    expect(new Set(rowText.mock.calls.map(([{entry}]) => entry.task.exerciseId))).toEqual(
      new Set(['push_up']),
    );
  });
});

describe('changing a task', () => {
  test('adds a recent exercise in two taps', async () => {
    await renderToday(createWorkoutSeed([], [{daysAgo: 2}]));

    await pressButton('Add Task');
    await pressButton('Push-up');

    expect(await screen.findByRole('checkbox', {name: PUSH_UP_CHECKBOX})).toBeOnTheScreen();
  });

  test('edits the target', async () => {
    await renderToday(createPushUpSeed());
    await openTaskMenu('Push-up');
    await pressButton('Edit target');

    fireEvent.changeText(await screen.findByLabelText('Reps'), '15');
    await pressButton('Save target');

    expect(await screen.findByText('3 × 15')).toBeOnTheScreen();
  });

  test('removes a scheduled task for the day', async () => {
    await renderToday(createWorkoutSeed([{}]));
    await openTaskMenu('Push-up');

    await pressButton('Remove task');

    expect(await screen.findByText('No tasks today')).toBeOnTheScreen();
  });

  test.each([
    ['Just this time', /^Push-up/],
    ['From now on', /^Knee push-up/],
  ])('a swap "%s" decides the exercise of the next workout', async (scope, expectedName) => {
    await renderToday(TUESDAY_AND_SATURDAY_SEED);
    await selectDay(/^Tuesday/);
    await openTaskMenu('Push-up');
    await pressButton('Swap exercise');
    fireEvent.changeText(await screen.findByLabelText('Search exercises'), 'knee push-up');
    await pressButton(/^Knee push-up/);

    await pressButton(scope);
    await screen.findByRole('checkbox', {name: 'Complete Knee push-up'});
    await selectDay(/^Saturday/);

    expect(await screen.findByRole('button', {name: expectedName})).toBeOnTheScreen();
  });
});

describe('other days', () => {
  test('names the next workout on a rest day', async () => {
    await renderToday(TUESDAY_AND_SATURDAY_SEED);

    expect(await screen.findByText(/^Next up: Full body, on Saturday\./)).toBeOnTheScreen();
  });

  test('adds the mobility routine on a rest day', async () => {
    await renderToday(TUESDAY_AND_SATURDAY_SEED);

    await pressButton('Add 5 minutes of mobility');

    expect(await screen.findByText('About 5 min left')).toBeOnTheScreen();
  });

  test('logs a past day late', async () => {
    await renderToday(TUESDAY_AND_SATURDAY_SEED);
    await selectDay(/^Tuesday/);

    await pressCheckbox(PUSH_UP_CHECKBOX);

    expect(await screen.findByRole('tab', {name: 'Tuesday 5 January, trained'})).toBeOnTheScreen();
  });

  test('previews a future day without a checkbox', async () => {
    await renderToday(TUESDAY_AND_SATURDAY_SEED);

    await selectDay(/^Saturday/);

    expect(await screen.findByText('3 × 10')).toBeOnTheScreen();
    expect(screen.queryByRole('checkbox')).toBeNull();
  });

  test.each([
    ['Previous week', '31 Dec 2026'],
    ['Next week', '14 Jan 2027'],
  ])('reaches the %s with one tap from today', async (label, expectedDate) => {
    await renderToday(createPushUpSeed());

    await pressButton(label);

    expect(await screen.findByText(expectedDate)).toBeOnTheScreen();
  });

  test.each([
    ['right', '31 Dec 2026'],
    ['left', '14 Jan 2027'],
  ])('a swipe to the %s on the week shows %s', async (direction, expectedDate) => {
    await renderToday(createPushUpSeed());

    await fireSwipe('swipe-week', direction);

    expect(await screen.findByText(expectedDate)).toBeOnTheScreen();
  });

  test('returns to today from another week', async () => {
    await renderToday(createPushUpSeed());
    await pressButton('Previous week');

    await pressButton('Back to today');

    expect(await screen.findByText('Thursday 7 January')).toBeOnTheScreen();
  });

  test('moves to the new date at midnight', async () => {
    const app = await renderToday(createPushUpSeed());

    await app.advanceDay();

    expect(await screen.findByText('Friday 8 January')).toBeOnTheScreen();
  });

  test('keeps a workout that was begun before midnight on Today', async () => {
    const app = await renderToday(FULL_BODY_SEED);
    const getNow = jest
      .spyOn(app.device.clock, 'getNow')
      .mockReturnValue(new Date(2027, 0, 7, 23, 53).getTime());
    await tickCheckbox(PUSH_UP_CHECKBOX);

    getNow.mockReturnValue(new Date(2027, 0, 8, 0, 4).getTime());
    await app.advanceDay();

    expect(await screen.findByText('Started before midnight')).toBeOnTheScreen();
  });
});

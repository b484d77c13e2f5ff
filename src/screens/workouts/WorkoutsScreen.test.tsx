import {fireEvent, screen} from '@testing-library/react-native';
import {pressButton, pressCheckbox, pressTab} from '../../../test/support/interactions';
import {renderOfflineApp} from '../../../test/support/renderApp';
import {openTaskMenu, tickCheckbox} from '../../../test/support/trainingActions';
import {
  createThursdayDevice,
  openSegment,
  openToday,
  submitSheet,
} from '../../../test/support/workoutActions';
import {createUpperBodySeed} from '../../../test/support/workoutSeeds';

const BEGINNER = {profile: {experience: 'beginner', equipment: [], sessionMinutes: 30}};

async function openMyWorkouts(weekdays: number[] = []) {
  const app = await renderOfflineApp(createUpperBodySeed(weekdays, [{}]), createThursdayDevice());
  await openSegment(app, 'mine');
  return app;
}

test('selects the segment that a swipe reaches', async () => {
  await openMyWorkouts();

  fireEvent(await screen.findByTestId('pager'), 'pageChange', 2);

  expect(await screen.findByRole('tab', {name: 'Programs', selected: true})).toBeOnTheScreen();
  expect(screen.getByText('Generate a program')).toBeOnTheScreen();
});

describe('My Workouts', () => {
  test('duplicates a workout without its schedule', async () => {
    await openMyWorkouts([1]);
    await pressButton('More options for Upper body');

    await pressButton('Duplicate');

    const copy = await screen.findByRole('button', {name: 'Upper body (copy)'});
    expect(copy).toHaveTextContent(/Not scheduled/);
  });

  test('keeps the logged tasks and the name of a deleted workout', async () => {
    const app = await openMyWorkouts();
    await pressButton('Do Upper body today');
    await tickCheckbox('Complete Push-up');
    await openSegment(app, 'mine');
    await pressButton('More options for Upper body');
    await pressButton('Delete');

    await pressButton('Delete workout');

    await screen.findByText('No workouts yet');
    await openToday(app);
    expect(await screen.findByRole('checkbox', {name: 'Complete Push-up'})).toBeChecked();
    expect(screen.getByText('Upper body')).toBeOnTheScreen();
  });

  test('Do today brings back a task that was removed today', async () => {
    const app = await openMyWorkouts([4]);
    await openToday(app);
    await openTaskMenu('Push-up');
    await pressButton('Remove task');
    await screen.findByText('Push-up removed');
    await openSegment(app, 'mine');

    await pressButton('Do Upper body today');

    expect(await screen.findByRole('checkbox', {name: 'Complete Push-up'})).not.toBeChecked();
  });

  test('leads to the editor of a custom exercise', async () => {
    const app = await openMyWorkouts();
    await pressButton(/^My exercises/);

    await pressButton('New exercise');

    await screen.findByLabelText('Name');
    expect(app.getRouteName()).toBe('CustomExerciseEditor');
  });
});

describe('the schedule dialog', () => {
  async function selectSaturday() {
    await pressButton('Schedule Upper body');
    await pressTab('On dates');
    await tickCheckbox('Saturday 9 January');
  }

  test('puts the workout on a chosen date', async () => {
    const app = await openMyWorkouts();
    await selectSaturday();

    await submitSheet('Save schedule');

    await openToday(app);
    await pressTab(/Saturday/);
    expect(await screen.findByText('1 task planned')).toBeOnTheScreen();
  });

  test('refuses a past date and keeps the selection', async () => {
    await openMyWorkouts();
    await selectSaturday();

    await pressCheckbox('Wednesday 6 January');

    expect(await screen.findByText(/^That day has passed/)).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', {name: 'Wednesday 6 January'})).not.toBeChecked();
    expect(screen.getByRole('checkbox', {name: 'Saturday 9 January'})).toBeChecked();
  });
});

describe('the library', () => {
  test('gives a beginner a fitting routine in three taps from an empty Today', async () => {
    const app = await renderOfflineApp(BEGINNER);

    await pressButton('Browse Library');
    const bestFit = await screen.findByRole('button', {name: 'Best fit'});
    expect(bestFit).toHaveTextContent(/Beginner\sBodyweight/);
    fireEvent.press(bestFit);
    await pressButton('Do today');

    expect(await screen.findAllByRole('checkbox', {name: /^Complete/})).not.toHaveLength(0);
    expect(app.getRouteName()).toBe('Today');
  });

  test('filters by equipment', async () => {
    await openSegment(await renderOfflineApp(BEGINNER), 'library');
    await screen.findAllByText(/Needs /);
    await pressButton('Equipment: Any');

    fireEvent.press(await screen.findByRole('radio', {name: 'My equipment'}));

    await screen.findByRole('button', {name: 'Equipment: My equipment'});
    expect(screen.queryAllByText(/Needs /)).toHaveLength(0);
  });

  test('saves a copy to My Workouts', async () => {
    const app = await renderOfflineApp();
    await app.navigate('RoutineDetail', {routineId: 'rest_day_mobility'});

    await pressButton('Save a copy');

    await screen.findByRole('button', {name: 'Edit my copy'});
    await openSegment(app, 'mine');
    expect(await screen.findAllByRole('button', {name: /^Do .* today$/})).toHaveLength(1);
  });
});

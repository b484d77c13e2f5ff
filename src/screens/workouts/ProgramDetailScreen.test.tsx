import {screen} from '@testing-library/react-native';
import {pressButton, pressCheckbox} from '../../../test/support/interactions';
import {renderOfflineApp} from '../../../test/support/renderApp';
import {tickCheckbox} from '../../../test/support/trainingActions';
import {storeQueryData} from '../../../test/support/queryCache';
import {
  createThursdayDevice,
  openSegment,
  openToday,
  submitSheet,
} from '../../../test/support/workoutActions';
import {createEnrolledSeed} from '../../../test/support/workoutSeeds';
import {catalogKeys} from '../../hooks/catalog/catalogKeys';

async function openProgram(programId: string, seed = {}) {
  const app = await renderOfflineApp(seed, createThursdayDevice());
  await app.navigate('ProgramDetail', {programId});
  return app;
}

function createBlock(weekCount: number, names: string[]) {
  const tasks = [{exerciseId: 'push_up', sets: 3, reps: 10}];
  return {weekCount, sessions: names.map(name => ({name, tasks}))};
}

async function completeSession(name: string) {
  await screen.findByText(name);
  await tickCheckbox('Complete Push-up');
}

test('follows a whole program through a missed day and a pause to its badge', async () => {
  const programId = 'hiit_starter';
  const app = await renderOfflineApp({profile: {availableDays: [2, 4, 6]}}, createThursdayDevice());
  // Two weeks of one-task sessions replace the catalog's plan, to keep the test short.
  await storeQueryData(app.device, app.account.uid, catalogKeys.programPlan(programId), {
    blocks: [createBlock(1, ['A1', 'A2', 'A3']), createBlock(1, ['B1', 'B2', 'B3'])],
  });
  await app.restart();
  await app.waitForTabs();
  await app.navigate('ProgramDetail', {programId});
  await pressButton('Enroll');
  await submitSheet('Start program');
  await openToday(app);
  await completeSession('A1');

  // Saturday's session is missed, and moves to Tuesday.
  await app.advanceDay(2);
  await screen.findByText('A2');
  await app.advanceDay(3);
  await completeSession('A2');

  // The pause covers Thursday and Saturday.
  await app.navigate('ProgramDetail', {programId});
  await pressButton('Pause program');
  await screen.findByText('Paused');
  await openToday(app);
  await app.advanceDay(2);
  await screen.findByText('No tasks today');
  await app.advanceDay(5);
  await app.navigate('ProgramDetail', {programId});
  await pressButton('Resume program');
  await screen.findByText('Week 1 of 2 · next today');
  await openToday(app);

  await completeSession('A3');
  for (const [dayCount, name] of [
    [2, 'B1'],
    [2, 'B2'],
    [3, 'B3'],
  ] as const) {
    await app.advanceDay(dayCount);
    await completeSession(name);
  }

  expect(await screen.findByText(/Program finisher/)).toBeOnTheScreen();
  await openSegment(app, 'programs');
  expect(await screen.findByRole('button', {name: 'HIIT Starter'})).toHaveTextContent(/Completed/);
});

test('warns that enrolling leaves the current program', async () => {
  await openProgram('first_5k', createEnrolledSeed('strength_base'));

  await pressButton('Enroll');

  expect(await screen.findByText(/leaves Strength Base/)).toBeOnTheScreen();
});

test('refuses more training days than the program has sessions', async () => {
  await openProgram('first_5k');
  await pressButton('Enroll');

  await pressCheckbox('Sunday');

  expect(await screen.findByText('Pick no more than 3 days')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Start program'})).toBeDisabled();
});

test('takes the session off Today after leaving', async () => {
  await openProgram('strength_base', createEnrolledSeed('strength_base'));
  await pressButton('Leave program');

  await pressButton('Leave');

  expect(await screen.findByText('No tasks today')).toBeOnTheScreen();
});

describe('a PRO program', () => {
  test('shows a free user the lock and no plan', async () => {
    await openProgram('kettlebell_hiit');

    expect(await screen.findByText('The full plan')).toBeOnTheScreen();
    expect(screen.queryByText('Day 1')).toBeNull();
    expect(screen.queryByRole('button', {name: 'Enroll'})).toBeNull();
  });

  test('offers a PRO user its plan and Enroll', async () => {
    await openProgram('kettlebell_hiit', {isPro: true});

    expect(await screen.findByText('Day 1')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Enroll'})).toBeEnabled();
  });

  test('stays readable for an enrolled user whose PRO has ended', async () => {
    await openProgram('kettlebell_hiit', createEnrolledSeed('kettlebell_hiit'));

    expect(await screen.findByText('Day 1')).toBeOnTheScreen();
    expect(screen.queryByText('The full plan')).toBeNull();
  });
});

import {screen, waitFor} from '@testing-library/react-native';
import {controlAppState} from '../../../test/support/appState';
import {pressButton, pressCheckbox} from '../../../test/support/interactions';
import {renderOfflineApp} from '../../../test/support/renderApp';
import {TestDevice} from '../../../test/support/TestDevice';
import {rateEffort, tickCheckbox} from '../../../test/support/trainingActions';
import {createSquatSeed, createWorkoutSeed, SQUAT} from '../../../test/support/trainingSeeds';

const SUPERSET_SEED = createWorkoutSeed([
  {exerciseId: 'push_up', sets: 2, supersetId: 'pair'},
  {exerciseId: 'glute_bridge', sets: 2, supersetId: 'pair'},
]);

async function startWorkout(seed, device) {
  const app = await renderOfflineApp(seed, device);
  await pressButton('Start Full body');
  return app;
}

function waitForTask(name) {
  return screen.findByRole('heading', {name});
}

async function logSquatSets() {
  await tickCheckbox('Set 1 done');
  await tickCheckbox('Set 2 done');
  await pressCheckbox('Set 3 done');
  await screen.findByText('Workout summary');
}

test('alternates a superset and finishes with one tap per planned set', async () => {
  await startWorkout(SUPERSET_SEED);

  for (const [name, setNumber] of [
    ['Push-up', 1],
    ['Glute bridge', 1],
    ['Push-up', 2],
    ['Glute bridge', 2],
  ]) {
    await waitForTask(name);
    await pressCheckbox(`Set ${setNumber} done`);
  }

  expect(await screen.findByText('2 of 2 tasks done')).toBeOnTheScreen();
});

test('resumes a superset with the task that is behind', async () => {
  const app = await startWorkout(SUPERSET_SEED);
  await pressCheckbox('Set 1 done');
  await waitForTask('Glute bridge');

  await app.restart();
  await pressButton('Resume Full body');

  expect(await waitForTask('Glute bridge')).toBeOnTheScreen();
});

test('runs work and rest intervals by itself after one tap', async () => {
  const device = new TestDevice();
  let now = Date.now();
  jest.spyOn(device.clock, 'getNow').mockImplementation(() => now);
  const setAppState = controlAppState();
  async function passPhase(label, seconds) {
    await screen.findByLabelText(label);
    now += seconds * 1000;
    await setAppState('active');
  }
  await startWorkout(
    createWorkoutSeed([
      {exerciseId: 'plank', sets: 2, reps: undefined, seconds: 40, restSeconds: 20},
    ]),
    device,
  );

  await pressButton('Start timer');
  await screen.findByText('Go');
  await passPhase('0:40 left', 40);
  await passPhase('Rest, 0:20 left', 20);
  await screen.findByText('Go');
  await passPhase('0:40 left', 40);

  expect(await screen.findByText('Workout summary')).toBeOnTheScreen();
});

describe('summary', () => {
  const hardSquats = [2, 4, 6].map(daysAgo => ({...SQUAT, daysAgo, effort: 4}));

  test('shows the volume and a new badge', async () => {
    await startWorkout(createSquatSeed());

    await logSquatSets();

    expect(await screen.findByText('900 kg')).toBeOnTheScreen();
    expect(await screen.findByText('First tick')).toBeOnTheScreen();
  });

  test('explains the next target as soon as the effort is rated', async () => {
    await startWorkout(createSquatSeed([{...SQUAT, daysAgo: 2, effort: 2}]));
    await logSquatSets();

    await rateEffort(2);

    expect(
      await screen.findByText(/62\.5 kg\s+Up 2\.5 kg: your last two sessions felt easy/),
    ).toBeOnTheScreen();
  });

  test.each(['Apply', 'Dismiss'])(
    '%s closes the suggestion for a stalled lift',
    async buttonName => {
      await startWorkout(createSquatSeed(hardSquats));
      await logSquatSets();
      await rateEffort(4);
      await screen.findByText(/Step back to 3 × 5 · 52\.5 kg/);

      await pressButton(buttonName);

      await waitFor(() => expect(screen.queryAllByText(/Step back to/).length).toBe(0));
    },
  );
});

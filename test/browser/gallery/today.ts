import {addDays} from '../../../src/domain/dates';
import {createWorkout, createWorkoutTask, TEST_DATE} from '../../support/records';
import {createPushUpSeed, FULL_BODY_SEED} from '../../support/trainingSeeds';
import type {PreviewApp} from '../support/PreviewApp';
import type {Scene} from '../support/scene';

const UPCOMING_WORKOUT_SEED = {
  records: {
    workouts: [
      createWorkout({
        schedule: {weekdays: [], dates: [addDays(TEST_DATE, 2)], startDate: TEST_DATE},
      }),
    ],
    workoutTasks: [
      createWorkoutTask(),
      createWorkoutTask({exerciseId: 'glute_bridge', position: 1}),
    ],
  },
};

function completeTask({page}: PreviewApp, name: string) {
  return page.getByRole('checkbox', {name: `Complete ${name}`}).click();
}

async function chooseTaskAction({page}: PreviewApp, action?: string) {
  await page.getByRole('button', {name: /^Back squat/}).click({delay: 900});
  const button = page.getByRole('button', {name: action ?? 'Remove task'});
  await (action ? button.click() : button.waitFor());
}

export const scenes: Scene[] = [
  {name: 'empty', user: {}, prepare: app => app.page.getByText('No tasks today').waitFor()},
  {
    name: 'in-progress',
    user: FULL_BODY_SEED,
    async prepare(app) {
      await app.setOnline(false);
      await completeTask(app, 'Warm-up jog');
      await completeTask(app, 'Back squat');
      await app.page.getByText('3 to go').waitFor();
      await app.page.getByRole('button', {name: 'Undo'}).waitFor({state: 'hidden'});
    },
  },
  {
    name: 'all-done',
    user: createPushUpSeed(),
    async prepare(app) {
      await completeTask(app, 'Push-up');
      await app.page.getByText(/New badge/).waitFor();
    },
  },
  {
    name: 'rest-day',
    user: UPCOMING_WORKOUT_SEED,
    prepare: app => app.page.getByText('Rest day').waitFor(),
  },
  {
    name: 'future-day',
    user: UPCOMING_WORKOUT_SEED,
    async prepare({page}) {
      await page.getByRole('tab', {name: /Saturday/}).click();
      await page.getByText('2 tasks planned').waitFor();
    },
  },
  {
    name: 'add-task',
    user: FULL_BODY_SEED,
    async prepare({page}) {
      await page.getByRole('button', {name: 'Add a task'}).click();
      await page.getByText('Recent').waitFor();
    },
  },
  {
    name: 'weight-prompt',
    user: FULL_BODY_SEED,
    async prepare(app) {
      await completeTask(app, 'Deadlift');
      await app.page.getByText('What weight did you use?').waitFor();
    },
  },
  {name: 'task-menu', user: FULL_BODY_SEED, prepare: app => chooseTaskAction(app)},
  {
    name: 'edit-target-error',
    user: FULL_BODY_SEED,
    async prepare(app) {
      await chooseTaskAction(app, 'Edit target');
      await app.page.getByLabel('Reps').fill('5000');
      await app.page.getByRole('button', {name: 'Save target'}).click();
      await app.page.getByText('Enter 1,000 or less').waitFor();
    },
  },
  {
    name: 'swap',
    user: FULL_BODY_SEED,
    async prepare(app) {
      await chooseTaskAction(app, 'Swap exercise');
      await app.page.getByText('Fits your equipment').waitFor();
    },
  },
].map(scene => ({...scene, today: TEST_DATE}));

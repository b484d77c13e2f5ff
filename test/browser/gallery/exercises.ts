import {createSledPush} from '../../support/customExercises';
import type {PreviewApp} from '../support/PreviewApp';
import type {Scene} from '../support/scene';

const EXERCISE_QUERY = /"collectionId":"exercises"/;
const SLED_PUSH_USER = {records: {customExercises: [createSledPush()]}};

async function openExercise(app: PreviewApp, exerciseId: string, expectedText: string) {
  await app.navigate('ExerciseGuide', {exerciseId});
  await app.page.getByText(expectedText).waitFor();
}

async function openPicker({page}: PreviewApp, query = '') {
  await page.getByRole('button', {name: 'Add a task'}).click();
  await page.getByLabel('Search exercises').fill(query);
}

export const scenes: Scene[] = [
  {name: 'detail', user: {}, prepare: app => openExercise(app, 'back_squat', 'How to do it')},
  {
    name: 'detail-muscles',
    user: {},
    prepare: app => openExercise(app, 'deadlift', 'How to do it'),
    afterResize: app => app.page.getByText('Your history and records').scrollIntoViewIfNeeded(),
  },
  {
    name: 'detail-custom',
    user: SLED_PUSH_USER,
    prepare: app => openExercise(app, 'sled_push', 'Add steps'),
  },
  {name: 'detail-removed', user: {}, prepare: app => openExercise(app, 'removed', 'was removed')},
  {
    name: 'editor',
    user: SLED_PUSH_USER,
    async prepare(app) {
      await app.navigate('CustomExerciseEditor', {exerciseId: 'sled_push'});
      await app.page.getByLabel('Name', {exact: true}).fill('Push-up');
      await app.page.getByRole('button', {name: 'Save'}).click();
      await app.page.getByText('There is already an exercise').waitFor();
    },
  },
  {
    name: 'picker-search',
    user: {},
    async prepare(app) {
      await openPicker(app, 'db press');
      await app.page.getByText('Dumbbell bench press').waitFor();
    },
  },
  {
    name: 'picker-no-match',
    user: {},
    async prepare(app) {
      await openPicker(app, 'Tyre flip');
      await app.page.getByText('No exercises match').waitFor();
    },
  },
  {
    name: 'picker-create',
    user: {},
    async prepare(app) {
      await openPicker(app, 'Tyre flip');
      await app.page.getByText('Create “Tyre flip”').click();
      await app.page.getByText('Save and use it').waitFor();
    },
  },
  {
    name: 'picker-loading',
    user: {},
    beforeSignIn: app => app.holdRequests(EXERCISE_QUERY),
    prepare: openPicker,
  },
  {
    name: 'picker-error',
    user: {},
    beforeSignIn: app => app.failRequests(EXERCISE_QUERY),
    async prepare(app) {
      await openPicker(app);
      await app.page.getByRole('dialog').getByText('Try again', {exact: true}).waitFor();
    },
  },
  {
    name: 'picker-offline',
    user: {},
    beforeSignIn: app => app.holdRequests(EXERCISE_QUERY),
    async prepare(app) {
      await app.setOnline(false);
      await openPicker(app);
      await app.page.getByRole('dialog').getByText('Connect once').waitFor();
    },
  },
];

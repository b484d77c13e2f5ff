import {createSquatSeed, FULL_BODY_SEED, SQUAT} from '../../support/trainingSeeds';
import type {PreviewApp} from '../support/PreviewApp';
import type {Scene} from '../support/scene';

async function logSets({page}: PreviewApp, setNumbers: number[]) {
  for (const setNumber of setNumbers) {
    await page.getByRole('checkbox', {name: `Set ${setNumber} done`}).click();
  }
}

export const scenes: Scene[] = [
  {
    name: 'task-detail',
    user: FULL_BODY_SEED,
    async prepare(app) {
      await app.page.getByRole('button', {name: /^Back squat/}).click();
      await logSets(app, [1, 2]);
      await app.page.getByRole('button', {name: 'Skip rest'}).waitFor();
    },
  },
  {
    name: 'set-error',
    user: FULL_BODY_SEED,
    async prepare(app) {
      await app.page.getByRole('button', {name: /^Back squat/}).click();
      await app.page.getByRole('button', {name: 'Add warm-up sets'}).click();
      await app.page.getByLabel('Warm-up set 1 reps').fill('5000');
      await app.page.getByRole('checkbox', {name: 'Warm-up set 1 done'}).click();
      await app.page.getByText('Enter 1,000 or less').waitFor();
    },
  },
  {
    name: 'guided-countdown',
    user: FULL_BODY_SEED,
    async prepare({page}) {
      await page.getByRole('button', {name: 'Start Full body'}).click();
      await page.getByRole('button', {name: 'Start timer'}).click();
      await page.getByText('4:58').waitFor();
    },
  },
  {
    name: 'summary',
    user: createSquatSeed([2, 4].map(daysAgo => ({...SQUAT, daysAgo, effort: 3}))),
    async prepare(app) {
      await app.page.getByRole('button', {name: 'Start Full body'}).click();
      await logSets(app, [1, 2, 3]);
      await app.page.getByText('New records').waitFor();
    },
  },
  {
    name: 'summary-suggestion',
    user: createSquatSeed([2, 4, 6].map(daysAgo => ({...SQUAT, daysAgo, effort: 4}))),
    async prepare({page}) {
      await page.getByRole('checkbox', {name: 'Complete Back squat'}).click();
      await page.getByRole('radio', {name: /Effort 4/}).click();
      await page.getByRole('button', {name: 'Summary Full body'}).click();
      await page.getByRole('button', {name: 'Apply'}).waitFor();
    },
  },
  {
    name: 'removed-task',
    user: {},
    async prepare(app) {
      await app.navigate('TaskDetail', {date: app.today, taskId: 'removed'});
      await app.page.getByText('This task is no longer on your list').waitFor();
    },
  },
];

import {addDays} from '../../../src/domain/dates';
import {TEST_DATE} from '../../support/records';
import {FULL_BODY_SEED} from '../../support/trainingSeeds';
import type {PreviewApp} from '../support/PreviewApp';
import type {Scene} from '../support/scene';

/** Today keeps recent weeks in memory. An older one is read when it is opened. */
const UNLOADED_WEEK_COUNT = 9;

function waitForLoading({page}: PreviewApp) {
  return page.getByRole('progressbar', {name: 'Loading'}).first().waitFor();
}

/** Returns the loading and error scenes of a screen that `openScreen` makes read stored weeks. */
function createReadScenes(name: string, openScreen: Scene['prepare']): Scene[] {
  return [
    {
      name: `${name}-loading`,
      async prepare(app) {
        await app.interceptWeekReads('hold');
        await openScreen(app);
        await waitForLoading(app);
      },
    },
    {
      name: `${name}-error`,
      async prepare(app) {
        await app.interceptWeekReads('fail');
        await openScreen(app);
        await app.page.getByRole('button', {name: 'Try again'}).first().waitFor();
      },
    },
  ];
}

function createOfflineScene(name: string, openScreen: Scene['prepare']): Scene {
  return {
    name: `${name}-offline`,
    async prepare(app) {
      await app.setOnline(false);
      await openScreen(app);
    },
  };
}

async function openOldDay({page}: PreviewApp) {
  for (let index = 0; index < UNLOADED_WEEK_COUNT; index++) {
    await page.getByRole('button', {name: 'Previous week'}).click();
  }
}

async function openOldMonth(app: PreviewApp) {
  await app.navigate('History');
  await app.page.getByRole('button', {name: 'Previous year'}).click();
}

function openOldTask(app: PreviewApp) {
  const date = addDays(TEST_DATE, -7 * UNLOADED_WEEK_COUNT);
  return app.navigate('TaskDetail', {date, taskId: 'task'});
}

function openProgress(app: PreviewApp) {
  return app.navigate('Tabs', {screen: 'Progress'});
}

export const scenes: Scene[] = [
  ...createReadScenes('today', openOldDay),
  ...createReadScenes('history', openOldMonth),
  ...createReadScenes('task-detail', openOldTask),
  ...createReadScenes('progress', openProgress),
  createOfflineScene('today', ({page}) => page.getByText('Back squat').waitFor()),
  createOfflineScene('task-detail', ({page}) => page.getByText('Back squat').click()),
  createOfflineScene('history', app => app.navigate('History')),
  createOfflineScene('progress', openProgress),
  createOfflineScene('import', app => app.navigate('ImportExport')),
].map(scene => ({...scene, user: FULL_BODY_SEED, today: TEST_DATE}));

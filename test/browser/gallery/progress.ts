import {seedUser, type UserSeed} from '../../../dev/seed/seedUser';
import {createMemoryStorage} from '../../../dev/standIns/storage';
import {createHealthRepository} from '../../../src/db/health/healthRepository';
import {createHealthHistory} from '../../support/healthData';
import type {PreviewApp} from '../support/PreviewApp';
import type {Scene} from '../support/scene';

/** Signs in a connected user who has 200 days of health entries, and opens Progress. */
async function openProgressWithHistory(app: PreviewApp, seed: UserSeed = {}): Promise<void> {
  const account = await seedUser({historyWeekCount: 30, isPro: true, ...seed}, {today: app.today});
  const storage = createMemoryStorage();
  const repository = createHealthRepository(account.uid, storage);
  await repository.writeManualChanges(createHealthHistory(app.today, 200));
  await repository.writeConnection({failedKinds: []});
  await app.page.evaluate(
    entries =>
      Promise.all(
        entries.map(([key, value]) => window.tickset.services.storage.setItem(key, value)),
      ),
    [...storage.entries],
  );
  await app.signIn(account);
  await openProgress(app);
  await app.page.getByRole('img', {name: /^Weight chart/}).waitFor();
}

async function openProgress(app: PreviewApp): Promise<void> {
  await app.page.getByRole('tab', {name: 'Progress'}).click();
  await app.page.getByRole('heading', {name: 'Strength', exact: true}).waitFor();
}

function scrollToHeading(name: string): (app: PreviewApp) => Promise<void> {
  return app =>
    app.page
      .getByRole('heading', {name, exact: true})
      .evaluate(heading => heading.scrollIntoView({block: 'start'}));
}

async function connectWith(
  app: PreviewApp,
  permission: 'grant' | 'partial' | 'deny',
): Promise<void> {
  await app.page.evaluate(
    value => window.tickset.services.healthStore.setPermission(value),
    permission,
  );
  await app.pressButton(/^Connect$/);
  await app.page.getByRole('button', {name: 'Open health settings'}).first().waitFor();
}

export const scenes: Scene[] = [
  {name: 'overview', prepare: openProgressWithHistory},
  {
    name: 'year-touch',
    async prepare(app) {
      await openProgressWithHistory(app, {profile: {unit: 'imperial'}});
      await app.page.getByRole('tab', {name: '1 year'}).click();
      await app.page
        .getByRole('img', {name: / chart\. From/})
        .first()
        .click({position: {x: 260, y: 50}});
    },
  },
  {
    name: 'completion',
    prepare: openProgressWithHistory,
    afterResize: scrollToHeading('Weekly completion'),
  },
  {name: 'recovery', prepare: openProgressWithHistory, afterResize: scrollToHeading('Sleep trend')},
  {
    name: 'recovery-year',
    async prepare(app) {
      await openProgressWithHistory(app);
      await app.page.getByRole('tab', {name: '1 year'}).click();
    },
    afterResize: scrollToHeading('Recovery trend'),
  },
  {name: 'badges', prepare: openProgressWithHistory, afterResize: scrollToHeading('BMI trend')},
  {
    name: 'exercise-sheet',
    async prepare(app) {
      await openProgressWithHistory(app);
      await app.pressButton(/^Change exercise/);
    },
  },
  {name: 'empty', user: {}, prepare: openProgress},
  {name: 'locked', user: {}, prepare: openProgress, afterResize: scrollToHeading('Sleep trend')},
  {
    name: 'denied',
    user: {},
    async prepare(app) {
      await openProgress(app);
      await connectWith(app, 'deny');
    },
  },
  {
    name: 'one-point',
    user: {},
    async prepare(app) {
      await openProgress(app);
      await app.pressButton(/^Connect$/);
      await app.page.getByText('kg · BMI 24.7').waitFor();
    },
  },
  {
    name: 'check-in-error',
    user: {},
    async prepare(app) {
      await openProgress(app);
      await app.pressButton(/^No recovery score/);
      await app.page.getByLabel('Hours of sleep').fill('30');
      await app.pressButton('Save');
      await app.page.getByText('Enter a number from 0 to 20 h').waitFor();
    },
  },
  {
    name: 'entries',
    async prepare(app) {
      await openProgressWithHistory(app);
      await app.navigate('HealthEntries');
      await app.page.getByRole('tab', {name: 'Check-ins'}).waitFor();
    },
  },
  {
    name: 'entries-empty',
    user: {},
    async prepare(app) {
      await app.navigate('HealthEntries');
      await app.page.getByText('No weigh-ins yet').waitFor();
    },
  },
  {
    name: 'height-sheet',
    user: {profile: {unit: 'imperial'}},
    async prepare(app) {
      await app.navigate('HealthEntries');
      await app.page.getByRole('tab', {name: 'Height'}).click();
      await app.pressButton('Add height');
      await app.page.getByLabel('Feet').fill('5');
    },
  },
  {
    name: 'connection',
    user: {},
    async prepare(app) {
      await app.navigate('HealthConnection');
      await connectWith(app, 'partial');
    },
  },
  {
    name: 'onboarding-prompt',
    user: {profile: null},
    async prepare(app) {
      await app.page.getByLabel('Birth year').waitFor();
      await app.page.evaluate(() =>
        window.tickset.navigationRef.dispatch({type: 'NAVIGATE', payload: {name: 'SetupHealth'}}),
      );
      await app.page.getByRole('button', {name: 'Not now'}).waitFor();
    },
  },
];

import {generateExport} from '../../../bench/history/generateExport';
import {readImportFixture} from '../../support/importFixtures';
import type {PreviewApp} from '../support/PreviewApp';
import type {Scene} from '../support/scene';

const EXERCISE_NAMES = [
  'Bench Press (Barbell)',
  'Squat (Barbell)',
  'Lat Pulldown (Cable)',
  'Deadlift (Barbell)',
  'Lateral Raise (Dumbbell)',
  'Incline Bench Press (Dumbbell)',
  'Hammer Curl (Dumbbell)',
  'Zercher Squat (Barbell)',
  'Single Arm Half Kneeling Landmine Press (Barbell)',
];

function createExport(format: 'strong' | 'hevy', setCount = 1240): string {
  return generateExport({format, setCount, exerciseNames: EXERCISE_NAMES, seed: 3});
}

async function pickFile(app: PreviewApp, text: string, buttonName?: string): Promise<void> {
  await app.navigate('ImportExport');
  await app.pickFile(text, buttonName);
}

async function openPreview(app: PreviewApp): Promise<void> {
  await pickFile(
    app,
    `${createExport('hevy')}\n"Legs","31 Feb 1990, 18:30","","","Plank",,"",0,"normal",,,,45,\n"Legs"`,
  );
  await app.page.getByText('From Hevy').waitFor();
}

async function startImport(app: PreviewApp): Promise<void> {
  await app.page.getByRole('button', {name: /^Import \d+ workouts/}).click();
}

/** Lets the first weeks be stored, then fails or stalls the writes of the others. */
async function blockLaterWrites(app: PreviewApp, outcome: 'fail' | 'stall'): Promise<void> {
  await app.page.evaluate(isFailing => {
    const {storage} = window.tickset.services;
    const setItem = storage.setItem.bind(storage);
    storage.setItem = (key, value) => {
      if (!key.includes('1990-01-01')) {
        return setItem(key, value);
      }
      return isFailing ? Promise.reject(new Error('Disk full')) : new Promise(() => {});
    };
  }, outcome === 'fail');
}

export const scenes: Scene[] = [
  {
    name: 'overview',
    user: {},
    async prepare(app) {
      await app.navigate('ImportExport');
      await app.page.getByRole('button', {name: 'Choose a CSV file'}).waitFor();
    },
  },
  {
    name: 'help',
    user: {},
    async prepare(app) {
      await app.navigate('ImportExport');
      await app.page.getByRole('button', {name: 'How do I get the file?'}).click();
      await app.page.getByText('Export from your old app').waitFor();
    },
  },
  {
    name: 'units',
    user: {},
    async prepare(app) {
      await pickFile(app, createExport('strong'));
      await app.page.getByRole('radio', {name: /Kilograms/}).click();
    },
  },
  {name: 'preview', user: {}, prepare: openPreview},
  {
    name: 'matches',
    user: {},
    prepare: openPreview,
    afterResize: app =>
      app.page.getByRole('button', {name: 'Show 1 more'}).scrollIntoViewIfNeeded(),
  },
  {
    name: 'progress',
    user: {},
    async prepare(app) {
      await openPreview(app);
      await blockLaterWrites(app, 'stall');
      await startImport(app);
      await app.page.getByText(/^\d+%$/).waitFor();
    },
  },
  {
    name: 'done',
    user: {},
    async prepare(app) {
      await openPreview(app);
      await startImport(app);
      await app.page.getByText('Your history is here').waitFor();
    },
  },
  {
    name: 'interrupted',
    user: {},
    async prepare(app) {
      await pickFile(app, readImportFixture('hevy-french.csv'));
      await startImport(app);
      await app.page.getByText('Your history is here').waitFor();
      await app.page.getByRole('button', {name: 'Done', exact: true}).click();
      await openPreview(app);
      await blockLaterWrites(app, 'fail');
      await startImport(app);
      await app.page.getByRole('button', {name: 'Go back'}).click();
      await app.page.getByText("An import didn't finish").waitFor();
    },
  },
  {
    name: 'bad-file',
    user: {},
    async prepare(app) {
      await pickFile(app, 'Name,Amount\nRent,900');
      await app.page.getByText("We can't use this file").waitFor();
    },
  },
  {
    name: 'restore',
    user: {},
    async prepare(app) {
      await pickFile(app, readImportFixture('backup-version-1.json'), 'Restore a backup');
      await app.page.getByText(/^Backup from/).waitFor();
    },
  },
];

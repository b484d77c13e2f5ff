import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {collection, getDocs} from 'firebase/firestore/lite';
import {getOwnerFirestore} from '../../../dev/seed/accounts';
import {
  createHevyCsv,
  createStrongCsv,
  readImportFixture,
} from '../../../test/support/importFixtures';
import {pressEnabledButton} from '../../../test/support/interactions';
import {renderOfflineApp, renderSignedInApp} from '../../../test/support/renderApp';
import {TestDevice} from '../../../test/support/TestDevice';
import {parseBackup} from '../../domain/import/backup';
// The route loads the screen on demand, which with a cold Jest cache outlasts a query's timeout.
import './ImportExportScreen';

const HEVY_FILE = {name: 'hevy.csv', text: readImportFixture('hevy-french.csv')};
const BACKUP_FILE = {name: 'backup.json', text: readImportFixture('backup-version-1.json')};

async function openScreen(seed = {}) {
  const app = await renderOfflineApp(seed, new TestDevice({today: '2027-01-07'}));
  await app.navigate('ImportExport');
  return app;
}

async function pickFile(app, file, buttonName: string | RegExp = 'Choose a CSV file') {
  app.device.fileAccess.setPickedFile(file);
  await pressEnabledButton(buttonName);
}

async function confirmImport() {
  await pressEnabledButton(/^Import \d+ workout/);
  await screen.findByText('Your history is here');
  await pressEnabledButton('Done');
}

async function shareFile(app, buttonName) {
  const {sharedFiles} = app.device.fileAccess;
  const fileCount = sharedFiles.length;
  await pressEnabledButton(buttonName);
  await waitFor(() => expect(sharedFiles).toHaveLength(fileCount + 1));
  return sharedFiles[fileCount];
}

/** Returns the user's records as the app's own backup reports them. */
async function readRecords(app) {
  return parseBackup((await shareFile(app, /Save a backup/)).text).records;
}

describe('import', () => {
  test('previews the source, figures, dates and matches', async () => {
    await pickFile(await openScreen(), HEVY_FILE);

    expect(await screen.findByText('From Hevy')).toBeOnTheScreen();
    expect(screen.getByLabelText('2 workouts')).toBeOnTheScreen();
    expect(screen.getByLabelText('8 sets')).toBeOnTheScreen();
    expect(screen.getByText('3 Feb 2026 – 14 Aug 2026')).toBeOnTheScreen();
    expect(screen.getByLabelText(/Squat \(Barbell\) is matched to Back squat/)).toBeOnTheScreen();
  });

  test('asks for the units of a file that states none, and applies the answer', async () => {
    const app = await openScreen();
    await pickFile(app, {name: 'strong.csv', text: createStrongCsv([{weight: '100'}])});

    fireEvent.press(await screen.findByRole('radio', {name: /Pounds and miles/}));
    await pressEnabledButton('Continue');
    await confirmImport();

    expect((await readRecords(app)).dailyTasks[0].setLogs[0].weightKg).toBeCloseTo(45.36);
  });

  test('lists a bad row and offers the rest', async () => {
    const text = HEVY_FILE.text.replace('50,6', '50,877777');

    await pickFile(await openScreen(), {...HEVY_FILE, text});

    expect(await screen.findByText('“877777” is too large.')).toBeOnTheScreen();
    expect(screen.getByText('Line 3')).toBeOnTheScreen();
    expect(screen.getByLabelText('7 sets')).toBeOnTheScreen();
  });

  test('stores a name under the exercise that the user picks for it', async () => {
    const app = await openScreen();
    await pickFile(app, {...HEVY_FILE, text: HEVY_FILE.text.replaceAll('Plank', 'Gainage')});

    await pressEnabledButton('Match Gainage to the library');
    fireEvent.changeText(await screen.findByLabelText(/^Search/), 'side plank');
    await pressEnabledButton(/Side plank/);
    await confirmImport();

    expect((await readRecords(app)).dailyTasks.map(({exerciseId}) => exerciseId)).toContain(
      'side_plank',
    );
  });

  test('shows progress while the file is read', async () => {
    const app = await openScreen();
    const pendingFile = {name: 'slow.csv', sizeBytes: 1, readText: () => new Promise(() => {})};
    jest.spyOn(app.device.fileAccess, 'pickFile').mockResolvedValue(pendingFile);

    await pressEnabledButton('Choose a CSV file');

    expect(await screen.findByRole('progressbar', {name: 'Reading your file'})).toBeOnTheScreen();
  });

  test('earns badges with imported history', async () => {
    const app = await openScreen();
    await pickFile(app, HEVY_FILE);

    await confirmImport();

    expect((await readRecords(app)).userBadges).toMatchObject([{id: 'first_task'}]);
  });

  test('has nothing to add from its own export', async () => {
    const app = await openScreen({historyWeekCount: 1});

    await pickFile(app, await shareFile(app, /Export history/));

    expect(await screen.findByText("You're up to date")).toBeOnTheScreen();
  });

  test('undoes an import after a restart', async () => {
    const app = await openScreen();
    await pickFile(app, HEVY_FILE);
    await confirmImport();
    await app.restart();
    await app.waitForTabs();
    await app.navigate('ImportExport');

    await pressEnabledButton('Undo import of hevy.csv');
    await pressEnabledButton('Remove workouts');
    await screen.findByText('Import undone');

    expect(await readRecords(app)).toMatchObject({dailyTasks: [], userBadges: []});
  });
});

describe('sync', () => {
  async function readDeletedFlags({account}, collectionName) {
    const {docs} = await getDocs(
      collection(getOwnerFirestore(), 'users', account.uid, collectionName),
    );
    return docs.map(document => document.get('deleted'));
  }

  async function waitForServerRecords(app, {deleted}) {
    await waitFor(async () => {
      expect(await readDeletedFlags(app, 'dailyTasks')).toEqual(Array(5).fill(deleted));
      expect(await readDeletedFlags(app, 'customExercises')).toEqual([deleted]);
    });
  }

  test('the server accepts the records of an import and of its undo', async () => {
    const app = await renderSignedInApp({}, new TestDevice({today: '2027-01-07'}));
    await app.navigate('ImportExport');
    await pickFile(app, {...HEVY_FILE, text: HEVY_FILE.text.replaceAll('Plank', 'Gainage')});
    await confirmImport();
    await waitForServerRecords(app, {deleted: false});

    await pressEnabledButton('Undo import of hevy.csv');
    await pressEnabledButton('Remove workouts');

    await waitForServerRecords(app, {deleted: true});
  });
});

describe('an interrupted import', () => {
  const dates = ['2025-01-06', '2025-01-13', '2025-01-20'];
  const file = {name: 'long.csv', text: createHevyCsv(dates.map(date => `${date} 18:00`))};

  /** Fails the write of the oldest week, after the newer ones have been stored. */
  async function interruptImport() {
    const app = await openScreen();
    const {storage} = app.device;
    const {setItem} = storage;
    await pickFile(app, file);
    storage.setItem = (key, value) =>
      key.includes(dates[0]) ? Promise.reject(new Error('Disk full')) : setItem(key, value);
    await pressEnabledButton('Import 3 workouts');
    await screen.findByText(/The import stopped partway/);
    storage.setItem = setItem;
    await app.restart();
    await app.waitForTabs();
    await app.navigate('ImportExport');
    return app;
  }

  test('can be finished', async () => {
    const app = await interruptImport();

    await pickFile(app, file, 'Finish import');
    await screen.findByText('Your history is here');
    await pressEnabledButton('Done');

    expect((await readRecords(app)).dailyTasks.map(({date}) => date)).toEqual(dates);
  });

  test('can be undone', async () => {
    const app = await interruptImport();

    await pressEnabledButton('Undo import');
    await pressEnabledButton('Remove workouts');
    await screen.findByText('Import undone');

    expect((await readRecords(app)).dailyTasks).toEqual([]);
  });

  test('is not finished with another file', async () => {
    await pickFile(await interruptImport(), HEVY_FILE, 'Finish import');

    expect(await screen.findByText(/Choose long.csv/)).toBeOnTheScreen();
  });
});

describe('bad files', () => {
  test.each([
    ['an empty file', '', /The file is empty/],
    ['a spreadsheet', 'PK\u0003\u0004\u0000', /isn't a CSV text file/],
    ['an unknown header', 'Name,Amount\nRent,900', /column names don't match/],
  ])('names the cause for %s', async (_, text, expectedMessage) => {
    await pickFile(await openScreen(), {name: 'file', text});

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test('refuses a file over 25 MB before reading it', async () => {
    const app = await openScreen();
    const readText = jest.fn();
    jest
      .spyOn(app.device.fileAccess, 'pickFile')
      .mockResolvedValue({name: 'big.csv', sizeBytes: 25_000_001, readText});

    await pressEnabledButton('Choose a CSV file');

    expect(await screen.findByText(/over 25 MB/)).toBeOnTheScreen();
    expect(readText).not.toHaveBeenCalled();
  });

  test('refuses a CSV as a backup and leaves the records unchanged', async () => {
    const app = await openScreen();
    await pickFile(app, HEVY_FILE);
    await confirmImport();
    const {dailyTasks} = await readRecords(app);

    await pickFile(app, HEVY_FILE, /Restore a backup/);
    await screen.findByText(/It isn't a Tickset backup/);
    await pressEnabledButton('Go back');

    expect((await readRecords(app)).dailyTasks).toEqual(dailyTasks);
  });
});

describe('export and restore', () => {
  test('says what neither file includes', async () => {
    await openScreen();

    expect(await screen.findByText(/health data, coach chat or subscription/)).toBeOnTheScreen();
  });

  test('shares no CSV before a set has been logged', async () => {
    const app = await openScreen();

    await pressEnabledButton(/Export history/);

    expect(await screen.findByText(/nothing to export yet/)).toBeOnTheScreen();
    expect(app.device.fileAccess.sharedFiles).toEqual([]);
  });

  test('restores the workouts, active program and history of a backup', async () => {
    const app = await openScreen();

    await pickFile(app, BACKUP_FILE, /Restore a backup/);
    await pressEnabledButton('Restore');
    await screen.findByText('Backup restored');

    expect(await readRecords(app)).toMatchObject({
      workouts: [{name: 'Leg day'}],
      enrollments: [{title: 'Starter strength', state: 'active'}],
      dailyTasks: [{id: 'task-1'}, {id: 'task-2'}],
    });
  });
});

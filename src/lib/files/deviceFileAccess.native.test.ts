import {getDocumentAsync} from 'expo-document-picker';
import {File, Paths} from 'expo-file-system';
import {shareAsync} from 'expo-sharing';
import {createDeviceFileAccess} from './deviceFileAccess';

// expo-file-system runs on the in-memory file system that it ships for Jest.
jest.mock('expo-document-picker', () => ({getDocumentAsync: jest.fn()}));
jest.mock('expo-sharing', () => ({shareAsync: jest.fn()}));

const CSV_FILE = {name: 'workouts.csv', mimeType: 'text/csv', text: 'Exercise\nDéveloppé'};
const fileAccess = createDeviceFileAccess();

const getLastSharedFile = () => new File(shareAsync.mock.lastCall[0]);

test('resolves to null when the picker is cancelled', async () => {
  getDocumentAsync.mockResolvedValue({canceled: true, assets: null});

  expect(await fileAccess.pickFile()).toBeNull();
});

test('reads the cached copy of a picked file, which the provider reports without a size', async () => {
  const cachedCopy = new File(Paths.cache, 'copy.csv');
  cachedCopy.create();
  cachedCopy.write('Date,Reps');
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{uri: cachedCopy.uri, name: 'export.csv'}],
  });

  const pickedFile = await fileAccess.pickFile();

  expect(pickedFile).toMatchObject({name: 'export.csv', sizeBytes: 9});
  expect(await pickedFile.readText()).toBe('Date,Reps');
});

test('shares the text under the given name and MIME type', async () => {
  await fileAccess.shareFile(CSV_FILE);

  expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/\/workouts\.csv$/), {
    mimeType: 'text/csv',
  });
  expect(await getLastSharedFile().text()).toBe(CSV_FILE.text);
});

test('replaces a shared file of the same name', async () => {
  await fileAccess.shareFile(CSV_FILE);

  await fileAccess.shareFile({...CSV_FILE, text: 'Exercise'});

  expect(await getLastSharedFile().text()).toBe('Exercise');
});

test('removes the previously shared file at the next share', async () => {
  await fileAccess.shareFile(CSV_FILE);
  const previousFile = getLastSharedFile();

  await fileAccess.shareFile({name: 'backup.json', mimeType: 'application/json', text: '{}'});

  expect(previousFile.exists).toBe(false);
});

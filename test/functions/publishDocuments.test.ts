import {randomUUID} from 'node:crypto';
import {deleteApp, initializeApp} from 'firebase-admin/app';
import {getFirestore} from 'firebase-admin/firestore';
import {publishDocuments} from '../../content/publish/publishDocuments';

const app = initializeApp({projectId: process.env.GCLOUD_PROJECT}, 'publishDocuments');
const firestore = getFirestore(app);

let path: string;

function publishName(name: string, {overwrite = false} = {}) {
  return publishDocuments(firestore, [{path, data: {name, tasks: [{sets: 3}]}}], {overwrite});
}

async function readName() {
  return (await firestore.doc(path).get()).get('name');
}

beforeEach(async () => {
  path = `publishTests/${randomUUID()}`;
  await publishName('Original');
});

afterAll(() => deleteApp(app));

test('creates a missing document', async () => {
  expect(await readName()).toBe('Original');
});

test('writes nothing when it is repeated', async () => {
  expect(await publishName('Original')).toEqual({written: [], unchanged: [path], kept: []});
});

test('updates a document that no editor has changed', async () => {
  await publishName('Revised');

  expect(await readName()).toBe('Revised');
});

test("keeps an editor's change, however often it is repeated", async () => {
  await firestore.doc(path).update({name: 'Edited'});

  await publishName('Revised');
  const report = await publishName('Revised');

  expect(report.kept).toEqual([path]);
  expect(await readName()).toBe('Edited');
});

test('does not restore a document that an editor deleted', async () => {
  await firestore.doc(path).delete();

  await publishName('Original');

  expect(await readName()).toBeUndefined();
});

test("replaces an editor's change when overwrite is true", async () => {
  await firestore.doc(path).update({name: 'Edited'});

  await publishName('Revised', {overwrite: true});

  expect(await readName()).toBe('Revised');
});

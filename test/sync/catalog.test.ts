import {randomUUID} from 'node:crypto';
import {deleteApp, initializeApp} from 'firebase/app';
import {connectFirestoreEmulator, doc, getFirestore, setDoc} from 'firebase/firestore/lite';
import {getServicePorts, LOOPBACK_HOST} from '../../dev/emulators';
import {fetchProgramPlan, MAX_CATALOG_AGE_MS, refreshCatalog} from '../../src/api/catalog';
import {createExercise} from '../support/records';

let firestore;

function writeExercise(id, overrides = {}) {
  return setDoc(doc(firestore, 'exercises', id), createExercise({name: id, ...overrides}));
}

function refreshExercises({cachedCopy = undefined, nowMs = 0} = {}) {
  return refreshCatalog(firestore, {name: 'exercises', cachedCopy, nowMs});
}

// Each test has its own project, so that it can change the catalog that other suites read.
beforeEach(async () => {
  const projectId = `demo-catalog-${randomUUID()}`;
  firestore = getFirestore(initializeApp({projectId}, projectId));
  connectFirestoreEmulator(firestore, LOOPBACK_HOST, getServicePorts().firestore, {
    mockUserToken: 'owner',
  });
  await writeExercise('plank');
});

afterEach(() => deleteApp(firestore.app));

test('skips a malformed document and loads the rest', async () => {
  await writeExercise('broken', {defaultSets: 'three'});

  const {items} = await refreshExercises();

  expect(items.map(({name}) => name)).toEqual(['plank']);
});

test('takes the id from the document path, not from a copied field', async () => {
  await writeExercise('plank', {id: 'push_up'});

  const {items} = await refreshExercises();

  expect(items[0].id).toBe('plank');
});

test('keeps a recent copy while the document count is the same', async () => {
  await writeExercise('broken', {defaultSets: 'three'});
  const cachedCopy = await refreshExercises();

  expect(await refreshExercises({cachedCopy, nowMs: MAX_CATALOG_AGE_MS - 1})).toBe(cachedCopy);
});

test('downloads again when a document has been added', async () => {
  const cachedCopy = await refreshExercises();
  await writeExercise('crunch');

  const {items} = await refreshExercises({cachedCopy});

  expect(items).toHaveLength(2);
});

test('downloads an edit once the copy reaches the maximum age', async () => {
  const cachedCopy = await refreshExercises();
  await writeExercise('plank', {name: 'Forearm plank'});

  const {items} = await refreshExercises({cachedCopy, nowMs: MAX_CATALOG_AGE_MS});

  expect(items[0].name).toBe('Forearm plank');
});

test('rejects a malformed program plan', async () => {
  await setDoc(doc(firestore, 'programPlans/broken'), {isPro: false, blocks: []});

  await expect(fetchProgramPlan(firestore, 'broken')).rejects.toThrow('blocks');
});

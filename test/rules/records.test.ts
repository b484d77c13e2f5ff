import {doc, increment, serverTimestamp, setDoc, Timestamp} from 'firebase/firestore';
import {MS_PER_HOUR} from '../../src/domain/dates';
import {COLLECTION_NAMES, type CollectionName} from '../../src/models/collections';
import {sampleRecords} from '../support/recordArbitraries';
import {createProfile, createTask, createWorkout, createWorkoutTask} from '../support/records';
import {isAllowed, setUpRules} from './rulesEnvironment';

const rules = setUpRules();

function createLargestRecord(collection: CollectionName) {
  return sampleRecords(collection, {uid: rules.uid, size: 'largest', count: 1})[0];
}

describe.each(COLLECTION_NAMES)('%s', collection => {
  test('accepts any record of its schema', async () => {
    const refusedRecords = [];
    for (const record of sampleRecords(collection, {uid: rules.uid, size: 'any', count: 25})) {
      if (!(await rules.writeRecord(collection, record))) {
        refusedRecords.push(record);
      }
    }

    expect(refusedRecords).toEqual([]);
  });

  test('accepts the creation and the update of the largest record', async () => {
    const record = createLargestRecord(collection);

    expect(await rules.writeRecord(collection, record)).toBe(true);
    expect(await rules.writeRecord(collection, {...record, updatedAt: 2})).toBe(true);
  });

  test.each(['otherUser', 'signedOut'] as const)('refuses a valid record from %s', async caller => {
    const record = createLargestRecord(collection);
    expect(await rules.writeRecord(collection, record, caller)).toBe(false);

    await rules.writeRecord(collection, record);

    expect(await rules.writeRecord(collection, {...record, updatedAt: 2}, caller)).toBe(false);
  });

  test('refuses an entitlement, a role or a health field', async () => {
    const record = createLargestRecord(collection);

    for (const field of [{pro: true}, {role: 'editor'}, {bodyWeightKg: 80}, {bmi: 24.7}]) {
      expect(await rules.writeRecord(collection, {...record, ...field})).toBe(false);
    }
  });

  test('refuses a value of the wrong type in each field', async () => {
    const record = createLargestRecord(collection);
    const uncheckedKeys = [];
    for (const key of Object.keys(record).filter(name => name !== 'id')) {
      if (await rules.writeRecord(collection, {...record, [key]: {bmi: 24.7}})) {
        uncheckedKeys.push(key);
      }
    }

    expect(uncheckedKeys).toEqual([]);
  });

  test('refuses a new record once the account is deleted', async () => {
    await rules.seedDocument(`deletedAccounts/${rules.uid}`, {});

    expect(await rules.writeRecord(collection, createLargestRecord(collection))).toBe(false);
  });
});

describe('values', () => {
  test.each([
    ['a note of 2,001 characters', {note: 'x'.repeat(2001)}],
    ['51 sets', {setLogs: Array(51).fill({kind: 'working', reps: 1})}],
    ['5,000 reps', {target: {sets: 3, reps: 5000}}],
    ['a health field in its target', {target: {sets: 3, bmi: 24.7}}],
    ['a health field in its set', {setLogs: [{kind: 'working', restingHR: 60}]}],
    ['a syncedAt from the client', {syncedAt: Timestamp.fromMillis(1)}],
  ])('refuses a task with %s', async (_, fields) => {
    expect(await rules.writeRecord('dailyTasks', {...createTask(), ...fields})).toBe(false);
  });

  test('accepts a name of emoji at the length limit of the schema', async () => {
    expect(await rules.writeRecord('workouts', createWorkout({name: '💪'.repeat(60)}))).toBe(true);
  });

  test('refuses a profile whose id is not the uid', async () => {
    expect(await rules.writeRecord('profiles', createProfile({id: 'other'}))).toBe(false);
  });

  test.each([
    ['dailyTasks', createTask(), {date: '2020-01-01'}],
    ['workoutTasks', createWorkoutTask(), {workoutId: 'other'}],
  ] as const)(
    'refuses to move one of %s to another partition',
    async (collection, record, change) => {
      await rules.writeRecord(collection, record);

      expect(await rules.writeRecord(collection, {...record, ...change, updatedAt: 2})).toBe(false);
    },
  );
});

describe('the merge order', () => {
  const planned = createTask({id: 'task'});
  const started = createTask({id: 'task', startedAt: 5});

  test.each([
    ['a later copy', planned, planned, 11, true],
    ['a copy with the same timestamp', planned, planned, 10, false],
    ['an earlier copy', planned, planned, 9, false],
    ['an earlier started copy of a planned task', planned, started, 9, true],
    ['a later planned copy of a started task', started, planned, 11, false],
    ['an earlier started copy of a started task', started, started, 9, false],
  ])('decides %s', async (_, stored, incoming, updatedAt, isAccepted) => {
    await rules.writeRecord('dailyTasks', {...stored, updatedAt: 10});

    expect(await rules.writeRecord('dailyTasks', {...incoming, updatedAt})).toBe(isAccepted);
  });

  test.each([
    [23, true],
    [25, false],
  ])('decides a timestamp %i hours ahead', async (hourCount, isAccepted) => {
    const task = createTask({updatedAt: Date.now() + hourCount * MS_PER_HOUR});

    expect(await rules.writeRecord('dailyTasks', task)).toBe(isAccepted);
  });
});

describe('syncState', () => {
  function writeState(fields: object, client = rules.clients.owner) {
    const stateRef = doc(client, `users/${rules.uid}/syncState/latest`);
    return isAllowed(setDoc(stateRef, {syncedAt: serverTimestamp(), ...fields}, {merge: true}));
  }

  test('accepts a counter for every collection', async () => {
    expect(
      await writeState(Object.fromEntries(COLLECTION_NAMES.map(name => [name, increment(1)]))),
    ).toBe(true);
  });

  test('refuses any other field', async () => {
    expect(await writeState({pro: true})).toBe(false);
  });

  test.each(['otherUser', 'signedOut'] as const)('refuses %s', async caller => {
    expect(await writeState({}, rules.clients[caller])).toBe(false);
  });

  test('refuses its creation once the account is deleted', async () => {
    await rules.seedDocument(`deletedAccounts/${rules.uid}`, {});

    expect(await writeState({})).toBe(false);
  });
});

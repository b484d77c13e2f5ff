import {doc, serverTimestamp, setDoc} from 'firebase/firestore/lite';
import {createAccount, getOwnerFirestore, type Account} from '../../dev/seed/accounts';
import {createSampleHistory} from '../../dev/seed/sampleHistory';
import {getUserKey} from '../../src/db/storageKeys';
import {MS_PER_DAY} from '../../src/domain/dates';
import {completeTaskAsPlanned, skipTask} from '../../src/domain/taskUpdates';
import {createFirestoreRemote} from '../../src/sync/firestoreRemote';
import {addCleanup} from '../support/cleanup';
import {connectClients} from '../support/emulatorUser';
import {recordRequests} from '../support/network';
import {createDoneTask, createProfile, createTask, TEST_DATE} from '../support/records';
import {SyncDevice} from '../support/SyncDevice';

let account: Account;

async function openDevice() {
  const remote = createFirestoreRemote(await connectClients(account), account.uid);
  const device = await new SyncDevice({remote, uid: account.uid}).restart();
  addCleanup(() => device.store.close());
  return device;
}

/** Repeats a sync that fails, as the scheduler does: the emulator can time out on a lock. */
async function syncUntilSettled(device: SyncDevice) {
  do {
    await device.sync();
  } while (device.status.state === 'failed');
}

beforeEach(async () => {
  account = await createAccount();
});

test('copies a history of several pages to a new device', async () => {
  const [first, second] = [await openDevice(), await openDevice()];
  await first.write(createSampleHistory({uid: account.uid, today: TEST_DATE, weekCount: 14}));
  await first.write({profiles: [createProfile({id: account.uid})]});

  await first.sync();
  await second.sync();

  const tasks = await first.store.readTasks();
  expect(tasks.length).toBeGreaterThan(200);
  expect(await second.store.readTasks()).toEqual(tasks);
  expect(second.store.getSnapshot().profile).toEqual(first.store.getSnapshot().profile);
  expect([first.status.state, second.status.state]).toEqual(['synced', 'synced']);
});

test('misses no record of four concurrent writers', async () => {
  const [reader, ...writers] = await Promise.all(Array.from({length: 5}, openDevice));
  const expectedIds: string[] = [];
  let isWriting = true;
  async function writeRounds(writer: SyncDevice) {
    for (let round = 0; round < 5; round += 1) {
      const dailyTasks = Array.from({length: 6}, () => createTask());
      expectedIds.push(...dailyTasks.map(task => task.id));
      await writer.write({dailyTasks});
      await writer.engine.sync('push');
    }
    await syncUntilSettled(writer);
  }
  async function pullContinuously() {
    while (isWriting) {
      await reader.engine.sync('poll');
    }
  }

  const pulling = pullContinuously();
  await Promise.all(writers.map(writeRounds)).finally(() => (isWriting = false));
  await pulling;
  await syncUntilSettled(reader);

  expect(await reader.listTaskIds()).toEqual(expectedIds.sort());
});

test("adopts logged sets when the rules refuse a stale device's skip", async () => {
  const [first, second] = [await openDevice(), await openDevice()];
  const task = createTask();
  await first.write({dailyTasks: [completeTaskAsPlanned(task, Date.now())]});
  await first.sync();
  await second.write({dailyTasks: [skipTask(task), createTask({position: 1})]});

  await second.engine.sync('push');

  expect(await second.store.readTasks()).toMatchObject([{status: 'done'}, {status: 'planned'}]);
  expect(second.status.pendingCount).toBe(0);
});

test('recovers from a clock set a week ahead', async () => {
  const device = await openDevice();
  device.clockOffsetMs = 7 * MS_PER_DAY;
  await device.write({dailyTasks: [createTask()]});
  await device.sync();
  expect(device.status.state).toBe('clockAhead');

  device.clockOffsetMs = 0;
  await device.sync();

  expect(device.status).toMatchObject({state: 'synced', pendingCount: 0});
});

test('restores a corrupt week', async () => {
  const device = await openDevice();
  await device.write({dailyTasks: [createDoneTask({id: 'sunday', date: '2027-01-10'})]});
  await device.sync();
  device.storage.entries.set(getUserKey(account.uid, 'records/dailyTasks/2027-01-04'), '{');
  await device.restart();

  await device.sync();

  expect(await device.listTaskIds()).toEqual(['sunday']);
});

test('skips a malformed document and pulls the rest', async () => {
  const getTaskRef = (id: string) =>
    doc(getOwnerFirestore(), `users/${account.uid}/dailyTasks/${id}`);
  await setDoc(getTaskRef('malformed'), {id: 'malformed', syncedAt: serverTimestamp()});
  await setDoc(getTaskRef('valid'), {...createTask({id: 'valid'}), syncedAt: serverTimestamp()});
  const device = await openDevice();

  await device.sync();

  expect(await device.listTaskIds()).toEqual(['valid']);
});

describe('cost', () => {
  async function openSyncedDevice() {
    const device = await openDevice();
    await device.write({profiles: [createProfile({id: account.uid})]});
    await device.sync();
    return device;
  }

  test('a completion is 2 writes and at most 2 KB', async () => {
    const device = await openSyncedDevice();
    const {dailyTasks = []} = createSampleHistory({
      uid: account.uid,
      today: TEST_DATE,
      weekCount: 1,
    });
    const task = dailyTasks.find(({setLogs}) => setLogs.length >= 3 && setLogs[0].weightKg)!;
    const requests = recordRequests();

    await device.write({dailyTasks: [task]});
    await device.engine.sync('push');

    expect(requests).toHaveLength(1);
    const {writes} = JSON.parse(requests[0].body);
    expect(writes).toHaveLength(2);
    // The wire encoding names the type of each value, so it is an upper bound of the stored size.
    const fields = writes.map((write: {update: {fields: object}}) => write.update.fields);
    expect(Buffer.byteLength(JSON.stringify(fields))).toBeLessThanOrEqual(2048);
  });

  test('an idle check is 1 read', async () => {
    const device = await openSyncedDevice();
    const requests = recordRequests();

    await device.engine.sync('poll');

    expect(requests.map(request => JSON.parse(request.body))).toEqual([
      {documents: [expect.stringMatching(/syncState\/latest$/)]},
    ]);
  });
});

import {createAccount, type Account} from '../../dev/seed/accounts';
import {createPlanContext, getDayTasks} from '../../src/domain/dayPlan';
import {completeTaskAsPlanned, skipTask} from '../../src/domain/taskUpdates';
import {createFirestoreRemote} from '../../src/sync/firestoreRemote';
import {addCleanup} from '../support/cleanup';
import {connectClients} from '../support/emulatorUser';
import {createWorkout, createWorkoutTask, TEST_DATE} from '../support/records';
import {SyncDevice} from '../support/SyncDevice';

async function connectDevice(account: Account) {
  const {uid} = account;
  const device = new SyncDevice({
    uid,
    remote: createFirestoreRemote(await connectClients(account), uid),
  });
  addCleanup(() => device.store.close());
  return device.restart();
}

function listShownTasks({store}: SyncDevice) {
  return getDayTasks(TEST_DATE, createPlanContext(store.getSnapshot(), new Map(), TEST_DATE));
}

const OTHER_ACTIONS = {
  skips: (device: SyncDevice) => device.write({dailyTasks: listShownTasks(device).map(skipTask)}),
  // The app stores an untouched task once its day has passed.
  leaves: (device: SyncDevice) => device.store.writeUntouchedTasks(listShownTasks(device)),
};

describe.each(['skips', 'leaves'] as const)(
  'a scheduled task that one device completes and the other %s',
  action => {
    test.each(['completing', 'other'])(
      'is done on both when the %s device syncs first',
      async firstName => {
        const account = await createAccount();
        const [completing, other] = [await connectDevice(account), await connectDevice(account)];
        await completing.write({
          workouts: [createWorkout({schedule: {weekdays: [4], dates: [], startDate: TEST_DATE}})],
          workoutTasks: [createWorkoutTask()],
        });
        await completing.sync();
        await other.sync();
        expect(listShownTasks(other)).toMatchObject([{status: 'planned'}]);

        await completing.write({
          dailyTasks: listShownTasks(completing).map(task =>
            completeTaskAsPlanned(task, Date.now()),
          ),
        });
        await OTHER_ACTIONS[action](other);
        const order = firstName === 'completing' ? [completing, other] : [other, completing];
        for (const device of [...order, ...order]) {
          await device.sync();
        }

        expect(listShownTasks(completing)).toMatchObject([{status: 'done'}]);
        expect(listShownTasks(other)).toMatchObject([{status: 'done'}]);
      },
    );
  },
);

import {screen} from '@testing-library/react-native';
import {signInWithEmailAndPassword} from 'firebase/auth';
import {doc, getDoc} from 'firebase/firestore/lite';
import {createArticles, exercises, programs} from '../../../content';
import {createProEntitlement} from '../../../dev/seed/accounts';
import {seedUser, type UserSeed} from '../../../dev/seed/seedUser';
import {seedOfflineUser} from '../../../test/support/offlineUser';
import {storeQueryData} from '../../../test/support/queryCache';
import {createTrainingData} from '../../../test/support/records';
import {renderApp} from '../../../test/support/renderApp';
import {TestDevice} from '../../../test/support/TestDevice';
import {MS_PER_DAY} from '../../domain/dates';
import {getEnrollmentChanges} from '../../domain/enrollmentRecords';
import {entitlementKeys} from '../../hooks/entitlement/entitlementQueries';
import {createExerciseMap} from '../../models/exercise';

async function launchApp(device: TestDevice, routeName: 'Subscription' | 'Learn') {
  const app = renderApp(device);
  await app.waitForTabs();
  await app.navigate(routeName);
  return app;
}

describe('offline with a cache older than 24 hours', () => {
  async function launchWithStaleCache(expiresAt: number, seed: UserSeed = {}) {
    const device = new TestDevice();
    const {uid} = await seedOfflineUser(device, seed);
    const entitlement = {
      pro: true,
      plan: 'monthly',
      expiresAt,
      verifiedAt: Date.now() - 3 * MS_PER_DAY,
    };
    await storeQueryData(device, uid, entitlementKeys.current, entitlement);
    return launchApp(device, 'Subscription');
  }

  test('keeps PRO before expiresAt', async () => {
    await launchWithStaleCache(Date.now() + MS_PER_DAY);

    expect(await screen.findByText('Active')).toBeOnTheScreen();
  });

  test('ends PRO when expiresAt passes while the app is open', async () => {
    const expiresAt = Date.now() + MS_PER_DAY;
    const app = await launchWithStaleCache(expiresAt);
    await screen.findByText('Active');

    jest.spyOn(app.device.clock, 'getNow').mockReturnValue(expiresAt);
    await app.advanceDay();

    expect(await screen.findByText('Free plan')).toBeOnTheScreen();
  });

  test('keeps an enrolled PRO program on Today after expiresAt', async () => {
    const program = programs.find(({isPro}) => isPro);
    const exerciseMap = createExerciseMap(exercises);
    const app = await launchWithStaleCache(Date.now() - MS_PER_DAY, {
      records: ({today}) =>
        getEnrollmentChanges(program, [0, 1, 2, 3, 4, 5, 6], {
          data: createTrainingData(),
          exercises: exerciseMap,
          today,
        }),
    });

    await app.navigate('Tabs', {screen: 'Today'});

    const {exerciseId} = program.blocks[0].sessions[0].tasks[0];
    expect(await screen.findByText(exerciseMap.get(exerciseId).name)).toBeOnTheScreen();
  });
});

describe('a free user whose cache was edited to PRO', () => {
  async function createDeviceWithEditedCache() {
    const device = new TestDevice();
    const {uid, email, password} = await seedUser({}, {today: device.clock.getToday()});
    await signInWithEmailAndPassword(device.firebase.auth, email, password);
    await storeQueryData(device, uid, entitlementKeys.current, createProEntitlement());
    return device;
  }

  test('gets the paywall once the app reads the server', async () => {
    await launchApp(await createDeviceWithEditedCache(), 'Learn');

    expect(await screen.findByRole('radio', {name: 'Monthly'})).toBeOnTheScreen();
  });

  test('gets no article and no PRO plan while the edit stands', async () => {
    const device = await createDeviceWithEditedCache();
    device.interceptRequests(({body}) =>
      body.includes('/entitlements/')
        ? Promise.reject(new TypeError('Network request failed'))
        : undefined,
    );

    await launchApp(device, 'Learn');

    expect(await screen.findByText(/Couldn't load the articles/)).toBeOnTheScreen();
    const [article] = createArticles('https://media.example.com');
    const program = programs.find(({isPro}) => isPro);
    for (const path of [`articles/${article.id}`, `programPlans/${program.id}`]) {
      await expect(getDoc(doc(device.firebase.firestore, path))).rejects.toMatchObject({
        code: 'permission-denied',
      });
    }
  });
});

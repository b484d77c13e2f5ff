import {Linking} from 'react-native';
import {createHealthConnectModule} from '../../../test/fakes/healthConnectModule';
import {MS_PER_DAY} from '../../domain/dates';
import {createHealthConnectStore} from './healthConnectStore';

const NOW = Date.parse('2027-01-10T12:00:00Z');

// The package throws on iOS, so its exports are routed to the double on both presets.
const mockModule = {};
jest.mock('react-native-health-connect', () => {
  const {SdkAvailabilityStatus} = jest.requireActual('react-native-health-connect');
  return new Proxy(
    {SdkAvailabilityStatus},
    {get: (target, name) => target[name] ?? mockModule[name]},
  );
});

function createStore(overrides = {}) {
  const state = {
    sdkStatus: 3,
    grantedTypes: ['Weight', 'Height', 'ReadHealthDataHistory'],
    records: {
      Weight: [
        {value: 84, time: '2026-06-01T07:00:00Z'},
        {value: 80, time: '2027-01-09T07:00:00Z'},
      ],
      Height: [{value: 1.8, time: '2019-03-01T09:00:00Z'}],
    },
    ...overrides,
  };
  Object.assign(mockModule, createHealthConnectModule(state));
  return {store: createHealthConnectStore(), state};
}

test('asks to read weight, height and their history only', async () => {
  const {store, state} = createStore();

  await store.requestAccess();

  expect(state.requestedPermissions).toEqual([
    {accessType: 'read', recordType: 'Weight'},
    {accessType: 'read', recordType: 'Height'},
    {accessType: 'read', recordType: 'ReadHealthDataHistory'},
  ]);
});

test('reads height in metres with its time', async () => {
  expect(await createStore().store.readHistory('height', 0, NOW)).toEqual([
    {value: 1.8, measuredAt: Date.parse('2019-03-01T09:00:00Z')},
  ]);
});

test('reads weight in kilograms', async () => {
  const readings = await createStore().store.readHistory('weight', 0, NOW);

  expect(readings.map(({value}) => value)).toEqual([84, 80]);
});

test.each([
  [
    ['Weight', 'Height'],
    ['weight', 'height'],
  ],
  [['Weight'], ['weight']],
  [[], []],
])('reports the grant %j as the readable kinds %j', async (grantedTypes, readableKinds) => {
  const {store} = createStore({grantedTypes});

  expect(await store.getAccess()).toEqual({availability: 'available', readableKinds});
});

test('reads every page of a long history', async () => {
  const weights = Array.from({length: 2500}, (_, index) => ({
    value: 80,
    time: new Date(NOW - (2500 - index) * MS_PER_DAY).toISOString(),
  }));
  const {store} = createStore({records: {Weight: weights}});

  expect(await store.readHistory('weight', 0, NOW)).toHaveLength(2500);
});

test('reads the last 30 days without the history permission', async () => {
  const {store} = createStore({grantedTypes: ['Weight']});

  expect(await store.readHistory('weight', 0, NOW)).toMatchObject([{value: 80}]);
});

test('rejects when the service fails', async () => {
  const {store} = createStore({readErrorCode: 'IO_EXCEPTION'});

  await expect(store.readHistory('weight', 0, NOW)).rejects.toMatchObject({code: 'IO_EXCEPTION'});
});

test.each([
  [1, 'unavailable'],
  [2, 'installRequired'],
])('reports SDK status %i as %s', async (sdkStatus, availability) => {
  expect(await createStore({sdkStatus}).store.getAccess()).toEqual({
    availability,
    readableKinds: [],
  });
});

test('opens the Health Connect settings', async () => {
  const {store, state} = createStore();

  await store.openSettings();

  expect(state.isSettingsOpen).toBe(true);
});

test('opens the store listing when Health Connect is not installed', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);

  await createStore({sdkStatus: 2}).store.openSettings();

  expect(openUrl).toHaveBeenCalledWith('market://details?id=com.google.android.apps.healthdata');
});

import {Linking, NativeModules} from 'react-native';
import {createHealthKitModule} from '../../../test/fakes/healthKitModule';
import {createHealthKitStore} from './healthKitStore';

const NOW = Date.parse('2027-01-10T12:00:00Z');
const TIME = '2027-01-09T23:10:00.000+0100';

function createStore(overrides = {}) {
  const state = {
    isAvailable: true,
    isLocked: false,
    refusedPermissions: [],
    samples: {
      Weight: [{value: 80, time: TIME}],
      Height: [{value: 1.8, time: '2019-03-01T09:00:00.000-0800'}],
      BodyMassIndex: [{value: 24.7, time: TIME}],
    },
    ageYears: 36,
    ...overrides,
  };
  NativeModules.AppleHealthKit = createHealthKitModule(state);
  return {store: createHealthKitStore(), state};
}

test('asks to read weight, height, BMI and birth date, and to write nothing', async () => {
  const {store, state} = createStore();

  await store.requestAccess();

  expect(state.requestedPermissions).toEqual({
    read: ['Weight', 'Height', 'BodyMassIndex', 'DateOfBirth'],
    write: [],
  });
});

test.each([
  ['weight', 80],
  ['height', 1.8],
  ['bmi', 24.7],
])('reads %s in metric units', async (kind, value) => {
  const {store} = createStore();

  expect(await store.readHistory(kind, 0, NOW)).toMatchObject([{value}]);
});

test('parses a time with a colon-less offset', async () => {
  const {store} = createStore();

  const [reading] = await store.readHistory('weight', 0, NOW);

  expect(reading.measuredAt).toBe(Date.parse('2027-01-09T22:10:00Z'));
});

test('reads a refused kind as empty and a granted kind in full', async () => {
  const {store} = createStore({refusedPermissions: ['Height']});

  expect(await store.readHistory('height', 0, NOW)).toEqual([]);
  expect(await store.readHistory('weight', 0, NOW)).toHaveLength(1);
});

test('rejects with the native message while the phone is locked', async () => {
  const {store} = createStore({isLocked: true});

  await expect(store.readHistory('weight', 0, NOW)).rejects.toThrow('Protected health data');
});

test('reports a device without HealthKit as unavailable', async () => {
  const {store} = createStore({isAvailable: false});

  expect(await store.getAccess()).toEqual({availability: 'unavailable', readableKinds: []});
});

test.each([
  ['shared', {}, 36],
  ['unset', {ageYears: null}, undefined],
  ['refused', {refusedPermissions: ['DateOfBirth']}, undefined],
])('reads the age when the birth date is %s', async (_, overrides, expectedAge) => {
  expect(await createStore(overrides).store.readAgeYears()).toBe(expectedAge);
});

test('opens the Health app as its settings', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);

  await createStore().store.openSettings();

  expect(openUrl).toHaveBeenCalledWith('x-apple-health://');
});

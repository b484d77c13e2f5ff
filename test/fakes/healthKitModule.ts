// A double of NativeModules.AppleHealthKit that follows the Objective-C source of react-native-health 1.19.0.

const POUNDS_PER_KG = 2.2046226218;
const INCHES_PER_METER = 39.37007874;
const DATE_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}(Z|[+-]\d{4})$/;

type Permission = 'Weight' | 'Height' | 'BodyMassIndex';
type Callback = (error: {message: string} | null, result?: unknown) => void;
type SampleOptions = {startDate?: string; endDate?: string; unit?: string};

export interface HealthKitState {
  isAvailable: boolean;
  isLocked: boolean;
  /** The types that the user turns off in the permission sheet. */
  refusedPermissions: string[];
  /** Values are in kilograms, metres and kg/m². `time` is local, with a colon-less offset. */
  samples: Partial<Record<Permission, {value: number; time: string}[]>>;
  ageYears: number | null;
  requestedPermissions?: {read: string[]; write: string[]};
}

export function createHealthKitModule(state: HealthKitState): object {
  function querySamples(
    permission: Permission,
    {startDate = '', endDate = ''}: SampleOptions,
    unitFactor: number,
    callback: Callback,
  ): void {
    if (!DATE_PATTERN.test(startDate)) {
      callback({message: 'startDate is required in options'});
    } else if (state.isLocked) {
      callback({message: 'Protected health data is inaccessible'});
    } else {
      const isRefused = state.refusedPermissions.includes(permission);
      const samples = (isRefused ? [] : (state.samples[permission] ?? []))
        .filter(({time}) => Date.parse(time) >= Date.parse(startDate))
        .filter(({time}) => Date.parse(time) < Date.parse(endDate))
        .map(({value, time}, index) => ({
          id: `${permission}-${index}`,
          value: value * unitFactor,
          startDate: time,
          endDate: time,
          sourceName: 'Health',
          sourceId: 'com.apple.Health',
        }));
      callback(null, samples.reverse());
    }
  }

  const methods = {
    isAvailable: (callback: Callback) => callback(null, state.isAvailable),
    initHealthKit(options: {permissions: {read: string[]; write: string[]}}, callback: Callback) {
      state.requestedPermissions = options.permissions;
      callback(state.isAvailable ? null : {message: 'HealthKit data is not available'}, true);
    },
    getWeightSamples: (options: SampleOptions, callback: Callback) =>
      querySamples('Weight', options, options.unit === 'kg' ? 1 : POUNDS_PER_KG, callback),
    getHeightSamples: (options: SampleOptions, callback: Callback) =>
      querySamples('Height', options, options.unit === 'meter' ? 1 : INCHES_PER_METER, callback),
    getBmiSamples: (options: SampleOptions, callback: Callback) =>
      querySamples('BodyMassIndex', options, 1, callback),
    getDateOfBirth(_options: object, callback: Callback) {
      if (state.refusedPermissions.includes('DateOfBirth')) {
        callback({message: 'Authorization not determined'});
      } else {
        callback(null, {
          value: state.ageYears && '1990-05-01T00:00:00.000+0000',
          age: state.ageYears,
        });
      }
    },
  };
  // As under the New Architecture, the methods are inherited, so a shallow copy loses them.
  return Object.create(methods);
}

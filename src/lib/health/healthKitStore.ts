import {Linking, NativeModules} from 'react-native';
import type {HealthDateOfBirth, HealthValue} from 'react-native-health';
import {STORE_KINDS} from '../../models/healthSample';
import type {HealthStore} from './healthStore';

type NativeCallback<T> = (error: {message: string} | null, result: T) => void;

interface SampleOptions {
  startDate: string;
  endDate: string;
  unit: 'kg' | 'meter' | 'count';
}

/** The methods as `RCTAppleHealthKit.m` defines them. The package types errors as strings. */
interface HealthKitModule {
  isAvailable(callback: NativeCallback<boolean>): void;
  initHealthKit(
    options: {permissions: {read: string[]; write: string[]}},
    callback: NativeCallback<boolean>,
  ): void;
  getWeightSamples(options: SampleOptions, callback: NativeCallback<HealthValue[]>): void;
  getHeightSamples(options: SampleOptions, callback: NativeCallback<HealthValue[]>): void;
  getBmiSamples(options: SampleOptions, callback: NativeCallback<HealthValue[]>): void;
  getDateOfBirth(
    options: object,
    callback: NativeCallback<{age: HealthDateOfBirth['age'] | null}>,
  ): void;
}

const READ_PERMISSIONS = ['Weight', 'Height', 'BodyMassIndex', 'DateOfBirth'];

// With a missing or unknown `unit`, the module returns pounds and inches without an error.
const SAMPLE_QUERIES = {
  weight: {methodName: 'getWeightSamples', unit: 'kg'},
  height: {methodName: 'getHeightSamples', unit: 'meter'},
  bmi: {methodName: 'getBmiSamples', unit: 'count'},
} as const;

export function createHealthKitStore(): HealthStore {
  return {
    provider: 'appleHealth',

    async getAccess() {
      const isAvailable = await callHealthKit<boolean>((healthKit, callback) =>
        healthKit.isAvailable(callback),
      );
      return isAvailable
        ? {availability: 'available', readableKinds: STORE_KINDS}
        : {availability: 'unavailable', readableKinds: []};
    },

    async requestAccess() {
      await callHealthKit((healthKit, callback) =>
        healthKit.initHealthKit({permissions: {read: READ_PERMISSIONS, write: []}}, callback),
      );
    },

    async readHistory(kind, startTime, endTime) {
      const {methodName, unit} = SAMPLE_QUERIES[kind];
      const startDate = new Date(startTime).toISOString();
      const endDate = new Date(endTime).toISOString();
      const samples = await callHealthKit<HealthValue[]>((healthKit, callback) =>
        healthKit[methodName]({startDate, endDate, unit}, callback),
      );
      return samples.map(sample => ({
        value: sample.value,
        measuredAt: Date.parse(sample.startDate),
      }));
    },

    async readAgeYears() {
      try {
        const {age} = await callHealthKit<{age: number | null}>((healthKit, callback) =>
          healthKit.getDateOfBirth({}, callback),
        );
        return age ?? undefined;
      } catch {
        // HealthKit reports a refused or unset birth date as an error.
        return undefined;
      }
    },

    async openSettings() {
      await Linking.openURL('x-apple-health://');
    },
  };
}

/**
 * Calls the native module directly. The package's default export is a shallow copy of the module,
 * which has no methods under the New Architecture because they are created lazily.
 */
function callHealthKit<T>(
  callMethod: (healthKit: HealthKitModule, callback: NativeCallback<T>) => void,
): Promise<T> {
  return new Promise((resolve, reject) => {
    callMethod(NativeModules.AppleHealthKit, (error, result) =>
      error ? reject(new Error(`HealthKit call failed: ${error.message}`)) : resolve(result),
    );
  });
}

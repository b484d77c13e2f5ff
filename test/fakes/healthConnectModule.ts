import {MS_PER_DAY} from '../../src/domain/dates';

// A double of the native module behind react-native-health-connect 4.1.3 that follows its Kotlin source.

const PAGE_SIZE = 1000;
const DEFAULT_HISTORY_MS = 30 * MS_PER_DAY;

type RecordType = 'Weight' | 'Height';
type Permission = {accessType: string; recordType: string};
type ReadOptions = {timeRangeFilter: {startTime: string; endTime: string}; pageToken?: string};

export interface HealthConnectState {
  /** 1 is unavailable, 2 is install required and 3 is available. */
  sdkStatus: number;
  /** The record types that the user allows in the dialog. */
  grantedTypes: string[];
  /** Values are in kilograms and metres, oldest first. */
  records: Partial<Record<RecordType, {value: number; time: string}[]>>;
  /** The code with which every read rejects. */
  readErrorCode?: string;
  requestedPermissions?: Permission[];
  isSettingsOpen?: boolean;
}

function createNativeError(code: string): Error {
  return Object.assign(new Error(`Health Connect call failed with code ${code}`), {code});
}

function createRecord(recordType: RecordType, value: number, time: string): object {
  const measurement =
    recordType === 'Weight'
      ? {weight: {inKilograms: value, inGrams: value * 1000, inPounds: value * 2.20462}}
      : {height: {inMeters: value, inInches: value * 39.3701, inFeet: value * 3.28084}};
  return {...measurement, time, metadata: {id: time, dataOrigin: 'com.example.scale'}};
}

export function createHealthConnectModule(state: HealthConnectState): object {
  let isInitialized = false;

  function requireClient(): void {
    if (!isInitialized) {
      throw createNativeError('CLIENT_NOT_INITIALIZED');
    }
  }

  async function getGrantedPermissions(): Promise<Permission[]> {
    requireClient();
    return state.grantedTypes
      .filter(recordType => recordType !== 'ReadHealthDataHistory')
      .map(recordType => ({accessType: 'read', recordType}));
  }

  return {
    getSdkStatus: async () => state.sdkStatus,
    async initialize() {
      if (state.sdkStatus !== 3) {
        throw createNativeError('SERVICE_UNAVAILABLE');
      }
      isInitialized = true;
      return true;
    },
    getGrantedPermissions,
    requestPermission(permissions: Permission[]) {
      state.requestedPermissions = permissions;
      return getGrantedPermissions();
    },
    async readRecords(recordType: RecordType, {timeRangeFilter, pageToken}: ReadOptions) {
      requireClient();
      const startTime = Date.parse(timeRangeFilter.startTime);
      const endTime = Date.parse(timeRangeFilter.endTime);
      const isRangeAllowed =
        endTime - startTime <= DEFAULT_HISTORY_MS ||
        state.grantedTypes.includes('ReadHealthDataHistory');
      if (state.readErrorCode || !state.grantedTypes.includes(recordType) || !isRangeAllowed) {
        throw createNativeError(state.readErrorCode ?? 'PERMISSION_ERROR');
      }
      const records = (state.records[recordType] ?? [])
        .filter(({time}) => Date.parse(time) >= startTime && Date.parse(time) < endTime)
        .map(({value, time}) => createRecord(recordType, value, time));
      const startIndex = Number(pageToken ?? 0);
      const endIndex = startIndex + PAGE_SIZE;
      return {
        records: records.slice(startIndex, endIndex),
        pageToken: endIndex < records.length ? String(endIndex) : null,
      };
    },
    openHealthConnectSettings() {
      state.isSettingsOpen = true;
    },
  };
}

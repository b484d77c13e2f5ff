import {Linking} from 'react-native';
import {
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  readRecords,
  requestPermission,
  SdkAvailabilityStatus,
  type RecordResult,
} from 'react-native-health-connect';
import {GUARANTEED_HISTORY_MS} from '../../domain/health/sampleMerge';
import type {HealthReading, StoreKind} from '../../models/healthSample';
import type {HealthAccess, HealthStore} from './healthStore';

type RecordType = 'Weight' | 'Height';
type Measurement = RecordResult<'Weight'> | RecordResult<'Height'>;

// Health Connect has no record type for BMI or age.
const RECORD_TYPES: Partial<Record<StoreKind, RecordType>> = {weight: 'Weight', height: 'Height'};
const INSTALL_URL = 'market://details?id=com.google.android.apps.healthdata';

export function createHealthConnectStore(): HealthStore {
  return {
    provider: 'healthConnect',

    async getAccess() {
      const availability = await getAvailability();
      if (availability !== 'available') {
        return {availability, readableKinds: []};
      }
      await initialize();
      const permissions = await getGrantedPermissions();
      const readableKinds = (['weight', 'height'] as const).filter(kind =>
        permissions.some(
          ({accessType, recordType}) => accessType === 'read' && recordType === RECORD_TYPES[kind],
        ),
      );
      return {availability, readableKinds};
    },

    async requestAccess() {
      await initialize();
      await requestPermission([
        {accessType: 'read', recordType: 'Weight'},
        {accessType: 'read', recordType: 'Height'},
        {accessType: 'read', recordType: 'ReadHealthDataHistory'},
      ]);
    },

    async readHistory(kind, startTime, endTime) {
      const recordType = RECORD_TYPES[kind];
      if (!recordType) {
        throw new RangeError(`kind must be weight or height on Health Connect, received ${kind}`);
      }
      await initialize();
      try {
        return await readAllPages(recordType, startTime, endTime);
      } catch (error) {
        // The library never reports whether the history permission is granted, and without it a
        // longer range is refused.
        const guaranteedStartTime = endTime - GUARANTEED_HISTORY_MS;
        if (startTime >= guaranteedStartTime || !isRangeRefusal(error)) {
          throw error;
        }
        return readAllPages(recordType, guaranteedStartTime, endTime);
      }
    },

    readAgeYears: async () => undefined,

    async openSettings() {
      if ((await getAvailability()) === 'available') {
        openHealthConnectSettings();
      } else {
        await Linking.openURL(INSTALL_URL);
      }
    },
  };
}

async function getAvailability(): Promise<HealthAccess['availability']> {
  switch (await getSdkStatus()) {
    case SdkAvailabilityStatus.SDK_AVAILABLE:
      return 'available';
    case SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED:
      return 'installRequired';
    default:
      return 'unavailable';
  }
}

/** The library maps Android's SecurityException and IllegalArgumentException to these codes. */
function isRangeRefusal(error: unknown): boolean {
  const {code} = error as {code?: string};
  return code === 'PERMISSION_ERROR' || code === 'ARGUMENT_VALIDATION_ERROR';
}

async function readAllPages(
  recordType: RecordType,
  startTime: number,
  endTime: number,
): Promise<HealthReading[]> {
  const timeRangeFilter = {
    operator: 'between',
    startTime: new Date(startTime).toISOString(),
    endTime: new Date(endTime).toISOString(),
  } as const;
  const readings: HealthReading[] = [];
  let pageToken: string | undefined;
  do {
    const page = await readRecords(recordType, {timeRangeFilter, ...(pageToken && {pageToken})});
    for (const record of page.records as Measurement[]) {
      const value = 'weight' in record ? record.weight.inKilograms : record.height.inMeters;
      readings.push({value, measuredAt: Date.parse(record.time)});
    }
    pageToken = page.pageToken;
  } while (pageToken);
  return readings;
}

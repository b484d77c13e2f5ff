import type {HealthStore} from '../../src/lib/health/healthStore';
import type {HealthReading, StoreKind} from '../../src/models/healthSample';

export const HEALTH_PERMISSIONS = ['grant', 'partial', 'deny'] as const;
export type HealthPermission = (typeof HEALTH_PERMISSIONS)[number];

export interface HealthStoreStandIn extends HealthStore {
  getPermission(): HealthPermission;
  /** Sets the user's choice in the system dialog or settings. `partial` grants weight only. */
  setPermission(permission: HealthPermission): void;
  setReadings(kind: StoreKind, readings: readonly HealthReading[]): void;
  /** Makes `readHistory` reject while `isFailing` is true. */
  setReadsFailing(isFailing: boolean): void;
  getOpenSettingsCount(): number;
}

const GRANTED_KINDS: Record<HealthPermission, StoreKind[]> = {
  grant: ['weight', 'height'],
  partial: ['weight'],
  deny: [],
};

/** Behaves like Health Connect, with one weight of 80 kg and one height of 1.8 m. */
export function createHealthStoreStandIn(
  initialPermission: HealthPermission = 'grant',
): HealthStoreStandIn {
  let permission = initialPermission;
  let areReadsFailing = false;
  let openSettingsCount = 0;
  const customReadings: Partial<Record<StoreKind, readonly HealthReading[]>> = {};

  return {
    provider: 'healthConnect',
    getAccess: async () => ({availability: 'available', readableKinds: GRANTED_KINDS[permission]}),
    requestAccess: async () => {},
    async readHistory(kind, startTime, endTime) {
      if (areReadsFailing || !GRANTED_KINDS[permission].includes(kind)) {
        throw new Error(`Health store stand-in refused to read kind ${kind}`);
      }
      const readings = customReadings[kind] ?? [
        {value: kind === 'weight' ? 80 : 1.8, measuredAt: endTime},
      ];
      return readings.filter(({measuredAt}) => measuredAt >= startTime && measuredAt <= endTime);
    },
    readAgeYears: async () => undefined,
    async openSettings() {
      openSettingsCount += 1;
    },
    getPermission: () => permission,
    setPermission(nextPermission) {
      permission = nextPermission;
    },
    setReadings(kind, readings) {
      customReadings[kind] = readings;
    },
    setReadsFailing(isFailing) {
      areReadsFailing = isFailing;
    },
    getOpenSettingsCount: () => openSettingsCount,
  };
}

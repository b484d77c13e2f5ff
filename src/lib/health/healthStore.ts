import type {HealthReading, StoreKind} from '../../models/healthSample';

export type HealthProvider = 'appleHealth' | 'healthConnect';

export interface HealthAccess {
  availability: 'available' | 'installRequired' | 'unavailable';
  /**
   * The kinds that `readHistory` accepts. HealthKit does not reveal a refusal: it lists every kind
   * here, and a refused one reads as empty.
   */
  readableKinds: readonly StoreKind[];
}

/** Read-only access to the platform's health store. */
export interface HealthStore {
  readonly provider: HealthProvider;
  /** Shows no dialog. */
  getAccess(): Promise<HealthAccess>;
  /** Shows the system's permission dialog. Resolves when it closes, whatever the user chose. */
  requestAccess(): Promise<void>;
  /**
   * Returns the readings between two epoch-millisecond times, in any order. The platform may omit
   * readings that are more than 30 days old.
   */
  readHistory(kind: StoreKind, startTime: number, endTime: number): Promise<HealthReading[]>;
  /** Returns undefined if the store has no birth date or does not share it. */
  readAgeYears(): Promise<number | undefined>;
  /** Opens the system screen where the user changes access or installs the store. */
  openSettings(): Promise<void>;
}

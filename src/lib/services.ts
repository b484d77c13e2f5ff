import type {Auth} from 'firebase/auth';
import type {Firestore} from 'firebase/firestore/lite';
import type {Functions} from 'firebase/functions';
import type {ComponentType, ReactElement} from 'react';
import type {Billing} from './billing/billing';
import type {Clock} from './clock';
import type {Connectivity} from './connectivity';
import type {FileAccess} from './files/fileAccess';
import type {HealthStore} from './health/healthStore';
import type {Reminders} from './reminders/reminders';
import type {KeyValueStorage} from './storage';

export interface FirebaseClients {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export interface PagerProps {
  pageIndex: number;
  onPageChange(pageIndex: number): void;
  /** One keyed element per page. */
  children: ReactElement[];
}

export interface TimePickerProps {
  /** `HH:mm`. */
  time: string;
  accessibilityLabel: string;
  onChange(time: string): void;
}

/** Everything that an entry point hands to `<App>`. */
export interface AppServices {
  firebase: FirebaseClients;
  storage: KeyValueStorage;
  clock: Clock;
  connectivity: Connectivity;
  healthStore: HealthStore;
  reminders: Reminders;
  billing: Billing;
  fileAccess: FileAccess;
  Pager: ComponentType<PagerProps>;
  TimePicker: ComponentType<TimePickerProps>;
}

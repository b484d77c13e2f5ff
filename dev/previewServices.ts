import AsyncStorage from '@react-native-async-storage/async-storage';
import {browserLocalPersistence} from 'firebase/auth';
import type {DevServices} from './devServices';
import {createEmulatorClients} from './emulatorClients';
import type {ServicePorts} from './emulators';
import {createBrowserFileAccess} from './standIns/browserFileAccess';
import {BrowserTimePicker} from './standIns/BrowserTimePicker';
import {createClockStandIn} from './standIns/clock';
import {createConnectivityStandIn} from './standIns/connectivity';
import {createFakeBilling} from './standIns/fakeBilling';
import {createHealthStoreStandIn, type HealthStoreStandIn} from './standIns/healthStore';
import {createPreviewReminders} from './standIns/previewReminders';
import {ScrollPager} from './standIns/ScrollPager';

export interface PreviewServices extends DevServices {
  healthStore: HealthStoreStandIn;
  reminders: ReturnType<typeof createPreviewReminders>;
}

export function createPreviewServices(ports: ServicePorts, startDate?: string): PreviewServices {
  return {
    firebase: createEmulatorClients({persistence: browserLocalPersistence, ports}),
    storage: AsyncStorage,
    clock: createClockStandIn(startDate),
    connectivity: createConnectivityStandIn(),
    healthStore: createHealthStoreStandIn(),
    reminders: createPreviewReminders(),
    billing: createFakeBilling(),
    fileAccess: createBrowserFileAccess(),
    Pager: ScrollPager,
    TimePicker: BrowserTimePicker,
  };
}

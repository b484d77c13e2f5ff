import AsyncStorage from '@react-native-async-storage/async-storage';
import {createSystemClock} from './clock';
import {createDeviceFileAccess} from './files/deviceFileAccess';
import {createPlatformHealthStore} from './health/platformHealthStore';
import {createNetInfoConnectivity} from './netInfoConnectivity';
import {createNotifeeReminders} from './reminders/notifeeReminders';
import type {AppServices} from './services';
import {NativePager} from './views/NativePager';
import {NativeTimePicker} from './views/NativeTimePicker';

/** Returns the adapters that use the phone itself. Call it once, at the top level of an entry. */
export function createDeviceServices(): Omit<AppServices, 'firebase' | 'billing'> {
  return {
    storage: AsyncStorage,
    clock: createSystemClock(),
    connectivity: createNetInfoConnectivity(),
    healthStore: createPlatformHealthStore(),
    reminders: createNotifeeReminders(),
    fileAccess: createDeviceFileAccess(),
    Pager: NativePager,
    TimePicker: NativeTimePicker,
  };
}

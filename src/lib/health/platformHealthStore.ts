import {Platform} from 'react-native';
import {createHealthConnectStore} from './healthConnectStore';
import {createHealthKitStore} from './healthKitStore';
import type {HealthStore} from './healthStore';

export function createPlatformHealthStore(): HealthStore {
  return Platform.OS === 'ios' ? createHealthKitStore() : createHealthConnectStore();
}

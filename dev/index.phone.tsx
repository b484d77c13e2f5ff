// uuid needs this polyfill, so it is imported first.
import 'react-native-get-random-values';
import 'expo';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {getReactNativePersistence} from 'firebase/auth';
import {AppRegistry} from 'react-native';
import '../global.css';
import {App} from '../src/App';
import {createDeviceServices} from '../src/lib/deviceServices';
import type {DevServices} from './devServices';
import {createEmulatorClients} from './emulatorClients';
import {getServicePorts, listEmulatorOrigins} from './emulators';
import {DevPanel} from './panel/DevPanel';
import {createClockStandIn} from './standIns/clock';
import {blockRequestsWhileOffline, createConnectivityStandIn} from './standIns/connectivity';
import {createFakeBilling} from './standIns/fakeBilling';

const ports = getServicePorts(0);
const deviceServices = createDeviceServices();
const services: DevServices = {
  ...deviceServices,
  firebase: createEmulatorClients({persistence: getReactNativePersistence(AsyncStorage), ports}),
  clock: createClockStandIn(),
  connectivity: createConnectivityStandIn(deviceServices.connectivity),
  billing: createFakeBilling(),
};
blockRequestsWhileOffline(services.connectivity, listEmulatorOrigins(ports));

AppRegistry.registerComponent('Tickset', () => () => (
  <>
    <App services={services} />
    <DevPanel services={services} />
  </>
));

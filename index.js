// uuid needs this polyfill, so it is imported first.
import 'react-native-get-random-values';
import 'expo';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {getReactNativePersistence} from 'firebase/auth';
import {AppRegistry} from 'react-native';
import './global.css';
import {App} from './src/App';
import {createStoreBilling} from './src/lib/billing/storeBilling';
import {createDeviceServices} from './src/lib/deviceServices';
import {createFirebaseClients} from './src/lib/firebaseClients';

const services = {
  ...createDeviceServices(),
  billing: createStoreBilling(),
  firebase: createFirebaseClients({
    settings: {
      apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      appId: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
    },
    persistence: getReactNativePersistence(AsyncStorage),
  }),
};

AppRegistry.registerComponent('Tickset', () => () => <App services={services} />);

import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {accountRoutes} from '../screens/account/routes';
import {coachRoutes} from '../screens/coach/routes';
import {exercisesRoutes} from '../screens/exercises/routes';
import {historyRoutes} from '../screens/history/routes';
import {importExportRoutes} from '../screens/importExport/routes';
import {learnRoutes} from '../screens/learn/routes';
import {paywallRoutes} from '../screens/paywall/routes';
import {profileRoutes} from '../screens/profile/routes';
import {progressRoutes} from '../screens/progress/routes';
import {sessionRoutes} from '../screens/session/routes';
import {workoutsRoutes} from '../screens/workouts/routes';
import {renderScreenLayout} from './screenLayout';
import {TabNavigator} from './TabNavigator';
import type {RootStackParamList} from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

const STACK_ROUTES = [
  ...sessionRoutes,
  ...historyRoutes,
  ...exercisesRoutes,
  ...workoutsRoutes,
  ...progressRoutes,
  ...coachRoutes,
  ...learnRoutes,
  ...paywallRoutes,
  ...profileRoutes,
  ...accountRoutes,
  ...importExportRoutes,
];

export function RootNavigator(): ReactElement {
  return (
    <Stack.Navigator screenLayout={renderScreenLayout} screenOptions={{headerShown: false}}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {STACK_ROUTES.map(route => (
        <Stack.Screen key={route.name} {...route} />
      ))}
    </Stack.Navigator>
  );
}

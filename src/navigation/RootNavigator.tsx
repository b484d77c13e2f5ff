import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useRef, type ReactElement} from 'react';
import {hideToast} from '../lib/toast';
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
import {renderLaunchLayout, renderScreenLayout} from './screenLayout';
import {TabNavigator} from './TabNavigator';
import type {RootStackParamList} from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

// From iOS 26 the back swipe starts anywhere by default, and would cancel a drag across a chart.
const SCREEN_OPTIONS = {headerShown: false, fullScreenGestureEnabled: false};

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
  const routeCount = useRef(1);

  // A toast belongs to the screen that a push covers. One that confirms a save outlives the pop.
  function hideToastOnPush({data: {state}}: {data: {state: {routes: unknown[]}}}): void {
    if (state.routes.length > routeCount.current) {
      hideToast();
    }
    routeCount.current = state.routes.length;
  }

  return (
    <Stack.Navigator
      screenListeners={{state: hideToastOnPush}}
      screenLayout={renderScreenLayout}
      screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Tabs" component={TabNavigator} layout={renderLaunchLayout} />
      {STACK_ROUTES.map(route => (
        <Stack.Screen key={route.name} {...route} />
      ))}
    </Stack.Navigator>
  );
}

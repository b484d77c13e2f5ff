import {createBottomTabNavigator, type BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {getCoachTab} from '../screens/coach/routes';
import {getProfileTab} from '../screens/profile/routes';
import {getProgressTab} from '../screens/progress/routes';
import {getTodayTab} from '../screens/today/routes';
import {getWorkoutsTab} from '../screens/workouts/routes';
import {FloatingTabBar} from './FloatingTabBar';
import {renderLaunchLayout, renderScreenLayout} from './screenLayout';
import type {TabParamList} from './types';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <FloatingTabBar {...props} />;
}

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenLayout={renderScreenLayout}
      screenOptions={{headerShown: false, freezeOnBlur: true}}>
      <Tab.Screen name="Today" getComponent={getTodayTab} layout={renderLaunchLayout} />
      <Tab.Screen name="Workouts" getComponent={getWorkoutsTab} />
      <Tab.Screen name="Progress" getComponent={getProgressTab} />
      <Tab.Screen name="Coach" getComponent={getCoachTab} />
      <Tab.Screen name="Profile" getComponent={getProfileTab} />
    </Tab.Navigator>
  );
}

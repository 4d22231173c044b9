import type { ReactElement } from 'react';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { HomeScreen } from '../screens/HomeScreen';
import { guardScreen } from './guardScreen';
import { later } from './later';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

const LATER_TABS = (['Topics', 'Statistics', 'Settings'] as const).map((name) => (
  <Tab.Screen key={name} name={name} component={later(name)} />
));

export function Tabs(): ReactElement {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={guardScreen}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name='Home' component={HomeScreen} />
      {LATER_TABS}
    </Tab.Navigator>
  );
}

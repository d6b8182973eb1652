import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { en } from '../locales/en';
import type { TabRoutes } from '../routes/routes';
import { SCREENS } from './screens';
import { TabBar } from './TabBar';
import { useTimeZoneFollowing } from './useTimeZoneFollowing';

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs(): ReactElement {
  useTimeZoneFollowing();
  const names = (Object.keys(en.common.tabs) as (keyof TabRoutes)[]).filter(
    (name) => name in SCREENS,
  );
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {names.map((name) => (
        <Tab.Screen key={name} name={name} component={SCREENS[name]} />
      ))}
    </Tab.Navigator>
  );
}

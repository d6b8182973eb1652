import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { CalendarScreen } from '../features/calendar/CalendarScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { TimetablesScreen } from '../features/timetables/list/TimetablesScreen';
import { TodayScreen } from '../features/today/TodayScreen';
import { ToolsScreen } from '../features/tools/ToolsScreen';
import type { TabRoutes } from '../routes/routes';
import { TabBar } from './TabBar';
import { useTimeZoneFollowing } from './useTimeZoneFollowing';

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs(): ReactElement {
  useTimeZoneFollowing();
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Calendar" component={CalendarScreen} />
      <Tab.Screen name="Timetables" component={TimetablesScreen} />
      <Tab.Screen name="Tools" component={ToolsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

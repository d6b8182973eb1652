import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo, type ReactElement } from 'react';

import { en } from '../locales/en';
import { actionFor, linkTo } from '../routes/links';
import type { Routes } from '../routes/routes';
import { useServices } from '../state/useStores';
import type { Palette } from '../theme/palettes';
import { usePalette } from '../theme/usePalette';
import { SCREENS } from './screens';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<Routes>();

/** iOS swipes back from anywhere, which would take the swipes that these screens are played with. */
const SWIPED = ['Character', 'Game'];

function navigationTheme({ dark, background }: Palette): Theme {
  return { ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background } };
}

export function RootNavigator(): ReactElement {
  const palette = usePalette();
  const theme = useMemo(() => navigationTheme(palette), [palette]);
  const { links, alerts } = useServices();
  const container = useNavigationContainerRef<Routes>();

  useEffect(() => {
    function open(link: string): void {
      const action = actionFor(link);
      if (action) container.dispatch(action);
    }
    const stops = [links.onOpen(open), alerts.onOpen((day) => open(linkTo.day(day)))];
    return () => stops.forEach((stop) => stop());
  }, [links, alerts, container]);

  const names = Object.keys(SCREENS).filter(
    (name) => !(name in en.common.tabs),
  ) as (keyof Routes)[];
  return (
    <NavigationContainer ref={container} theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        {names.map((name) => (
          <Stack.Screen
            key={name}
            name={name}
            component={SCREENS[name]}
            options={{ gestureEnabled: !SWIPED.includes(name) }}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

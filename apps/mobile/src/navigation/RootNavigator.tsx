import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo, type ReactElement } from 'react';

import { actionFor, linkTo } from '../routes/links';
import type { Routes } from '../routes/routes';
import { useServices } from '../state/useStores';
import type { Palette } from '../theme/palettes';
import { usePalette } from '../theme/usePalette';
import { SCREEN_NAMES, SCREENS } from './screens';

const Stack = createNativeStackNavigator<Routes>();

/** iOS swipes back from anywhere, which would take the swipes that these screens are played with. */
const SWIPED = ['Character', 'Game'];

function screenFor<Name extends keyof Routes>(name: Name): ReactElement {
  const options = { gestureEnabled: !SWIPED.includes(name) };
  return <Stack.Screen key={name} name={name} component={SCREENS[name]} options={options} />;
}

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

  return (
    <NavigationContainer ref={container} theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {SCREEN_NAMES.map(screenFor)}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

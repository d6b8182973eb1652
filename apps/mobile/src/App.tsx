import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { QuestionHost } from './components/dialogs/QuestionHost';
import { CrashGuard } from './features/startUp/CrashGuard';
import { StartUp } from './features/startUp/StartUp';
import { formatsFor } from './locales/formats';
import { FormatsContext } from './locales/useFormats';
import { RootNavigator } from './navigation/RootNavigator';
import type { Stores } from './state/stores';
import { StoresContext, useSettings } from './state/useStores';
import { paletteOf } from './theme/palettes';
import { PaletteContext } from './theme/usePalette';

export function App({ stores }: { stores: Stores }): ReactElement {
  return (
    <CrashGuard>
      <StoresContext value={stores}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <Appearance>
                <QuestionHost>
                  <StartUp>
                    <RootNavigator />
                  </StartUp>
                </QuestionHost>
              </Appearance>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoresContext>
    </CrashGuard>
  );
}

/** Hands the theme and formats to the shared components, which know nothing of the stores. */
function Appearance({ children }: { children: ReactNode }): ReactElement {
  const { theme, clock, weekStart, temperatureUnit } = useSettings();
  const palette = paletteOf(theme);
  const formats = useMemo(
    () => formatsFor({ clock, weekStart, temperatureUnit }),
    [clock, weekStart, temperatureUnit],
  );
  return (
    <PaletteContext value={palette}>
      <StatusBar style={palette.dark ? 'light' : 'dark'} />
      <FormatsContext value={formats}>{children}</FormatsContext>
    </PaletteContext>
  );
}

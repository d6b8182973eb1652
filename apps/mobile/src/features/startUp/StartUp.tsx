import { useFonts } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect, useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { en } from '../../locales/en';
import { useRecords, useStores } from '../../state/useStores';
import { useWeatherRefresh } from '../../state/useWeather';
import { FONT_FILES } from '../../theme/fontFiles';
import { Notices } from './Notices';
import { TroubleScreen } from './TroubleScreen';

interface Props {
  children: ReactNode;
}

/** Keeps the splash screen up until the fonts and the saved data have loaded. */
export function StartUp({ children }: Props): ReactElement | null {
  const records = useRecords();
  const status = useStore(records, (state) => state.status);
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);

  useEffect(() => {
    void records.load();
  }, [records]);

  if (status === 'loading' || !(fontsLoaded || fontError)) return null;
  if (status !== 'ready') return <TroubleScreen {...en.trouble[status]} onRetry={records.load} />;
  return <Running>{children}</Running>;
}

function Running({ children }: Props): ReactElement {
  const { moment, alerts } = useStores();
  // Before the first frame: the stores can outlive the screen, and still hold yesterday.
  useLayoutEffect(() => moment.run(), [moment]);
  useEffect(() => alerts.run(), [alerts]);
  useWeatherRefresh();
  useEffect(hideSplash, []);
  return <Notices>{children}</Notices>;
}

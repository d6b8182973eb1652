import { partsOf, type Day } from '@mistleaf/almanac/days/day';
import { useCallback, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { TabProps } from '../../routes/routes';
import { useServices } from '../../state/useStores';
import { SIZE } from '../../theme/tokens';
import { themedStyles } from '../../theme/usePalette';
import { DaySheet } from './DaySheet';
import { MonthView } from './month/MonthView';
import { WeatherStrip } from './month/WeatherStrip';
import { OverlayNotice } from './OverlayNotice';
import { RangeBar } from './RangeBar';
import { SwipeToStep } from './SwipeToStep';
import { useShownRange } from './useShownRange';
import { ViewBar } from './ViewBar';
import { WeekView } from './week/WeekView';
import { YearKey } from './year/YearKey';
import { YearView } from './year/YearView';

export function CalendarScreen({ route }: TabProps<'Calendar'>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { AdBanner, haptics } = useServices();
  const shown = useShownRange(route.params);
  const { view, range } = shown;
  const [heldDay, setHeldDay] = useState<Day | null>(null);

  const hold = useCallback(
    (day: Day) => {
      haptics.tick();
      setHeldDay(day);
    },
    [haptics],
  );

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.column}>
        <RangeBar shown={shown} />
        <ViewBar view={view} onChange={shown.setView} />
        <OverlayNotice />
        {view === 'month' ? <WeatherStrip /> : null}
        <SwipeToStep page={range.from} onStep={shown.step}>
          {view === 'month' ? <MonthView month={range} onHold={hold} /> : null}
          {view === 'week' ? <WeekView key={range.from} week={range} onHold={hold} /> : null}
          {view === 'year' ? (
            <YearView year={partsOf(range.from).year} onOpen={(day) => shown.show('month', day)} />
          ) : null}
        </SwipeToStep>
        {view === 'year' ? <YearKey /> : null}
        <AdBanner />
      </View>
      {heldDay ? <DaySheet day={heldDay} onClose={() => setHeldDay(null)} /> : null}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  screen: { flex: 1, alignItems: 'center', backgroundColor: palette.background },
  column: { flex: 1, width: '100%', maxWidth: SIZE.column, overflow: 'hidden' },
}));

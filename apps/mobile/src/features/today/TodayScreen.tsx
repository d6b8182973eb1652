import type { Day } from '@mistleaf/almanac/days/day';
import { localTimeOf } from '@mistleaf/almanac/days/wallClock';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useMeasuredSize, type Size } from '../../components/layout/useMeasuredSize';
import { markPage, markSeen } from '../../state/dailyPages';
import { useDayAgenda } from '../../state/useAgenda';
import { useNow, useRecords, useToday } from '../../state/useStores';
import { useLiveLook } from '../../state/useWeather';
import { withOpacity } from '../../theme/color';
import { MATERIALS } from '../../theme/materials';
import { themedStyles } from '../../theme/usePalette';
import { Beneath } from './beneath/Beneath';
import { Binding } from './Binding';
import { numeralSizeFor } from './sheet/numeralSize';
import { SheetBack } from './sheet/SheetBack';
import { SheetFront } from './sheet/SheetFront';
import { sheetPlans } from './sheetPlans';
import { Stub } from './tear/Stub';
import { TearOffSheet } from './tear/TearOffSheet';
import { useDayFacts } from './useDayFacts';

/** On a tablet the page keeps the shape of a leaf. On a phone it takes the whole width. */
const LEAF_SHAPE = 0.62;
const WIDEST_PHONE = 480;

export function TodayScreen(): ReactElement {
  const styles = useStyles();
  const day = useToday();
  const focused = useIsFocused();
  const [room, measure] = useMeasuredSize();
  const width = Math.min(room.width, Math.max(WIDEST_PHONE, room.height * LEAF_SHAPE));
  return (
    <View style={styles.screen}>
      {focused ? <StatusBar style="light" /> : null}
      <Binding />
      <View onLayout={measure} style={styles.room}>
        <DayPage key={day} day={day} size={{ width, height: room.height }} />
      </View>
    </View>
  );
}

function DayPage({ day, size }: { day: Day; size: Size }): ReactElement {
  const styles = useStyles();
  const records = useRecords();
  const facts = useDayFacts(day);
  const look = useLiveLook();
  const plans = sheetPlans(useDayAgenda(day), localTimeOf(useNow()));
  const numeralSize = numeralSizeFor(size, plans.length);

  function noteTorn(): void {
    markPage(records, day, 'torn');
    markSeen(records, day, look);
  }

  return (
    <View style={[styles.page, { width: size.width }]}>
      <Beneath facts={facts} plans={plans} look={look} page={size} />
      <Stub day={day} width={size.width} />
      {facts.page.torn ? null : (
        <TearOffSheet
          sheet={size}
          front={<SheetFront facts={facts} plans={plans} numeralSize={numeralSize} />}
          back={<SheetBack facts={facts} numeralSize={numeralSize} width={size.width} />}
          onGone={noteTorn}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
  room: { flex: 1, alignItems: 'center' },
  page: {
    flex: 1,
    overflow: 'hidden',
    backgroundColor: palette.surface,
    boxShadow: `0 0 8px ${withOpacity(MATERIALS.shadow, 0.25)}`,
  },
}));

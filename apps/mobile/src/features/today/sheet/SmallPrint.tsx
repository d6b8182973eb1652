import { sunTimesOn } from '@mistleaf/almanac/sky/sun';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MoonDisc } from '../../../components/marks/MoonDisc';
import { Text } from '../../../components/text/Text';
import { useFormats } from '../../../locales/useFormats';
import { dotted } from '../../../locales/words/dotted';
import { animalYear, lunarLabel } from '../../../locales/words/lunarWords';
import { sunLabel } from '../../../locales/words/skyWords';
import { useSettings } from '../../../state/useStores';
import { useLiveLook } from '../../../state/useWeather';
import { SPACE } from '../../../theme/tokens';
import type { DayFacts } from '../useDayFacts';

/** Under the weekday: the holiday, the moon and the sun. */
export function SmallPrint({
  facts: { day, lunar, holiday, red },
}: {
  facts: DayFacts;
}): ReactElement {
  const { location, lunarCalendar } = useSettings();
  const { moonPhase } = useLiveLook();
  const formats = useFormats();
  const sun = useMemo(() => location && sunTimesOn(day, location), [day, location]);
  return (
    <View style={styles.notes}>
      {holiday ? (
        <Text variant="label" tone={red ? 'red' : 'ink'} centered>
          {holiday}
        </Text>
      ) : null}
      {lunar ? (
        <View style={styles.lunar}>
          <MoonDisc phase={moonPhase} size={14} />
          <Text variant="caption" centered style={styles.shrinking}>
            {dotted(lunarLabel(lunar), animalYear(lunar.year, lunarCalendar))}
          </Text>
        </View>
      ) : null}
      {sun ? (
        <Text variant="small" tone="softInk" centered>
          {dotted(location?.label, sunLabel(sun, formats))}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  notes: {
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: SPACE.m,
    paddingTop: 2,
    paddingBottom: SPACE.m,
  },
  lunar: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  shrinking: { flexShrink: 1 },
});

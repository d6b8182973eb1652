import { partsOf, weekdayOf } from '@mistleaf/almanac/days/day';
import { FORECAST_DAYS } from '@mistleaf/almanac/weather/forecast';
import type { WeatherDay } from '@mistleaf/almanac/weather/weatherDay';
import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { WEATHER_ICONS } from '../../../components/days/weatherIcons';
import { Icon } from '../../../components/marks/Icon';
import { TightText } from '../../../components/text/TightText';
import { en } from '../../../locales/en';
import { useFormats } from '../../../locales/useFormats';
import { shortWeekdayName, weekdayAndDate } from '../../../locales/words/dateWords';
import { dotted } from '../../../locales/words/dotted';
import { updatedLabel } from '../../../locales/words/skyWords';
import { useSettings, useToday } from '../../../state/useStores';
import { useOutlook } from '../../../state/useWeather';
import { SIZE, SPACE } from '../../../theme/tokens';
import { themedStyles } from '../../../theme/usePalette';

/** On a shorter screen the strip leaves out the lows, to give the month their room. */
const LOWS_FROM_HEIGHT = 700;

export const WeatherStrip = memo(function WeatherStrip(): ReactElement | null {
  const styles = useStyles();
  const formats = useFormats();
  const today = useToday();
  const { location } = useSettings();
  const { days, updatedAt } = useOutlook();
  const showLow = useWindowDimensions().height >= LOWS_FROM_HEIGHT;
  if (!updatedAt) return null;
  return (
    <View style={[styles.strip, showLow && styles.roomy]}>
      <View style={styles.days}>
        {days.slice(0, FORECAST_DAYS).map((weather) => (
          <DayWeather
            key={weather.date}
            weather={weather}
            isToday={weather.date === today}
            showLow={showLow}
          />
        ))}
      </View>
      <TightText tone="softInk" style={styles.source}>
        {dotted(location?.label, updatedLabel(updatedAt, today, formats))}
      </TightText>
    </View>
  );
});

interface DayProps {
  weather: WeatherDay;
  isToday: boolean;
  showLow: boolean;
}

function DayWeather({ weather, isToday, showLow }: DayProps): ReactElement {
  const styles = useStyles();
  const { temperature, temperatureRange } = useFormats();
  const { date, condition, tMin, tMax } = weather;
  const shortDay = `${shortWeekdayName(weekdayOf(date))} ${partsOf(date).dayOfMonth}`;
  const label = [weekdayAndDate(date), en.sky.conditions[condition], temperatureRange(weather)];
  return (
    <View accessible role="img" aria-label={label.join(', ')} style={styles.day}>
      <TightText
        variant={isToday ? 'label' : 'small'}
        tone={isToday ? 'accent' : 'softInk'}
        adjustsFontSizeToFit
        style={styles.date}
      >
        {isToday ? en.dates.today : shortDay}
      </TightText>
      <Icon
        shape={WEATHER_ICONS[condition]}
        tone={isToday ? 'accent' : 'ink'}
        size={SIZE.smallIcon}
      />
      <TightText style={styles.figure}>{temperature(tMax)}</TightText>
      {showLow ? (
        <TightText tone="softInk" style={styles.figure}>
          {temperature(tMin)}
        </TightText>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  strip: { borderBottomWidth: StyleSheet.hairlineWidth, borderColor: palette.line },
  roomy: { paddingTop: SPACE.xs, paddingBottom: 2, gap: 2 },
  days: { flexDirection: 'row' },
  day: { flex: 1, alignItems: 'center' },
  date: { fontSize: 9.5, lineHeight: 13, letterSpacing: -0.4 },
  figure: { fontSize: 10, lineHeight: 13 },
  source: { fontSize: 9, lineHeight: 11, paddingHorizontal: SPACE.m, textAlign: 'right' },
}));

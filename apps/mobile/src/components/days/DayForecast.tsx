import type { WeatherDay } from '@mistleaf/almanac/weather/weatherDay';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { en } from '../../locales/en';
import { useFormats } from '../../locales/useFormats';
import { SIZE, SPACE } from '../../theme/tokens';
import { Icon } from '../marks/Icon';
import { Text } from '../text/Text';
import { WEATHER_ICONS } from './weatherIcons';

/** One day's sky and temperatures, on a line. */
export function DayForecast({ weather }: { weather: WeatherDay }): ReactElement {
  const range = useFormats().temperatureRange(weather);
  const label = `${en.sky.conditions[weather.condition]}, ${range}`;
  return (
    <View accessible role="img" aria-label={label} style={styles.line}>
      <Icon shape={WEATHER_ICONS[weather.condition]} tone="softInk" size={SIZE.smallIcon} />
      <Text variant="small" tone="softInk">
        {range}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
});

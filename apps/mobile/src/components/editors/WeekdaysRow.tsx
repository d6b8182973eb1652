import { weekdaysFrom } from '@mistleaf/almanac/days/ranges';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useFormats } from '../../locales/useFormats';
import { shortWeekdayName, weekdayName } from '../../locales/words/dateWords';
import { RADIUS, SIZE, SPACE, TIGHT_TEXT_SCALE } from '../../theme/tokens';
import { themedStyles } from '../../theme/usePalette';
import type { FieldProps } from '../controls/fieldProps';
import { Tappable } from '../controls/Tappable';
import { FieldError } from '../rows/FieldError';
import { Hairline } from '../rows/Hairline';
import { Text } from '../text/Text';

interface Props extends FieldProps<number[]> {
  error?: string;
}

export function WeekdaysRow({ label, value, onChange, error }: Props): ReactElement {
  const styles = useStyles();
  const { weekStart } = useFormats();

  function toggle(weekday: number): void {
    const others = value.filter((each) => each !== weekday);
    onChange(value.includes(weekday) ? others : [...others, weekday].sort());
  }

  return (
    <View style={styles.row}>
      <Hairline />
      <View role="group" aria-label={label} style={styles.days}>
        {weekdaysFrom(weekStart).map((weekday) => {
          const chosen = value.includes(weekday);
          return (
            <Tappable
              key={weekday}
              role="checkbox"
              aria-label={weekdayName(weekday)}
              aria-checked={chosen}
              onPress={() => toggle(weekday)}
              style={styles.target}
            >
              <View style={[styles.chip, chosen && styles.chosen]}>
                <Text
                  variant="small"
                  tone={chosen ? 'onAccent' : 'ink'}
                  maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
                  centered
                >
                  {shortWeekdayName(weekday)}
                </Text>
              </View>
            </Tappable>
          );
        })}
      </View>
      <FieldError message={error} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.xs },
  // On the narrowest phones, seven targets reach into the margins.
  days: { flexDirection: 'row', justifyContent: 'center', marginHorizontal: -3 },
  target: { flex: 1, minWidth: SIZE.denseTouch, paddingHorizontal: 3, paddingVertical: 6 },
  chip: { paddingVertical: 10, borderRadius: RADIUS.large, backgroundColor: palette.accentWash },
  chosen: { backgroundColor: palette.accent },
}));

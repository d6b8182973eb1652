import { addDays, partsOf, type Day } from '@mistleaf/almanac/days/day';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Tappable } from '../../components/controls/Tappable';
import { Icon } from '../../components/marks/Icon';
import { Text } from '../../components/text/Text';
import { en } from '../../locales/en';
import { FONT, SIZE, TIGHT_TEXT_SCALE } from '../../theme/tokens';

const STEPS = [
  { count: -1, icon: ChevronLeft, label: en.calendar.previous.day, flexDirection: 'row' },
  { count: 1, icon: ChevronRight, label: en.calendar.next.day, flexDirection: 'row-reverse' },
] as const;

interface Props {
  day: Day;
  onChange: (day: Day) => void;
}

/** Each arrow shows the date that it leads to, so that neither is taken for Back. */
export function DayStepper({ day, onChange }: Props): ReactElement[] {
  return STEPS.map(({ count, icon, label, flexDirection }) => {
    const other = addDays(day, count);
    return (
      <Tappable
        key={label}
        aria-label={label}
        onPress={() => onChange(other)}
        style={[styles.step, { flexDirection }]}
      >
        <Icon shape={icon} tone="accent" size={SIZE.smallIcon} />
        <Text
          variant="label"
          tone="accent"
          maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
          style={styles.date}
        >
          {partsOf(other).dayOfMonth}
        </Text>
      </Tappable>
    );
  });
}

const styles = StyleSheet.create({
  step: {
    width: SIZE.denseTouch,
    height: SIZE.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
  date: { fontFamily: FONT.serif },
});

import { makeDay, partsOf } from '@mistleaf/almanac/days/day';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { IconButton } from '../../components/controls/IconButton';
import { Tappable } from '../../components/controls/Tappable';
import { Dialog } from '../../components/dialogs/Dialog';
import { Icon } from '../../components/marks/Icon';
import { MonthChooser } from '../../components/pickers/MonthChooser';
import { TightText } from '../../components/text/TightText';
import { en } from '../../locales/en';
import { SIZE, SPACE } from '../../theme/tokens';
import type { ShownRange } from './useShownRange';
import { monthsLabel } from './viewRanges';

/** On a narrower screen, "September 2027" in display type would not fit beside the arrows. */
const DISPLAY_TYPE_FROM_WIDTH = 375;

export function RangeBar({ shown }: { shown: ShownRange }): ReactElement {
  const { view, day, show, showToday, step } = shown;
  const [choosing, setChoosing] = useState(false);

  function choose(year: number, month: number): void {
    setChoosing(false);
    show(view === 'week' ? 'week' : 'month', makeDay(year, month, 1));
  }

  return (
    <View style={styles.bar}>
      <Title shown={shown} onPress={() => setChoosing(true)} />
      <IconButton icon={ChevronLeft} label={en.calendar.previous[view]} onPress={() => step(-1)} />
      <Tappable aria-label={en.calendar.goToToday} onPress={showToday} style={styles.today}>
        <TightText variant="label" tone="accent">
          {en.dates.today}
        </TightText>
      </Tappable>
      <IconButton icon={ChevronRight} label={en.calendar.next[view]} onPress={() => step(1)} />
      {choosing ? (
        <Dialog title={en.calendar.goToMonth} onClose={() => setChoosing(false)}>
          <MonthChooser around={day} onChoose={choose} />
        </Dialog>
      ) : null}
    </View>
  );
}

function Title({ shown, onPress }: { shown: ShownRange; onPress: () => void }): ReactElement {
  const roomy = useWindowDimensions().width >= DISPLAY_TYPE_FROM_WIDTH;
  const year = `${partsOf(shown.range.to).year}`;
  const months = shown.view === 'year' ? null : monthsLabel(shown.range);
  return (
    <Tappable
      aria-label={months ? `${months} ${year}` : year}
      aria-live="polite"
      accessibilityHint={en.calendar.goToMonth}
      onPress={onPress}
      style={styles.title}
    >
      <View style={styles.words}>
        <TightText variant={roomy ? 'display' : 'heading'} style={styles.name}>
          {months ?? year}
        </TightText>
        {months ? (
          <TightText variant={roomy ? 'caption' : 'small'} tone="softInk">
            {year}
          </TightText>
        ) : null}
      </View>
      <View style={styles.caret}>
        <Icon shape={ChevronDown} tone="softInk" size={SPACE.m} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row' },
  title: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 2, paddingLeft: SPACE.m },
  words: { flexShrink: 1, flexDirection: 'row', alignItems: 'baseline', gap: 6 },
  caret: { marginTop: SPACE.s },
  name: { flexShrink: 1 },
  today: { minWidth: SIZE.denseTouch, alignItems: 'center', justifyContent: 'center' },
});

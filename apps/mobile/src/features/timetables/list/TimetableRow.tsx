import { slotInCell, slotsOf } from '@mistleaf/almanac/timetables/classes';
import { periodsByTime } from '@mistleaf/almanac/timetables/periods';
import type { Timetable } from '@mistleaf/almanac/timetables/timetable';
import { TIMETABLE_WEEKDAYS, weekLetter } from '@mistleaf/almanac/timetables/weekLetter';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tappable } from '../../../components/controls/Tappable';
import { Icon } from '../../../components/marks/Icon';
import { Text } from '../../../components/text/Text';
import { standingLabel } from '../../../locales/words/timetableWords';
import { useAppNavigation } from '../../../routes/routes';
import { useTable, useToday } from '../../../state/useStores';
import { SIZE, SPACE } from '../../../theme/tokens';
import { usePalette } from '../../../theme/usePalette';

interface Props {
  timetable: Timetable;
}

export function TimetableRow({ timetable }: Props): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  return (
    <Tappable
      onPress={() => navigation.navigate('TimetableEditor', { timetableId: timetable.id })}
      style={styles.row}
    >
      <Miniature timetable={timetable} />
      <View style={styles.words}>
        <Text variant="title" numberOfLines={2}>
          {timetable.name}
        </Text>
        <Text variant="caption" tone="softInk">
          {standingLabel(timetable, today)}
        </Text>
      </View>
      <Icon shape={ChevronRight} tone="softInk" size={SIZE.smallIcon} />
    </Tappable>
  );
}

/** This week's grid in its colours alone, by which one timetable is told from another. */
function Miniature({ timetable }: Props): ReactElement {
  const { pigments, line } = usePalette();
  const slots = slotsOf(timetable, useTable('slots'));
  const week = weekLetter(useToday(), timetable.anchorA);
  return (
    <View aria-hidden style={styles.miniature}>
      {periodsByTime(timetable.periods).map(({ index }) => (
        <View key={index} style={styles.period}>
          {TIMETABLE_WEEKDAYS.map((weekday) => {
            const slot = slotInCell(timetable, slots, { week, weekday, periodIndex: index });
            const backgroundColor = slot ? pigments[slot.color] : line;
            return <View key={weekday} style={[styles.cell, { backgroundColor }]} />;
          })}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.l, padding: SPACE.l },
  words: { flex: 1, gap: 2 },
  miniature: { width: 55, height: 44, gap: 1, opacity: 0.75 },
  period: { flex: 1, flexDirection: 'row', gap: 1 },
  cell: { flex: 1, borderRadius: 1.5 },
});

import type { AgendaItem, ClassItem } from '@mistleaf/almanac/agenda/agendaItem';
import type { Day } from '@mistleaf/almanac/days/day';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tappable } from '../../../components/controls/Tappable';
import { AgendaRow } from '../../../components/rows/AgendaRow';
import { Text } from '../../../components/text/Text';
import { en } from '../../../locales/en';
import { useFormats } from '../../../locales/useFormats';
import { briefLabel } from '../../../locales/words/agendaWords';
import { useAppNavigation } from '../../../routes/routes';
import { useTodoTick } from '../../../state/useAgenda';
import { SIZE, SPACE } from '../../../theme/tokens';
import { usePalette } from '../../../theme/usePalette';

/** Besides its classes, which are all shown. The rest are in the day's list. */
const MOST_PLANS = 6;

export function WeekItems({ day, items }: { day: Day; items: AgendaItem[] }): ReactElement {
  const navigation = useAppNavigation();
  const tick = useTodoTick();
  const leftOut = new Set<AgendaItem>(
    items.filter(({ kind }) => kind !== 'class').slice(MOST_PLANS),
  );
  const shown = items.filter((item) => !leftOut.has(item));
  return (
    <View style={styles.items}>
      {shown.map((item) =>
        item.kind === 'class' ? (
          <ClassLine key={item.key} item={item} />
        ) : (
          <AgendaRow key={item.key} item={item} onTick={tick} compact />
        ),
      )}
      {leftOut.size > 0 ? (
        <Tappable onPress={() => navigation.navigate('DayList', { day })} style={styles.more}>
          <Text variant="label" tone="accent">
            {en.agenda.more(leftOut.size)}
          </Text>
        </Tappable>
      ) : null}
    </View>
  );
}

/** Smaller than a plan's row, so that a school day does not fill the screen. */
function ClassLine({ item }: { item: ClassItem }): ReactElement {
  const { pigments } = usePalette();
  const formats = useFormats();
  return (
    <View accessible style={styles.classLine}>
      <View style={[styles.dot, { backgroundColor: pigments[item.color] }]} />
      <Text variant="caption" numberOfLines={1} style={styles.subject}>
        {item.title}
      </Text>
      <Text variant="small" tone="softInk" numberOfLines={1} style={styles.timetable}>
        {item.timetable.name}
      </Text>
      <Text variant="caption" tone="softInk">
        {briefLabel(item, formats)}
      </Text>
    </View>
  );
}

const DOT_SIZE = 4;

const styles = StyleSheet.create({
  items: { paddingBottom: SPACE.s },
  more: { minHeight: SIZE.denseTouch, justifyContent: 'center', paddingLeft: SIZE.touch },
  classLine: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 2,
    paddingRight: SPACE.l,
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE,
    marginHorizontal: (SIZE.touch - DOT_SIZE) / 2,
  },
  subject: { flexShrink: 1 },
  timetable: { flex: 1, minWidth: 64, marginHorizontal: SPACE.s },
});

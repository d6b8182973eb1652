import type { AgendaItem, TodoItem } from '@mistleaf/almanac/agenda/agendaItem';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormats } from '../../locales/useFormats';
import { briefLabel, detailLabel } from '../../locales/words/agendaWords';
import { openItem } from '../../routes/openItem';
import { useAppNavigation } from '../../routes/routes';
import { SIZE, SPACE } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { Checkbox } from '../controls/Checkbox';
import { Tappable } from '../controls/Tappable';
import { Icon } from '../marks/Icon';
import { Text } from '../text/Text';
import { Hairline } from './Hairline';

export const COMPACT_ROW_HEIGHT = SIZE.denseTouch;

interface Props {
  item: AgendaItem;
  onTick: (item: TodoItem, done: boolean) => void;
  /** On one line and with no hairline, as printed on the day's sheet. */
  compact?: boolean;
}

/** An event, to-do, class or phone-calendar item. A tap opens its editor, if it has one. */
export function AgendaRow({ item, onTick, compact }: Props): ReactElement {
  const { pigments } = usePalette();
  const navigation = useAppNavigation();
  const words = <Words item={item} compact={compact} />;
  return (
    <View style={[styles.row, compact && styles.compactRow]}>
      {compact ? null : <Hairline />}
      {item.kind === 'todo' ? (
        <Checkbox label={item.title} value={item.done} onChange={(done) => onTick(item, done)} />
      ) : (
        <View style={[styles.mark, { backgroundColor: pigments[item.color] }]} />
      )}
      {item.kind === 'phone' ? (
        <View accessible style={styles.body}>
          {words}
        </View>
      ) : (
        <Tappable onPress={() => openItem(navigation, item)} style={styles.body}>
          {words}
        </Tappable>
      )}
    </View>
  );
}

function Words({ item, compact }: Omit<Props, 'onTick'>): ReactElement {
  const formats = useFormats();
  const todo = item.kind === 'todo' ? item : null;
  const detail = compact ? briefLabel(item, formats) : detailLabel(item, formats);
  return (
    <>
      <View style={[styles.words, compact && styles.oneLine]}>
        <Text
          tone={todo?.done ? 'softInk' : 'ink'}
          numberOfLines={compact ? 1 : 3}
          style={[styles.title, todo?.done && styles.done]}
        >
          {item.title}
        </Text>
        {detail ? (
          <Text
            variant="caption"
            tone={todo?.overdue && !todo.done ? 'red' : 'softInk'}
            style={styles.detail}
          >
            {detail}
          </Text>
        ) : null}
      </View>
      {todo && todo.todo.priority !== 'none' ? (
        <Icon
          shape={Flag}
          size={SIZE.smallIcon}
          tone={todo.todo.priority === 'high' ? 'red' : 'softInk'}
          bold={todo.todo.priority === 'high'}
        />
      ) : null}
    </>
  );
}

const MARK_WIDTH = 4;

const styles = StyleSheet.create({
  row: { minHeight: SIZE.row, flexDirection: 'row', alignItems: 'center', paddingRight: SPACE.l },
  compactRow: { minHeight: COMPACT_ROW_HEIGHT },
  mark: {
    width: MARK_WIDTH,
    height: 20,
    borderRadius: MARK_WIDTH,
    marginHorizontal: (SIZE.touch - MARK_WIDTH) / 2,
  },
  body: { flex: 1, alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  words: { flex: 1, paddingVertical: SPACE.s },
  oneLine: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.s,
  },
  title: { flexShrink: 1 },
  detail: { flexShrink: 0 },
  done: { textDecorationLine: 'line-through' },
});

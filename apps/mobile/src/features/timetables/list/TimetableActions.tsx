import type { Timetable } from '@mistleaf/almanac/timetables/timetable';
import { movedInList } from '@mistleaf/almanac/timetables/timetableList';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../components/controls/IconButton';
import { Hairline } from '../../../components/rows/Hairline';
import { en } from '../../../locales/en';
import { useAppNavigation } from '../../../routes/routes';
import { useRecords, useTable } from '../../../state/useStores';
import { useDeleteTimetable } from '../deleting';

const words = en.timetables.list;

interface Props {
  timetable: Timetable;
  /** Its place in the list, from 0. */
  place: number;
}

export function TimetableActions({ timetable, place }: Props): ReactElement {
  const navigation = useAppNavigation();
  const records = useRecords();
  const timetables = useTable('timetables');
  const deleteTimetable = useDeleteTimetable();
  const { id, name } = timetable;

  function moveTo(newPlace: number): void {
    records.put('timetables', ...movedInList(timetables, timetable, newPlace));
  }

  return (
    <View style={styles.actions}>
      <Hairline />
      <IconButton
        icon={ArrowUp}
        label={words.moveUp(name)}
        disabled={place === 0}
        onPress={() => moveTo(place - 1)}
      />
      <IconButton
        icon={ArrowDown}
        label={words.moveDown(name)}
        disabled={place === timetables.length - 1}
        onPress={() => moveTo(place + 1)}
      />
      <IconButton
        icon={Pencil}
        label={words.rename(name)}
        onPress={() => navigation.navigate('TimetableSettings', { timetableId: id })}
      />
      <IconButton
        icon={Trash}
        tone="red"
        label={words.delete(name)}
        onPress={() => deleteTimetable(timetable)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', justifyContent: 'space-around' },
});

import { inListOrder } from '@mistleaf/almanac/timetables/timetableList';
import Plus from 'lucide-react-native/icons/plus';
import Table2 from 'lucide-react-native/icons/table-2';
import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Button } from '../../../components/controls/Button';
import { IconButton } from '../../../components/controls/IconButton';
import { EmptyState } from '../../../components/page/EmptyState';
import { FixedPage } from '../../../components/page/Page';
import { Group } from '../../../components/rows/Group';
import { en } from '../../../locales/en';
import type { TabProps } from '../../../routes/routes';
import { useServices, useTable } from '../../../state/useStores';
import { SIZE, SPACE } from '../../../theme/tokens';
import { TimetableActions } from './TimetableActions';
import { TimetableRow } from './TimetableRow';

const words = en.timetables.list;

export function TimetablesScreen({ navigation }: TabProps<'Timetables'>): ReactElement {
  const timetables = inListOrder(useTable('timetables'));
  const { newId } = useServices();
  const [editing, setEditing] = useState(false);

  function create(): void {
    setEditing(false);
    navigation.navigate('TimetableSettings', { timetableId: newId() });
  }

  const editButton = (
    <Button
      look="plain"
      label={editing ? en.common.done : words.edit}
      onPress={() => setEditing(!editing)}
    />
  );
  return (
    <FixedPage
      title={en.common.tabs.Timetables}
      left={timetables.length > 0 ? editButton : null}
      right={<IconButton icon={Plus} label={words.add} onPress={create} />}
    >
      <FlatList
        data={timetables}
        contentContainerStyle={styles.list}
        renderItem={({ item, index }) => (
          <Group>
            <TimetableRow timetable={item} />
            {editing ? <TimetableActions timetable={item} place={index} /> : null}
          </Group>
        )}
        ListEmptyComponent={
          <EmptyState
            icon={Table2}
            {...words.empty}
            action={{ label: words.createFirst, onPress: create }}
          />
        }
      />
    </FixedPage>
  );
}

const styles = StyleSheet.create({
  list: { gap: SIZE.groupGap, paddingTop: SPACE.xs, paddingBottom: SPACE.xl },
});

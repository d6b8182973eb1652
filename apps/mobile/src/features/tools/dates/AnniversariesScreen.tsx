import Cake from 'lucide-react-native/icons/cake';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, type ReactElement } from 'react';
import { FlatList } from 'react-native';

import { optionsOf } from '../../../components/controls/fieldProps';
import { IconButton } from '../../../components/controls/IconButton';
import { useAsk } from '../../../components/dialogs/useAsk';
import { EmptyState } from '../../../components/page/EmptyState';
import { FixedPage } from '../../../components/page/Page';
import { ListedRow } from '../../../components/rows/ListedRow';
import { en } from '../../../locales/en';
import type { ScreenProps } from '../../../routes/routes';
import { useSettings, useTable, useToday } from '../../../state/useStores';
import { anniversariesOf } from './anniversaries';
import { AnniversaryRow } from './AnniversaryRow';

const words = en.tools.anniversaries;

const KINDS = optionsOf(['birthday', 'memorial'], en.editors.event.kinds);

export function AnniversariesScreen({ navigation }: ScreenProps<'Anniversaries'>): ReactElement {
  const events = useTable('events');
  const today = useToday();
  const { lunarCalendar } = useSettings();
  const anniversaries = useMemo(
    () => anniversariesOf(events, today, lunarCalendar),
    [events, today, lunarCalendar],
  );
  const ask = useAsk();

  async function add(): Promise<void> {
    const kind = await ask({ title: words.add, answers: KINDS });
    if (kind) navigation.navigate('EventEditor', { day: today, kind });
  }

  return (
    <FixedPage
      title={en.tools.names.Anniversaries}
      right={
        anniversaries.length > 0 ? <IconButton icon={Plus} label={words.add} onPress={add} /> : null
      }
    >
      <FlatList
        data={anniversaries}
        keyExtractor={({ event }) => event.id}
        renderItem={({ item, index }) => (
          <ListedRow index={index} count={anniversaries.length}>
            <AnniversaryRow {...item} />
          </ListedRow>
        )}
        ListEmptyComponent={
          <EmptyState
            icon={Cake}
            title={words.emptyTitle}
            message={words.emptyMessage}
            action={{ label: words.add, onPress: add }}
          />
        }
      />
    </FixedPage>
  );
}

import { seriesOf } from '@mistleaf/almanac/events/occurrences';
import Cake from 'lucide-react-native/icons/cake';
import Flower from 'lucide-react-native/icons/flower';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, type ReactElement } from 'react';
import { FlatList } from 'react-native';

import { optionsOf } from '../../../components/choice';
import { useAsk } from '../../../components/dialogs/useAsk';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { FixedPage } from '../../../components/Page';
import { LinkRow } from '../../../components/rows/LinkRow';
import { mediumDate, weekdayAndDate } from '../../../locales/dateWords';
import { en } from '../../../locales/en';
import { dotted } from '../../../locales/en/common';
import { lunarLabel } from '../../../locales/lunarWords';
import { useAppNavigation, type ScreenProps } from '../../../routes/routes';
import { useSettings, useTable, useToday } from '../../../state/useStores';
import { anniversariesOf, type Anniversary } from './anniversaries';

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
        renderItem={({ item }) => <AnniversaryRow {...item} />}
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

function AnniversaryRow({ event, day, daysToGo }: Anniversary): ReactElement {
  const navigation = useAppNavigation();
  const { lunar } = seriesOf(event);
  const isOver = daysToGo < 0;
  return (
    <LinkRow
      icon={event.kind === 'birthday' ? Cake : Flower}
      label={event.title}
      detail={dotted(isOver ? mediumDate(day) : weekdayAndDate(day), lunar && lunarLabel(lunar))}
      value={isOver ? words.past : en.tools.daysToGo(daysToGo)}
      onPress={() => navigation.navigate('EventEditor', { eventId: event.id, day })}
    />
  );
}

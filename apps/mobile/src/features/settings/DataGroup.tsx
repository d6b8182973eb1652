import { localDayOf } from '@mistleaf/almanac/days/day';
import { icsText } from '@mistleaf/almanac/ics/icsText';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CalendarArrowUp from 'lucide-react-native/icons/calendar-arrow-up';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { useAsk } from '../../components/dialogs/useAsk';
import { Group } from '../../components/rows/Group';
import { LinkRow } from '../../components/rows/LinkRow';
import { TaskRow } from '../../components/tasks/TaskRow';
import { en } from '../../locales/en';
import { useAppNavigation } from '../../routes/routes';
import { useStores } from '../../state/useStores';

const words = en.settings;

export function DataGroup(): ReactElement {
  const navigation = useAppNavigation();
  const { services, records } = useStores();
  const ask = useAsk();

  async function exportEvents(): Promise<void> {
    const events = records.rows('events');
    if (events.length === 0) {
      void ask({ title: words.ics.label, message: words.ics.nothing, answers: [] });
      return;
    }
    const now = services.clock.now();
    const { lunarCalendar } = records.settings();
    await services.files.share({
      name: `Mistleaf-${localDayOf(now)}.ics`,
      mimeType: 'text/calendar',
      bytes: new TextEncoder().encode(icsText(events, { now, lunarCalendar })),
    });
  }

  return (
    <Group title={words.data}>
      <LinkRow
        icon={Lock}
        label={en.backup.make.title}
        detail={words.backUpDetail}
        onPress={() => navigation.navigate('BackupExport')}
      />
      <LinkRow
        icon={ArchiveRestore}
        label={en.backup.restore.title}
        detail={words.restoreDetail}
        onPress={() => navigation.navigate('BackupRestore')}
      />
      <TaskRow
        icon={CalendarArrowUp}
        label={words.ics.label}
        detail={words.ics.detail}
        job={exportEvents}
        describeFailure={() => words.ics.failed}
      />
    </Group>
  );
}

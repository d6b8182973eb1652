import { slotsOf } from '@mistleaf/almanac/timetables/classes';
import type { Timetable } from '@mistleaf/almanac/timetables/timetable';
import { weekLetter, type WeekLetter } from '@mistleaf/almanac/timetables/weekLetter';
import Clock from 'lucide-react-native/icons/clock';
import Settings2 from 'lucide-react-native/icons/settings-2';
import { useState, type ReactElement } from 'react';

import { IconButton } from '../../../components/controls/IconButton';
import { Segmented } from '../../../components/controls/Segmented';
import { GonePage } from '../../../components/editors/GonePage';
import { EmptyState } from '../../../components/page/EmptyState';
import { FixedPage, Inset } from '../../../components/page/Page';
import { Text } from '../../../components/text/Text';
import { en } from '../../../locales/en';
import { dotted } from '../../../locales/words/dotted';
import { standingLabel } from '../../../locales/words/timetableWords';
import { useAppNavigation, type ScreenProps } from '../../../routes/routes';
import { useTable, useToday } from '../../../state/useStores';
import { Grid } from './Grid';

const words = en.timetables.grid;

const LETTERS: WeekLetter[] = ['A', 'B'];

export function TimetableEditorScreen({ route }: ScreenProps<'TimetableEditor'>): ReactElement {
  const timetable = useTable('timetables').find(({ id }) => id === route.params.timetableId);
  return timetable ? (
    <GridPage key={timetable.id} timetable={timetable} />
  ) : (
    <GonePage title={en.timetables.gone} />
  );
}

function GridPage({ timetable }: { timetable: Timetable }): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  const slots = slotsOf(timetable, useTable('slots'));
  const thisWeek = weekLetter(today, timetable.anchorA);
  const [week, setWeek] = useState(thisWeek);
  const timetableId = timetable.id;

  const openSettings = (): void => navigation.navigate('TimetableSettings', { timetableId });
  const weeks = LETTERS.map((value) => ({
    value,
    label: dotted(en.timetables.week(value), value === thisWeek && words.thisWeek),
  }));

  return (
    <FixedPage
      title={timetable.name}
      right={
        <IconButton icon={Settings2} label={en.timetables.settings.title} onPress={openSettings} />
      }
    >
      <Inset>
        {timetable.twoWeek ? (
          <Segmented label={words.weeks} options={weeks} value={week} onChange={setWeek} />
        ) : null}
        <Text variant="small" tone="softInk" centered>
          {slots.length === 0 && timetable.periods.length > 0
            ? words.hint
            : standingLabel(timetable, today)}
        </Text>
      </Inset>
      {timetable.periods.length > 0 ? (
        <Grid
          timetable={timetable}
          slots={slots}
          week={week}
          onOpen={(cell) => navigation.navigate('ClassEditor', { timetableId, ...cell })}
        />
      ) : (
        <EmptyState
          icon={Clock}
          {...words.noPeriods}
          action={{ label: words.setPeriods, onPress: openSettings }}
        />
      )}
    </FixedPage>
  );
}

import { partsOf } from '@mistleaf/almanac/days/day';
import {
  hasHolidaysIn,
  longWeekendsOf,
  yearWithMargins,
} from '@mistleaf/almanac/longWeekends/longWeekends';
import { COVERED_YEARS } from '@mistleaf/almanac/lunar/lunarCalendar';
import { NO_REGION } from '@mistleaf/almanac/settings/settings';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import { useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';

import { EmptyState } from '../../components/page/EmptyState';
import { Notice } from '../../components/page/Notice';
import { FixedPage } from '../../components/page/Page';
import { Group, GroupTitle } from '../../components/rows/Group';
import { StepperRow } from '../../components/rows/StepperRow';
import { SwitchRow } from '../../components/rows/SwitchRow';
import { en } from '../../locales/en';
import { useAppNavigation } from '../../routes/routes';
import { useHolidays } from '../../state/useHolidays';
import { useSettings, useToday } from '../../state/useStores';
import { RunRow } from './RunRow';

export function LongWeekendsScreen(): ReactElement {
  const words = en.longWeekends;
  const today = useToday();
  const [year, setYear] = useState(partsOf(today).year);
  const [bridge, setBridge] = useState(false);
  const holidays = useHolidays(yearWithMargins(year));
  const known = hasHolidaysIn(year, holidays);
  const runs = longWeekendsOf(year, holidays, { bridge });

  const controls = (
    <>
      <Group>
        <StepperRow
          label={words.year}
          text={`${year}`}
          value={year}
          onChange={setYear}
          least={COVERED_YEARS.first}
          most={COVERED_YEARS.last}
        />
        <SwitchRow
          label={words.bridge}
          detail={words.bridgeHint}
          value={bridge}
          onChange={setBridge}
        />
      </Group>
      {known ? <GroupTitle title={words.found(runs.length)} /> : <NoHolidays year={year} />}
    </>
  );

  return (
    <FixedPage title={words.title}>
      <FlatList
        data={runs}
        keyExtractor={({ from }) => from}
        renderItem={({ item }) => <RunRow run={item} />}
        ListHeaderComponent={controls}
        ListEmptyComponent={
          <EmptyState icon={TreePalm} title={words.none} message={words.noneHint} />
        }
      />
    </FixedPage>
  );
}

function NoHolidays({ year }: { year: number }): ReactElement {
  const navigation = useAppNavigation();
  const { region } = useSettings();
  if (region !== NO_REGION) return <Notice message={en.longWeekends.noHolidays(year)} />;
  const openSettings = (): void => navigation.popTo('Tabs', { screen: 'Settings' });
  return (
    <Notice
      message={en.longWeekends.noRegion}
      action={{ label: en.common.tabs.Settings, onPress: openSettings }}
    />
  );
}

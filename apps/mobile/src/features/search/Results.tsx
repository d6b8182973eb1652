import type { Day } from '@mistleaf/almanac/days/day';
import { createSearch, type Search } from '@mistleaf/almanac/search/createSearch';
import type { SearchResult } from '@mistleaf/almanac/search/searchEntries';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useMemo, type ReactElement } from 'react';
import { SectionList } from 'react-native';

import { EmptyState } from '../../components/page/EmptyState';
import { GroupTitle } from '../../components/rows/Group';
import { ListedRow } from '../../components/rows/ListedRow';
import { en } from '../../locales/en';
import { useLargeTable } from '../../state/useLargeTable';
import { useSettings, useTable, useToday } from '../../state/useStores';
import { ResultRow } from './ResultRow';

/** Each keystroke starts a new list, so few rows are drawn beyond those in sight. */
const SCREENS_KEPT = 3;

export const Results = memo(function Results({ query }: { query: string }): ReactElement | null {
  const search = useSearch();
  const today = useToday();
  if (query === '') return null;
  return (
    <SectionList
      key={query}
      sections={sectionsOf(search(query), today)}
      renderSectionHeader={({ section }) => <GroupTitle title={section.title} />}
      renderItem={({ item, index, section }) => (
        <ListedRow index={index} count={section.data.length}>
          <ResultRow result={item} />
        </ListedRow>
      )}
      ListEmptyComponent={
        <EmptyState icon={SearchX} title={en.search.nothing} message={en.search.nothingHint} />
      }
      windowSize={SCREENS_KEPT}
      stickySectionHeadersEnabled={false}
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
});

function useSearch(): Search {
  const events = useLargeTable('events');
  const todos = useLargeTable('todos');
  const timetables = useTable('timetables');
  const slots = useTable('slots');
  const { lunarCalendar } = useSettings();
  const today = useToday();
  return useMemo(
    () => createSearch({ events, todos, timetables, slots }, { lunarCalendar, today }),
    [events, todos, timetables, slots, lunarCalendar, today],
  );
}

/** Each section starts nearest to today, so that years of old plans cannot bury the next one. */
function sectionsOf(
  results: SearchResult[],
  today: Day,
): { title: string; data: SearchResult[] }[] {
  const isPast = ({ day }: SearchResult): boolean => day !== null && day < today;
  return [
    { title: en.search.ahead, data: results.filter((result) => !isPast(result)) },
    { title: en.search.past, data: results.filter(isPast).reverse() },
  ].filter(({ data }) => data.length > 0);
}

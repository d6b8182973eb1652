import { freshPage, paintingIdOf, type DailyPage } from '@mistleaf/almanac/dailyPage/dailyPage';
import type { Day } from '@mistleaf/almanac/days/day';
import type { Look } from '@mistleaf/almanac/paintings/look';

import type { Records } from './records';
import { useTable } from './useStores';

function pageOn(day: Day, pages: readonly DailyPage[]): DailyPage {
  return pages.find(({ date }) => date === day) ?? freshPage(day);
}

export function useDailyPage(day: Day): DailyPage {
  return pageOn(day, useTable('pages'));
}

export function markPage(records: Records, day: Day, mark: 'torn' | 'characterDone'): void {
  records.put('pages', { ...pageOn(day, records.rows('pages')), [mark]: true });
}

/** Puts the day's painting in the album, unless it is there already. */
export function markSeen(records: Records, day: Day, look: Look): void {
  const paintingId = paintingIdOf(day);
  if (records.rows('sightings').some((sighting) => sighting.paintingId === paintingId)) return;
  records.put('sightings', { paintingId, date: day, look });
}

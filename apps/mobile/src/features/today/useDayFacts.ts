import type { DayNotes } from '@mistleaf/almanac/agenda/dayNotes';
import type { DailyPage } from '@mistleaf/almanac/dailyPage/dailyPage';
import type { Day } from '@mistleaf/almanac/days/day';
import { paintingOf, type Character } from '@mistleaf/almanac/paintings/catalogue';

import { dotted } from '../../locales/words/dotted';
import { useDailyPage } from '../../state/dailyPages';
import { useNotesOn } from '../../state/useDayNotes';

/** What the sheet prints, and the caption repeats once the sheet has gone. */
export interface DayFacts extends DayNotes {
  page: DailyPage;
  /** Empty on an ordinary day. */
  holiday: string;
  character: Character;
}

export function useDayFacts(day: Day): DayFacts {
  const notes = useNotesOn(day);
  const page = useDailyPage(day);
  return {
    ...notes,
    page,
    holiday: dotted(...notes.holidayNames),
    character: paintingOf(page.paintingId).character,
  };
}

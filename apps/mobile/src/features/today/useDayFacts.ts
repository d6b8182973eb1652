import type { DailyPage } from '@mistleaf/almanac/dailyPage/dailyPage';
import type { Day } from '@mistleaf/almanac/days/day';
import { isRedDay } from '@mistleaf/almanac/holidays/daysOff';
import type { LunarDate } from '@mistleaf/almanac/lunar/lunarCalendar';
import { lunarDateOf } from '@mistleaf/almanac/lunar/lunarDate';
import { paintingOf, type Character } from '@mistleaf/almanac/paintings/catalogue';
import { termOn, type TermSpan } from '@mistleaf/almanac/solarTerms/solarTerms';

import { dotted } from '../../locales/en/common';
import { useDailyPage } from '../../state/dailyPages';
import { useHolidays } from '../../state/useHolidays';
import { useSettings } from '../../state/useStores';

/** What the sheet prints, and the caption repeats once the sheet has gone. */
export interface DayFacts {
  day: Day;
  page: DailyPage;
  lunar: LunarDate | null;
  term: TermSpan;
  /** Empty on an ordinary day. */
  holiday: string;
  red: boolean;
  character: Character;
}

export function useDayFacts(day: Day): DayFacts {
  const { lunarCalendar } = useSettings();
  const page = useDailyPage(day);
  const holidays = useHolidays({ from: day, to: day });
  return {
    day,
    page,
    lunar: lunarDateOf(day, lunarCalendar),
    term: termOn(day),
    holiday: dotted(...holidays.map(({ name }) => name)),
    red: isRedDay(day, holidays),
    character: paintingOf(page.paintingId).character,
  };
}

import { isRedDay } from '../dailyPage/redDay';
import type { Day } from '../days/day';
import type { Holiday } from '../holidays/holiday';
import type { LunarCalendar, LunarDate } from '../lunar/lunarCalendar';
import { lunarDateOf } from '../lunar/lunarDate';
import { termStartingOn } from '../solarTerms/solarTerms';
import type { Stamp } from '../stamps/stamp';

/** What a calendar prints on a day, apart from its plans. */
export interface DayNotes {
  day: Day;
  lunar: LunarDate | null;
  /** The longitude of the solar term that starts on the day, if one does. */
  newTerm: number | null;
  holidayNames: string[];
  makeUpWorkday: boolean;
  red: boolean;
  stampId: number | null;
}

interface Sources {
  lunarCalendar: LunarCalendar;
  holidays: readonly Holiday[];
  stamps: readonly Stamp[];
}

export function notesOn(day: Day, { lunarCalendar, holidays, stamps }: Sources): DayNotes {
  const listed = holidays.filter(({ date }) => date === day);
  const holidayNames = listed.filter(({ isDayOff }) => isDayOff).map(({ name }) => name);
  return {
    day,
    lunar: lunarDateOf(day, lunarCalendar),
    newTerm: termStartingOn(day),
    holidayNames,
    makeUpWorkday: listed.length > 0 && holidayNames.length === 0,
    red: isRedDay(day, listed),
    stampId: stamps.find(({ date }) => date === day)?.stampId ?? null,
  };
}

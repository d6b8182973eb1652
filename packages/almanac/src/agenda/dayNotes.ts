import type { Day } from '../days/day';
import { isMakeUpWorkday, isRedDay } from '../holidays/daysOff';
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
  /** As the holiday list has them. It names a make-up workday too. */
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
  return {
    day,
    lunar: lunarDateOf(day, lunarCalendar),
    newTerm: termStartingOn(day),
    holidayNames: listed.map(({ name }) => name),
    makeUpWorkday: isMakeUpWorkday(day, listed),
    red: isRedDay(day, listed),
    stampId: stamps.find(({ date }) => date === day)?.stampId ?? null,
  };
}

import { partsOf, weekdayOf } from '@mistleaf/almanac/days/day';
import type { LunarDate } from '@mistleaf/almanac/lunar/lunarCalendar';

import { longDate, monthName, weekdayName } from '../../locales/words/dateWords';
import { holidayLabel } from '../../locales/words/dayNoteWords';
import { dotted } from '../../locales/words/dotted';
import { lunarLabel } from '../../locales/words/lunarWords';
import { termNameOn } from '../../locales/words/termNames';
import type { Color } from '../../theme/color';
import { notesFor, type Snapshot } from '../snapshot';

interface TodayWords {
  numeral: string;
  month: string;
  weekday: string;
  lunarDate: LunarDate | null;
  /** Empty outside the lunar tables. */
  lunar: string;
  /** The holiday, or else the solar term. */
  occasion: string;
  /** Of the numeral and the weekday. */
  color: Color;
  spoken: string;
}

export function todayWords(snapshot: Snapshot): TodayWords {
  const { today, palette } = snapshot;
  const { month, dayOfMonth } = partsOf(today);
  const notes = notesFor(snapshot, today);
  const lunar = notes.lunar ? lunarLabel(notes.lunar) : '';
  const occasion = holidayLabel(notes) || termNameOn(today).english;
  return {
    numeral: `${dayOfMonth}`,
    month: monthName(month),
    weekday: weekdayName(weekdayOf(today)),
    lunarDate: notes.lunar,
    lunar,
    occasion,
    color: notes.red ? palette.red : palette.ink,
    spoken: dotted(longDate(today), lunar, occasion),
  };
}

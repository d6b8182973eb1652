import { localDayOf, type Day } from '@mistleaf/almanac/days/day';
import { extraDaysOf, movedTo, type Timing } from '@mistleaf/almanac/days/timing';
import { dayPart, timePart } from '@mistleaf/almanac/days/wallClock';
import { timingDraftOf, type TimingDraft } from '@mistleaf/almanac/events/timingDraft';
import type { LunarCalendar } from '@mistleaf/almanac/lunar/lunarCalendar';
import { parseQuickAdd, type QuickAdd } from '@mistleaf/almanac/quickAdd/parseQuickAdd';
import { firstOccurrence } from '@mistleaf/almanac/repeats/nearestDays';
import { NO_REPEAT, type RepeatRule } from '@mistleaf/almanac/repeats/repeatRule';
import { samePattern } from '@mistleaf/almanac/repeats/rulePattern';
import type { Settings } from '@mistleaf/almanac/settings/settings';

import type { Faults } from '../../components/editors/faults';
import { repeatFault, timingFault, titleFault } from '../../components/editors/fieldRules';

export interface QuickDraft {
  text: string;
  /** What the text says. The fields below differ from it once the user has adjusted them. */
  reading: QuickAdd;
  /** A day that was chosen, not typed, and the words for a date that it overruled. */
  chosen: { day: Day; dateWords?: string } | null;
  title: string;
  timing: TimingDraft;
  repeat: RepeatRule;
}

/** Today is not held as chosen, so that "9am", typed at noon, goes on tomorrow. */
export function blankQuickDraft(day: Day | undefined, now: Date): QuickDraft {
  const reading = parseQuickAdd('', now);
  const chosen = day && day !== localDayOf(now) ? { day } : null;
  const timing = movedTo(timingDraftOf(reading), dayFor(reading, chosen));
  return { text: '', reading, chosen, title: '', timing, repeat: NO_REPEAT };
}

/** An adjusted field stays as it was set, until the text says something new about it. */
export function withText(
  draft: QuickDraft,
  text: string,
  now: Date,
  clock: Settings['clock'],
): QuickDraft {
  const reading = parseQuickAdd(text, now, clock);
  const { title, repeat = NO_REPEAT } = reading;
  return {
    ...draft,
    text,
    reading,
    title: title === draft.reading.title ? draft.title : title,
    timing: timingFor(reading, draft),
    repeat: sameRule(repeat, draft.reading.repeat ?? NO_REPEAT) ? draft.repeat : repeat,
  };
}

export function withAdjustedTiming(draft: QuickDraft, timing: TimingDraft): QuickDraft {
  const day = dayPart(timing.start);
  if (day === dayPart(draft.timing.start)) return { ...draft, timing };
  return { ...draft, timing, chosen: { day, dateWords: draft.reading.dateWords } };
}

function dayFor({ dateWords, start }: QuickAdd, chosen: QuickDraft['chosen']): Day {
  return chosen && (!dateWords || dateWords === chosen.dateWords) ? chosen.day : dayPart(start);
}

function timingFor(reading: QuickAdd, draft: QuickDraft): TimingDraft {
  const hours = sameHours(reading, draft.reading) ? draft.timing : timingDraftOf(reading);
  return movedTo(hours, dayFor(reading, draft.chosen));
}

function sameHours(one: Timing, other: Timing): boolean {
  return (
    timePart(one.start) === timePart(other.start) &&
    timePart(one.end) === timePart(other.end) &&
    extraDaysOf(one) === extraDaysOf(other)
  );
}

function sameRule(one: RepeatRule, other: RepeatRule): boolean {
  return samePattern(one, other) && one.until === other.until;
}

/** Undefined if its repeat would end before it begins. */
export function firstDateOf(
  { timing, repeat }: QuickDraft,
  calendar: LunarCalendar,
): Day | undefined {
  return firstOccurrence({ firstDay: dayPart(timing.start), repeat }, calendar);
}

export function quickFaults(draft: QuickDraft, calendar: LunarCalendar): Faults<QuickDraft> {
  return {
    title: titleFault(draft.title),
    timing: timingFault(draft.timing),
    repeat: repeatFault(draft.repeat, firstDateOf(draft, calendar) !== undefined),
  };
}

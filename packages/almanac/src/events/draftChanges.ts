// The changes to a draft that reach beyond their own field.
import { dayPart } from '../days/wallClock';
import type { LunarCalendar } from '../lunar/lunarCalendar';
import { lunarDateOf } from '../lunar/lunarDate';
import { NO_REPEAT, type RepeatRule, type RepeatType } from '../repeats/repeatRule';
import { ruleFollowing } from '../repeats/rulePattern';
import type { DateMode, EventKind } from './event';
import type { EventDraft } from './eventDraft';
import { withAllDay, type TimingDraft } from './timingDraft';

const YEARLY: Record<DateMode, RepeatType> = { solar: 'yearly', lunar: 'lunarYearly' };

function isYearly({ repeat, dateMode }: EventDraft): boolean {
  return repeat.type === YEARLY[dateMode];
}

function yearlyRule(draft: EventDraft, dateMode: DateMode): RepeatRule {
  return { ...(isYearly(draft) ? draft.repeat : NO_REPEAT), type: YEARLY[dateMode] };
}

/** On the day that was opened it is the saved one, which this year may only come near. */
function withLunarDateOfStart(
  draft: EventDraft,
  opened: EventDraft,
  calendar: LunarCalendar,
): EventDraft {
  if (draft.dateMode === 'solar') return { ...draft, lunar: null };
  const day = dayPart(draft.timing.start);
  if (opened.lunar && day === dayPart(opened.timing.start))
    return { ...draft, lunar: opened.lunar };
  const date = lunarDateOf(day, calendar);
  return { ...draft, lunar: date && { month: date.month, day: date.day, leap: date.leap } };
}

/** An ordinary event that becomes a birthday or a memorial also becomes all-day and yearly. */
export function withKind(draft: EventDraft, kind: EventKind): EventDraft {
  if (draft.kind !== 'normal' || kind === 'normal') return { ...draft, kind };
  const repeat = yearlyRule(draft, draft.dateMode);
  return { ...draft, kind, repeat, timing: withAllDay(draft.timing, true) };
}

/** The day stays. Only a yearly repeat has its like in the other calendar. */
export function withDateMode(
  draft: EventDraft,
  dateMode: DateMode,
  opened: EventDraft,
  calendar: LunarCalendar,
): EventDraft {
  if (dateMode === draft.dateMode) return draft;
  const repeat = isYearly(draft) ? yearlyRule(draft, dateMode) : NO_REPEAT;
  return withLunarDateOfStart({ ...draft, dateMode, repeat }, opened, calendar);
}

/** A new first day takes the lunar date along, and the rule that the editor was `opened` with. */
export function withTiming(
  draft: EventDraft,
  timing: TimingDraft,
  opened: EventDraft,
  calendar: LunarCalendar,
): EventDraft {
  const move = { from: dayPart(draft.timing.start), to: dayPart(timing.start) };
  if (move.from === move.to) return { ...draft, timing };

  const origin = { day: dayPart(opened.timing.start), repeat: opened.repeat };
  const repeat = ruleFollowing(draft.repeat, move, origin);
  return withLunarDateOfStart({ ...draft, timing, repeat }, opened, calendar);
}

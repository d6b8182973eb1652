// The changes to a draft that reach beyond their own field.
import { dayPart } from '../days/wallClock';
import type { LunarCalendar } from '../lunar/lunarCalendar';
import { lunarDateOf } from '../lunar/lunarDate';
import { isRepeating, NO_REPEAT, type RepeatRule, type RepeatType } from '../repeats/repeatRule';
import { ruleFollowing } from '../repeats/rulePattern';
import type { DateMode, EventKind } from './event';
import type { EventDraft } from './eventDraft';
import { withAllDay, type TimingDraft } from './timingDraft';

const YEARLY: Record<DateMode, RepeatType> = { solar: 'yearly', lunar: 'lunarYearly' };

function isYearly({ type }: RepeatRule): boolean {
  return type === YEARLY.solar || type === YEARLY.lunar;
}

/** Only a yearly repeat has its like in the other calendar. Any other is set aside, not lost. */
function withRepeatInMode(draft: EventDraft): EventDraft {
  const { repeat, solarRepeat, dateMode } = draft;
  if (isYearly(repeat)) return { ...draft, repeat: { ...repeat, type: YEARLY[dateMode] } };
  const rule = isRepeating(repeat) ? repeat : solarRepeat;
  if (dateMode === 'lunar') return { ...draft, repeat: NO_REPEAT, solarRepeat: rule };
  return { ...draft, repeat: rule, solarRepeat: NO_REPEAT };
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

/** An ordinary event is all-day and yearly for as long as it is a birthday or a memorial. */
export function withKind(draft: EventDraft, kind: EventKind): EventDraft {
  if (kind === 'normal') return { ...asOrdinaryAgain(draft), kind };
  return { ...(draft.kind === 'normal' ? asAnniversary(draft) : draft), kind };
}

function asAnniversary(draft: EventDraft): EventDraft {
  const { repeat, timing, dateMode } = draft;
  return {
    ...draft,
    repeat: isYearly(repeat) ? repeat : { ...NO_REPEAT, type: YEARLY[dateMode] },
    timing: withAllDay(timing, true),
    asOrdinary: { repeat, allDay: timing.allDay },
  };
}

function asOrdinaryAgain(draft: EventDraft): EventDraft {
  if (!draft.asOrdinary) return draft;
  const { repeat, allDay } = draft.asOrdinary;
  const timing = withAllDay(draft.timing, allDay);
  return withRepeatInMode({ ...draft, repeat, timing, asOrdinary: null });
}

/** The day stays. */
export function withDateMode(
  draft: EventDraft,
  dateMode: DateMode,
  opened: EventDraft,
  calendar: LunarCalendar,
): EventDraft {
  if (dateMode === draft.dateMode) return draft;
  return withLunarDateOfStart(withRepeatInMode({ ...draft, dateMode }), opened, calendar);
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
  const follow = (rule: RepeatRule): RepeatRule => ruleFollowing(rule, move, origin);
  const { repeat, solarRepeat, asOrdinary } = draft;
  const rules = {
    repeat: follow(repeat),
    solarRepeat: follow(solarRepeat),
    asOrdinary: asOrdinary && { ...asOrdinary, repeat: follow(asOrdinary.repeat) },
  };
  return withLunarDateOfStart({ ...draft, ...rules, timing }, opened, calendar);
}

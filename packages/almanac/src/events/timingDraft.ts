import { addDays, laterOf, type Day } from '../days/day';
import { extraDaysOf, type Timing } from '../days/timing';
import {
  addMinutes,
  dayPart,
  makeTime,
  minutesBetween,
  timePart,
  timeParts,
  wallClockAt,
  type Time,
  type WallClock,
} from '../days/wallClock';

/** A start and an end in the editor. */
export interface TimingDraft extends Timing {
  /** The times that it goes back to when all-day is switched off. */
  hours: { start: Time; end: Time };
}

const USUAL_HOURS = { start: '09:00', end: '10:00' };
const LAST_HOUR = 23;

export function timingDraftOf({ allDay, start, end }: Timing): TimingDraft {
  const hours = allDay ? USUAL_HOURS : { start: timePart(start), end: timePart(end) };
  return { allDay, start, end, hours };
}

/** An hour in the morning, or the next whole hour if the day is today. */
export function usualTimingOn(day: Day, now: WallClock): TimingDraft {
  const nextHour = Math.min(timeParts(timePart(now)).hour + 1, LAST_HOUR);
  const start = wallClockAt(day, day === dayPart(now) ? makeTime(nextHour, 0) : USUAL_HOURS.start);
  return timingDraftOf({ allDay: false, start, end: addMinutes(start, 60) });
}

export function withAllDay(timing: TimingDraft, allDay: boolean): TimingDraft {
  if (allDay === timing.allDay) return timing;
  return allDay ? asWholeDays(timing) : asTimed(timing);
}

function asWholeDays(timed: TimingDraft): TimingDraft {
  const start = dayPart(timed.start);
  return { ...timingDraftOf(timed), allDay: true, start, end: addDays(start, extraDaysOf(timed)) };
}

function asTimed({ start, end, hours }: TimingDraft): TimingDraft {
  const lastDay = hours.end === '00:00' ? addDays(end, 1) : end;
  const endDay = hours.end < hours.start ? laterOf(lastDay, addDays(start, 1)) : lastDay;
  return {
    allDay: false,
    start: wallClockAt(start, hours.start),
    end: wallClockAt(endDay, hours.end),
    hours,
  };
}

/** The end moves too, so that it lasts as long. */
export function withStartTime(timed: TimingDraft, time: Time): TimingDraft {
  const start = wallClockAt(dayPart(timed.start), time);
  return { ...timed, start, end: addMinutes(timed.end, minutesBetween(timed.start, start)) };
}

export function withEndDay(timing: TimingDraft, day: Day): TimingDraft {
  return { ...timing, end: timing.allDay ? day : wallClockAt(day, timePart(timing.end)) };
}

export function withEndTime(timed: TimingDraft, time: Time): TimingDraft {
  return { ...timed, end: wallClockAt(dayPart(timed.end), time) };
}

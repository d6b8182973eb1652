import { addDays, laterOf, type Day } from '../days/day';
import { MINUTES_PER_DAY } from '../days/durations';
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
/** 22:00 to 1:00 is a night. 9:00 to 8:00 is more likely a slip. */
const LONGEST_NIGHT_MINUTES = 12 * 60;

export function timingDraftOf({ allDay, start, end }: Timing): TimingDraft {
  const hours = allDay ? USUAL_HOURS : { start: timePart(start), end: timePart(end) };
  return { allDay, start, end, hours };
}

/** The next whole hour, or the time itself if the day has none left. */
function startAfter(time: Time): Time {
  const { hour } = timeParts(time);
  return hour < LAST_HOUR ? makeTime(hour + 1, 0) : time;
}

/** An hour in the morning, or one that is still to come if the day is today. */
export function usualTimingOn(day: Day, now: WallClock): TimingDraft {
  const time = day === dayPart(now) ? startAfter(timePart(now)) : USUAL_HOURS.start;
  const start = wallClockAt(day, time);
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
  return { ...timed, end: wallClockAt(endDayFor(timed, time), time) };
}

/** An event of under a day ends when the clock next shows the time. A longer one keeps its last day. */
function endDayFor({ start, end }: Timing, time: Time): Day {
  if (minutesBetween(start, end) >= MINUTES_PER_DAY) return dayPart(end);
  if (time > timePart(start)) return dayPart(start);
  const nextDay = addDays(dayPart(start), 1);
  const isOneNight = minutesBetween(start, wallClockAt(nextDay, time)) <= LONGEST_NIGHT_MINUTES;
  return isOneNight ? nextDay : dayPart(end);
}

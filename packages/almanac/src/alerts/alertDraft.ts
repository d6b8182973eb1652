import { MINUTES_PER_DAY } from '../days/durations';
import type { EventAlert } from '../events/event';

/** An alert in the editor. It holds a lead for each sort of event, so switching all-day loses none. */
export interface AlertDraft {
  on: boolean;
  timedLead: number;
  allDayLead: number;
}

const HOUR = 60;
const DAY = MINUTES_PER_DAY;

/** Leads that serve the same purpose, the shortest first. An all-day event starts at midnight. */
const COUNTERPARTS = [
  { timedLead: 10, allDayLead: -9 * HOUR },
  { timedLead: DAY, allDayLead: DAY - 18 * HOUR },
  { timedLead: 2 * DAY, allDayLead: 2 * DAY - 9 * HOUR },
  { timedLead: 7 * DAY, allDayLead: 7 * DAY - 9 * HOUR },
];

const [SHORTLY_BEFORE, THE_DAY_BEFORE] = COUNTERPARTS;

const TIMED_LEADS = [0, 5, 10, 15, 30, HOUR, 2 * HOUR, DAY, 2 * DAY, 7 * DAY];
const ALL_DAY_LEADS = COUNTERPARTS.map(({ allDayLead }) => allDayLead);

export const FIRST_ALERT: AlertDraft = { on: false, ...SHORTLY_BEFORE };
export const SECOND_ALERT: AlertDraft = { on: false, ...THE_DAY_BEFORE };

export function alertDraftOf({ on, minutesBefore }: EventAlert, allDay: boolean): AlertDraft {
  const field = allDay ? 'allDayLead' : 'timedLead';
  const nearest = COUNTERPARTS.filter((leads) => leads[field] <= minutesBefore).at(-1);
  return { on, ...(nearest ?? SHORTLY_BEFORE), [field]: minutesBefore };
}

export function alertFrom({ on, timedLead, allDayLead }: AlertDraft, allDay: boolean): EventAlert {
  return { on, minutesBefore: allDay ? allDayLead : timedLead };
}

/** The leads on offer, in minutes, with the one that is set among them. */
export function leadChoices(current: number, allDay: boolean): number[] {
  const leads = new Set([...(allDay ? ALL_DAY_LEADS : TIMED_LEADS), current]);
  return [...leads].sort((one, other) => one - other);
}

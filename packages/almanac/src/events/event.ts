import * as v from 'valibot';

import { MINUTES_PER_DAY } from '../days/durations';
import { DaySchema, InstantSchema, integerBetween, WallClockSchema } from '../days/schemas';
import { IdSchema, NoteSchema, TitleSchema } from '../records/fields';
import { PigmentSchema } from '../records/pigment';
import { RepeatRuleSchema } from '../repeats/repeatRule';

export const DATE_MODES = ['solar', 'lunar'] as const;

export const EVENT_KINDS = ['normal', 'birthday', 'memorial'] as const;

const LONGEST_ALERT_LEAD_MINUTES = 28 * MINUTES_PER_DAY;

const EventAlertSchema = v.object({
  on: v.boolean(),
  /** An all-day event starts at midnight, so 9:00 on its day is −540. */
  minutesBefore: integerBetween(-MINUTES_PER_DAY, LONGEST_ALERT_LEAD_MINUTES),
});

const sharedFields = {
  id: IdSchema,
  title: TitleSchema,
  dateMode: v.picklist(DATE_MODES),
  lunarMonth: v.nullable(integerBetween(1, 12)),
  lunarDay: v.nullable(integerBetween(1, 30)),
  lunarLeap: v.boolean(),
  repeat: v.nullable(RepeatRuleSchema),
  alert1: EventAlertSchema,
  alert2: EventAlertSchema,
  note: NoteSchema,
  color: PigmentSchema,
  kind: v.picklist(EVENT_KINDS),
  createdAt: InstantSchema,
  updatedAt: InstantSchema,
};

/** `start` and `end` are days, end included, when all-day. Otherwise they are wall-clock times. */
export const EventSchema = v.pipe(
  v.variant('allDay', [
    v.object({
      allDay: v.literal(false),
      start: WallClockSchema,
      end: WallClockSchema,
      ...sharedFields,
    }),
    v.object({ allDay: v.literal(true), start: DaySchema, end: DaySchema, ...sharedFields }),
  ]),
  v.check(({ start, end }) => start <= end),
);

export type CalendarEvent = v.InferOutput<typeof EventSchema>;

export type EventAlert = CalendarEvent['alert1'];

export type EventKind = CalendarEvent['kind'];

export type DateMode = CalendarEvent['dateMode'];

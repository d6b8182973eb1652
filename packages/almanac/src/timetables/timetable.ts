import * as v from 'valibot';

import { DaySchema, TimeSchema, WeekdaySchema } from '../days/schemas';
import { IdSchema, ShortTextSchema, TitleSchema } from '../records/fields';
import { PigmentSchema } from '../records/pigment';

const CountSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

const PeriodSchema = v.object({ index: CountSchema, start: TimeSchema, end: TimeSchema });

export const TimetableSchema = v.object({
  id: IdSchema,
  name: TitleSchema,
  order: CountSchema,
  termStart: DaySchema,
  termEnd: DaySchema,
  twoWeek: v.boolean(),
  anchorA: DaySchema,
  showOnCalendar: v.boolean(),
  periods: v.array(PeriodSchema),
});

export const ClassSlotSchema = v.object({
  id: IdSchema,
  timetableId: IdSchema,
  week: v.picklist(['A', 'B', 'both']),
  weekday: WeekdaySchema,
  periodIndex: CountSchema,
  subject: TitleSchema,
  room: ShortTextSchema,
  teacher: ShortTextSchema,
  color: PigmentSchema,
});

export type Period = v.InferOutput<typeof PeriodSchema>;

export type Timetable = v.InferOutput<typeof TimetableSchema>;

export type ClassSlot = v.InferOutput<typeof ClassSlotSchema>;

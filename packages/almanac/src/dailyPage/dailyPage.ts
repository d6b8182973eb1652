import * as v from 'valibot';

import { dayOfYear, type Day } from '../days/day';
import { DaySchema, integerBetween } from '../days/schemas';
import { PAINTING_COUNT } from '../paintings/catalogue';
import { LookSchema } from '../paintings/look';

export const PaintingIdSchema = integerBetween(1, PAINTING_COUNT);

export const DailyPageSchema = v.object({
  date: DaySchema,
  paintingId: PaintingIdSchema,
  torn: v.boolean(),
  characterDone: v.boolean(),
});

/** The first time a painting was seen. */
export const SightingSchema = v.object({
  paintingId: PaintingIdSchema,
  date: DaySchema,
  look: LookSchema,
});

export type DailyPage = v.InferOutput<typeof DailyPageSchema>;

export type Sighting = v.InferOutput<typeof SightingSchema>;

export function paintingIdOf(day: Day): number {
  return (dayOfYear(day) % PAINTING_COUNT) + 1;
}

export function freshPage(day: Day): DailyPage {
  return { date: day, paintingId: paintingIdOf(day), torn: false, characterDone: false };
}

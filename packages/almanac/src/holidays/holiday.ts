import * as v from 'valibot';

import { DaySchema } from '../days/schemas';

export const HolidaySchema = v.object({
  date: DaySchema,
  name: v.string(),
  region: v.string(),
  /** False for a make-up workday: a weekend day on which people work. */
  isDayOff: v.boolean(),
});

export type Holiday = v.InferOutput<typeof HolidaySchema>;

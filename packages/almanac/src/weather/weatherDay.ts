import * as v from 'valibot';

import { DaySchema, TimeSchema } from '../days/schemas';

export const CONDITIONS = ['clear', 'cloudy', 'rain', 'snow', 'fog'] as const;

export const WeatherDaySchema = v.object({
  date: DaySchema,
  condition: v.picklist(CONDITIONS),
  /** In °C. */
  tMin: v.number(),
  tMax: v.number(),
  sunrise: v.nullable(TimeSchema),
  sunset: v.nullable(TimeSchema),
});

export type WeatherDay = v.InferOutput<typeof WeatherDaySchema>;

export type Condition = WeatherDay['condition'];

import * as v from 'valibot';

import { DaySchema, integerBetween } from '../days/schemas';

export const STAMP_COUNT = 24;

export const StampSchema = v.object({ date: DaySchema, stampId: integerBetween(1, STAMP_COUNT) });

export type Stamp = v.InferOutput<typeof StampSchema>;

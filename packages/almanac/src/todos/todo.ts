import * as v from 'valibot';

import { DaySchema } from '../days/schemas';
import { IdSchema, TitleSchema } from '../records/fields';
import { RepeatRuleSchema } from '../repeats/repeatRule';

export const PRIORITIES = ['none', 'low', 'high'] as const;

export const TodoSchema = v.object({
  id: IdSchema,
  title: TitleSchema,
  due: v.nullable(DaySchema),
  repeat: v.nullable(RepeatRuleSchema),
  priority: v.picklist(PRIORITIES),
  /** A repeating to-do is done date by date. Any other uses `done`. */
  doneDates: v.array(DaySchema),
  done: v.boolean(),
});

export type Todo = v.InferOutput<typeof TodoSchema>;

export type Priority = Todo['priority'];

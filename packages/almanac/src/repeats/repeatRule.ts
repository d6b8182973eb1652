import * as v from 'valibot';

import { DaySchema, integerBetween, WeekdaySchema } from '../days/schemas';

export const LONGEST_INTERVAL = 12;

export const RepeatRuleSchema = v.object({
  type: v.picklist([
    'none',
    'weekdays',
    'weekly',
    'monthly',
    'lastDayOfMonth',
    'yearly',
    'lunarYearly',
  ]),
  interval: integerBetween(1, LONGEST_INTERVAL),
  weekdays: v.array(WeekdaySchema),
  /** The last day on which an occurrence may start. */
  until: v.nullish(DaySchema),
  /** Start days that were deleted or edited on their own. */
  exceptions: v.array(DaySchema),
});

export type RepeatRule = v.InferOutput<typeof RepeatRuleSchema>;

export type RepeatType = RepeatRule['type'];

export type RepeatingRule = RepeatRule & { type: Exclude<RepeatType, 'none'> };

export const NO_REPEAT: RepeatRule = {
  type: 'none',
  interval: 1,
  weekdays: [],
  until: null,
  exceptions: [],
};

export function isRepeating(repeat: RepeatRule | null | undefined): repeat is RepeatingRule {
  return !!repeat && repeat.type !== 'none';
}

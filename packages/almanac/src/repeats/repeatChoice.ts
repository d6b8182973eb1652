import { SUNDAY, weekdayOf, type Day } from '../days/day';
import { monthOf, stepMonth, weekdaysFrom } from '../days/ranges';
import { NO_REPEAT, type RepeatRule, type RepeatType } from './repeatRule';

/** What an editor offers. "Daily" is saved as all seven weekdays. */
export type RepeatChoice = RepeatType | 'daily';

export const SOLAR_REPEATS: readonly RepeatChoice[] = [
  'none',
  'daily',
  'weekdays',
  'weekly',
  'monthly',
  'lastDayOfMonth',
  'yearly',
];

export const LUNAR_REPEATS: readonly RepeatChoice[] = ['none', 'lunarYearly'];

const EVERY_WEEKDAY = weekdaysFrom(SUNDAY);

export function choiceOf({ type, interval, weekdays }: RepeatRule): RepeatChoice {
  const isDaily = type === 'weekdays' && interval === 1 && weekdays.length === EVERY_WEEKDAY.length;
  return isDaily ? 'daily' : type;
}

/** A new choice keeps the rule's end. Chosen weekdays start as that of the first day. */
export function withChoice(repeat: RepeatRule, choice: RepeatChoice, firstDay: Day): RepeatRule {
  if (choice === choiceOf(repeat)) return repeat;
  if (choice === 'none') return NO_REPEAT;

  const fresh = { ...repeat, interval: 1 };
  if (choice === 'daily') return { ...fresh, type: 'weekdays', weekdays: EVERY_WEEKDAY };
  return { ...fresh, type: choice, weekdays: choice === 'weekdays' ? [weekdayOf(firstDay)] : [] };
}

/** The end date that an editor first shows: the end of a month that is a few repeats away. */
export function usualEnd({ type, interval }: RepeatRule, firstDay: Day): Day {
  const months = type === 'yearly' || type === 'lunarYearly' ? 36 : 3;
  return monthOf(stepMonth(firstDay, months * interval)).to;
}

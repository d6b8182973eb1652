import { weekdayOf, type Day } from '../days/day';
import { monthOf } from '../days/ranges';
import type { RepeatRule } from './repeatRule';

/** Whether two rules are alike but for their ends and exceptions. */
export function samePattern(one: RepeatRule, other: RepeatRule): boolean {
  return (
    one.type === other.type &&
    one.interval === other.interval &&
    [...one.weekdays].sort().join() === [...other.weekdays].sort().join()
  );
}

/** The rule that falls on `to` as this one falls on `from`. */
export function ruleMoved(repeat: RepeatRule, from: Day, to: Day): RepeatRule {
  if (repeat.type === 'lastDayOfMonth' && to !== monthOf(to).to) {
    return { ...repeat, type: 'monthly' };
  }
  const turn = weekdayOf(to) - weekdayOf(from) + 7;
  return { ...repeat, weekdays: repeat.weekdays.map((weekday) => (weekday + turn) % 7) };
}

/**
 * An editor's rule once its date has moved. The saved rule, which fell on `origin.day`, moves with
 * the date. A rule that the user has chosen since stays as chosen.
 */
export function ruleFollowing(
  repeat: RepeatRule,
  move: { from: Day; to: Day },
  origin: { day: Day; repeat: RepeatRule },
): RepeatRule {
  if (!samePattern(repeat, ruleMoved(origin.repeat, origin.day, move.from))) return repeat;
  const { type, weekdays } = ruleMoved(origin.repeat, origin.day, move.to);
  return { ...repeat, type, weekdays };
}

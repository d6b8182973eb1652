import type { Day } from '../days/day';
import type { LunarAnniversary } from '../lunar/lunarCalendar';
import type { RepeatRule } from './repeatRule';

export interface Series {
  /** The rule counts from here. It is an occurrence itself only if it fits the rule. */
  firstDay: Day;
  repeat?: RepeatRule | null;
  /** For `lunarYearly`. Without it, the first day's own lunar date repeats. */
  lunar?: LunarAnniversary | null;
}

interface YearCycle {
  /** One of the ten heavenly stems; 0 is 甲. */
  stem: number;
  /** One of the twelve earthly branches; 0 is 子, the Rat. */
  branch: number;
}

/** A 甲子 year, with which the sixty-year cycle starts. */
const CYCLE_START = 4;

export function yearCycleOf(lunarYear: number): YearCycle {
  const years = lunarYear - CYCLE_START;
  return { stem: years % 10, branch: years % 12 };
}

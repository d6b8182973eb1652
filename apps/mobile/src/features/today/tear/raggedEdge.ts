import { dayNumber, type Day } from '@mistleaf/almanac/days/day';

/** The rip stays within this many points of the binding. */
export const RIP_DEPTH = 16;

const STEP = 3;

/** Long wanders, short ones and single fibres: each wave's length and height in points. */
const WAVES = [
  { length: 310, height: 2.6 },
  { length: 97, height: 1.7 },
  { length: 37, height: 1.1 },
  { length: 13.7, height: 0.7 },
  { length: 5.3, height: 0.5 },
];

/** The `x,y` points of a day's rip, from left to right. Each day's is its own, and never changes. */
export function raggedEdge(day: Day, width: number): string {
  const seed = dayNumber(day);
  return Array.from({ length: Math.ceil(width / STEP) + 1 }, (_, at) => {
    const x = at * STEP;
    const wander = WAVES.reduce((sum, { length, height }) => {
      const phase = (2 * Math.PI * x) / length + seed * length;
      return sum + height * Math.sin(phase + 2 * Math.sin(phase * 0.37));
    }, 0);
    return `${x},${(RIP_DEPTH / 2 + 1 + wander).toFixed(1)}`;
  }).join(' ');
}

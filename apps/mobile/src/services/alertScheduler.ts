import type { Day } from '@mistleaf/almanac/days/day';

export interface AlertScheduler {
  /** Tells the day of each alert that the user taps, the one that launched the app included. */
  onOpen(listener: (day: Day) => void): () => void;
}

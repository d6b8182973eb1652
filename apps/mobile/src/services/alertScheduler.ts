import type { Day } from '@mistleaf/almanac/days/day';

/** iOS keeps 64. Android throws at an app's 500th alarm, and counts those that its libraries set. */
export const ALERT_LIMITS = { ios: 64, android: 450 };

/** The phone's local notifications. */
export interface AlertScheduler {
  /** How many alerts the phone keeps waiting. */
  limit: number;
  /** Never shows a prompt. */
  isAllowed(): Promise<boolean>;
  /** Shows the phone's prompt, if the phone still will, and waits for the answer. */
  askPermission(): Promise<void>;
  /** `id` comes from `alertId`, and takes the place of a waiting alert that has it. */
  schedule(id: string, fireAt: Date, title: string, body: string): Promise<'scheduled' | 'denied'>;
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  /** Tells the day of each alert that the user taps, the one that launched the app included. */
  onOpen(listener: (day: Day) => void): () => void;
}

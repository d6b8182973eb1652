import type { Clock } from '@mistleaf/mobile/src/services/clock';

/** A clock that is set to `start`, and runs on from there. */
export function runningClock(start: Date): Clock {
  const lead = start.getTime() - Date.now();
  return {
    now: () => new Date(Date.now() + lead),
    // Browsers and Node follow the time zone by themselves.
    followTimeZone: async () => {},
  };
}

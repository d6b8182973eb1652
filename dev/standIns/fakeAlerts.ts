import { dayOfAlert } from '@mistleaf/almanac/alerts/alertId';
import type { Day } from '@mistleaf/almanac/days/day';
import { ALERT_LIMITS, type AlertScheduler } from '@mistleaf/mobile/src/services/alertScheduler';

interface WaitingAlert {
  id: string;
  fireAt: Date;
  title: string;
  body: string;
}

interface FakeAlerts extends AlertScheduler {
  scheduled: WaitingAlert[];
  /** Set it to play a user who changes it in the phone's settings. */
  permission: 'unasked' | 'granted' | 'denied';
  timesAsked: number;
  /** Plays a tap on an alert. If the app is closed, the tap waits for it to open. */
  tap: (id: string) => void;
}

/** Alerts in a list. The user gives `answer` to the first prompt, and is not shown another. */
export function fakeAlerts(answer: 'granted' | 'denied' = 'granted'): FakeAlerts {
  let listener: ((day: Day) => void) | null = null;
  let launchingTap: string | null = null;

  const alerts: FakeAlerts = {
    limit: ALERT_LIMITS.ios,
    scheduled: [],
    permission: 'unasked',
    timesAsked: 0,
    isAllowed: async () => alerts.permission === 'granted',
    async askPermission() {
      alerts.timesAsked += 1;
      if (alerts.permission === 'unasked') alerts.permission = answer;
    },
    async schedule(id, fireAt, title, body) {
      if (alerts.permission !== 'granted') return 'denied';
      await alerts.cancel(id);
      alerts.scheduled.push({ id, fireAt, title, body });
      return 'scheduled';
    },
    async cancel(id) {
      alerts.scheduled = alerts.scheduled.filter((alert) => alert.id !== id);
    },
    async cancelAll() {
      alerts.scheduled = [];
    },
    onOpen(newListener) {
      listener = newListener;
      if (launchingTap) alerts.tap(launchingTap);
      return () => void (listener = null);
    },
    tap(id) {
      launchingTap = listener ? null : id;
      listener?.(dayOfAlert(id));
    },
  };
  return alerts;
}

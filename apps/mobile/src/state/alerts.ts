import { hasAlertAhead } from '@mistleaf/almanac/alerts/hasAlertAhead';
import { planAlerts } from '@mistleaf/almanac/alerts/planAlerts';
import { localDayOf } from '@mistleaf/almanac/days/day';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { formatsFor } from '../locales/formats';
import { alertBody } from '../locales/words/alertWords';
import type { Services } from '../services/services';
import { oneAtATime } from './oneAtATime';
import type { ReadableStore } from './readableStore';
import type { Records } from './records';

interface AlertsState {
  /** Why alerts that are switched on may not ring. */
  trouble: 'refused' | 'failed' | null;
}

export interface Alerts extends ReadableStore<AlertsState> {
  /** Keeps the phone's alerts in step with the events, until the returned function is called. */
  run(): () => void;
  /** Replaces the phone's waiting alerts with those of the next 60 days. */
  roll(): void;
}

export function createAlerts({ alerts, clock, foreground }: Services, records: Records): Alerts {
  const { setState, ...store } = createStore<AlertsState>(() => ({ trouble: null }));
  const inTurn = oneAtATime();
  let isRollWaiting = false;
  let hasAsked = false;

  /** An alert beyond the window counts too, so that the question comes when it is switched on. */
  async function lacksPermission(): Promise<boolean> {
    const today = localDayOf(clock.now());
    const { lunarCalendar } = records.settings();
    const events = records.rows('events');
    if (!events.some((event) => hasAlertAhead(event, today, lunarCalendar))) return false;

    // Once a launch: the prompt closing counts as a resume, which would bring it up again.
    if (!hasAsked) await alerts.askPermission();
    hasAsked = true;
    return !(await alerts.isAllowed());
  }

  async function replaceAlerts(): Promise<AlertsState['trouble']> {
    const isRefused = await lacksPermission();
    const settings = records.settings();
    const formats = formatsFor(settings);
    const planned = planAlerts(records.rows('events'), {
      now: clock.now(),
      lunarCalendar: settings.lunarCalendar,
      limit: alerts.limit,
    }).map((alert) => ({ ...alert, body: alertBody(alert, formats) }));

    await alerts.cancelAll();
    for (const { id, fireAt, event, body } of planned) {
      if ((await alerts.schedule(id, fireAt, event.title, body)) === 'denied') return 'refused';
    }
    return isRefused ? 'refused' : null;
  }

  /** A roll that is waiting its turn will see every change so far, so no second one joins it. */
  function roll(): void {
    if (isRollWaiting) return;
    isRollWaiting = true;
    void inTurn(async () => {
      isRollWaiting = false;
      setState({ trouble: await replaceAlerts().catch(() => 'failed' as const) });
    });
  }

  function rollInputs(): unknown[] {
    const settings = records.settings();
    return [records.rows('events'), settings.lunarCalendar, settings.clock];
  }

  function run(): () => void {
    let inputs = rollInputs();
    const stops = [
      foreground.onChange((inFront) => inFront && roll()),
      records.subscribe(() => {
        if (shallow(inputs, rollInputs())) return;
        inputs = rollInputs();
        roll();
      }),
    ];
    roll();
    return () => stops.forEach((stop) => stop());
  }

  return { ...store, run, roll };
}

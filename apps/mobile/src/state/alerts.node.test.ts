import { setImmediate as settle } from 'node:timers/promises';

import { wallClockOf } from '@mistleaf/almanac/days/wallClock';
import { anEvent, aRepeat } from '@mistleaf/almanac/testing/records';
import { describe, expect, it, vi } from 'vitest';

import { fakeAlerts } from '../../../../dev/standIns/fakeAlerts';
import { fakeForeground } from '../../../../dev/standIns/fakeDevice';
import { memoryStorage } from '../../../../dev/standIns/memoryStorage';
import { loadRecords } from '../testing/loadRecords';
import { createAlerts } from './alerts';
import { EMPTY_TABLES } from './tables';

const alerted = (start, fields) =>
  anEvent({ start, alert1: { on: true, minutesBefore: 10 }, ...fields });

const dentist = alerted('2027-01-08T15:00', { end: '2027-01-08T16:00' });
const inJune = alerted('2027-06-01T09:00');

async function launch(events, answer) {
  const records = await loadRecords(memoryStorage(), 'CN');
  records.put('events', ...events);

  let now = '2027-01-04T10:00';
  const scheduler = fakeAlerts(answer);
  const foreground = fakeForeground();
  const clock = { now: () => new Date(now) };
  const alerts = createAlerts({ alerts: scheduler, foreground, clock }, records);
  alerts.run();
  await settle();

  async function resumeAt(time) {
    now = time;
    foreground.set(true);
    await settle();
  }
  return { records, scheduler, alerts, resumeAt };
}

async function timesOf(scheduler) {
  await settle();
  return scheduler.scheduled.map(({ fireAt }) => wallClockOf(fireAt));
}

it('names the event and says when it is', async () => {
  const { scheduler } = await launch([dentist]);
  expect(scheduler.scheduled).toMatchObject([
    { title: 'Dentist', body: 'Fri, Jan 8 · 15:00 – 16:00' },
  ]);
});

it('sets the soonest alerts that the phone will keep', async () => {
  const repeat = aRepeat({ weekdays: [0, 1, 2, 3, 4, 5, 6] });
  const alert2 = { on: true, minutesBefore: 0 };
  const { scheduler } = await launch([alerted('2027-01-05T09:00', { repeat, alert2 })]);
  expect((await timesOf(scheduler)).slice(63)).toEqual(['2027-02-05T09:00']);
});

describe('the window rolls', () => {
  it('on resume', async () => {
    const { scheduler, resumeAt } = await launch([inJune]);
    expect(await timesOf(scheduler)).toEqual([]);
    await resumeAt('2027-04-10T10:00');
    expect(await timesOf(scheduler)).toEqual(['2027-06-01T08:50']);
  });

  it('when an event is deleted', async () => {
    const { scheduler, records } = await launch([dentist]);
    records.remove('events', dentist.id);
    expect(await timesOf(scheduler)).toEqual([]);
  });

  it('after a restore', async () => {
    const { scheduler, records } = await launch([dentist]);
    await records.replaceAll({ ...EMPTY_TABLES, events: [alerted('2027-01-20T08:00')] });
    expect(await timesOf(scheduler)).toEqual(['2027-01-20T07:50']);
  });

  it('when the lunar calendar changes', async () => {
    const newYear = { lunarMonth: 1, lunarDay: 1, repeat: aRepeat({ type: 'lunarYearly' }) };
    const { scheduler, records } = await launch([alerted('2026-02-17T09:00', newYear)]);
    records.changeSettings({ lunarCalendar: 'korean' });
    expect(await timesOf(scheduler)).toEqual(['2027-02-07T08:50']);
  });

  it('when the clock format changes', async () => {
    const { scheduler, records } = await launch([dentist]);
    records.changeSettings({ clock: 12 });
    await settle();
    expect(scheduler.scheduled[0].body).toContain('3:00 PM');
  });

  it('for no other setting', async () => {
    const { scheduler, records } = await launch([dentist]);
    const cancelAll = vi.spyOn(scheduler, 'cancelAll');
    records.changeSettings({ theme: 3 });
    await settle();
    expect(cancelAll).not.toHaveBeenCalled();
  });

  it('one roll at a time, so a slow one cannot bring back a deleted alert', async () => {
    const { scheduler, records } = await launch([]);
    const { schedule } = scheduler;
    let finishSlowCall;
    scheduler.schedule = async (...alert) => {
      await new Promise((resolve) => (finishSlowCall = resolve));
      return schedule(...alert);
    };
    records.put('events', dentist);
    await settle();
    records.remove('events', dentist.id);
    await settle();
    finishSlowCall();
    expect(await timesOf(scheduler)).toEqual([]);
  });
});

describe('permission', () => {
  it('is not asked for while no alert lies ahead', async () => {
    const { scheduler } = await launch([anEvent({ id: 'silent' }), alerted('2026-12-01T09:00')]);
    expect(scheduler.timesAsked).toBe(0);
  });

  it('is asked for at the first alert, though that lies beyond the window', async () => {
    const { scheduler, alerts } = await launch([inJune], 'denied');
    expect([scheduler.timesAsked, alerts.getState().trouble]).toEqual([1, 'refused']);
  });

  it('is not asked for again when the prompt closes and the app resumes', async () => {
    const { scheduler, resumeAt } = await launch([dentist], 'denied');
    await resumeAt('2027-01-04T10:01');
    expect(scheduler.timesAsked).toBe(1);
  });
});

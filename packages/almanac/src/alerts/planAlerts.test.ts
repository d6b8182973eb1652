import { describe, expect, it } from 'vitest';

import { instantOf, wallClockOf } from '../days/wallClock';
import { inZone } from '../testing/inZone';
import { anEvent, aRepeat } from '../testing/records';
import { planAlerts } from './planAlerts';

const before = (minutesBefore) => ({ on: true, minutesBefore });

function plan(events, { now = '2027-03-01T10:00', limit = 500 } = {}) {
  return planAlerts(events, { now: instantOf(now), lunarCalendar: 'chinese', limit });
}

const fireTimes = (event, options) =>
  plan([anEvent(event)], options).map(({ fireAt }) => wallClockOf(fireAt));

describe('planned alerts', () => {
  const start = '2027-03-02T09:00';

  it('leave out an alert that is switched off', () => {
    expect(fireTimes({ start, alert1: before(10) })).toEqual(['2027-03-02T08:50']);
  });

  it('ring once when both alerts name the same moment', () => {
    expect(fireTimes({ start, alert1: before(10), alert2: before(10) })).toHaveLength(1);
  });

  it('skip a time that has passed', () => {
    expect(fireTimes({ start, alert1: before(1440), alert2: before(0) })).toEqual([start]);
  });

  it('keep the soonest that fit the limit', () => {
    const repeat = aRepeat({ type: 'weekdays', weekdays: [1, 2, 3, 4, 5] });
    const event = { start, repeat, alert1: before(10), alert2: before(60) };
    expect(fireTimes(event, { limit: 3 })).toEqual([
      '2027-03-02T08:00',
      '2027-03-02T08:50',
      '2027-03-03T08:00',
    ]);
  });

  it('stop after 60 days', () => {
    const repeat = aRepeat({ weekdays: [0, 1, 2, 3, 4, 5, 6] });
    expect(fireTimes({ start: '2020-01-01T18:00', repeat, alert1: before(10) })).toHaveLength(60);
  });

  it('include an early alert for an event beyond the 60 days', () => {
    expect(fireTimes({ start: '2027-05-20T09:00', alert1: before(28 * 1440) })).toEqual([
      '2027-04-22T09:00',
    ]);
  });

  it('ring at 9:00 for an all-day event that has already begun', () => {
    const event = { start: '2027-03-01', alert1: before(-540) };
    expect(fireTimes(event, { now: '2027-03-01T08:00' })).toEqual(['2027-03-01T09:00']);
  });

  it('open the event’s day, not the evening before', () => {
    const event = anEvent({ start: '2027-03-10', alert1: before(360) });
    expect(plan([event])).toMatchObject([{ event, day: '2027-03-10' }]);
  });

  it('keep their ids as the window rolls on', () => {
    const events = [anEvent({ start, repeat: aRepeat(), alert1: before(10) })];
    expect(plan(events, { now: '2027-03-05T10:00' })[0].id).toBe(plan(events)[1].id);
  });
});

describe('on the night the clocks go forward', () => {
  const timesInLosAngeles = (event) => inZone('America/Los_Angeles', () => fireTimes(event));

  it('all-day alerts keep to the clock', () => {
    const event = { start: '2027-03-14', alert1: before(-540), alert2: before(360) };
    expect(timesInLosAngeles(event)).toEqual(['2027-03-13T18:00', '2027-03-14T09:00']);
  });

  it('half an hour before is still half an hour', () => {
    expect(timesInLosAngeles({ start: '2027-03-14T03:00', alert1: before(30) })).toEqual([
      '2027-03-14T01:30',
    ]);
  });
});

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { addDays } from '../days/day';
import { AWKWARD_ZONES, inZone } from '../testing/inZone';
import { anEvent, aRepeat, aSlot, aTimetable, aTodo } from '../testing/records';
import { anySolarSeries } from '../testing/solarSeries';
import { agendaFor } from './agendaFor';
import { daysWithEvents } from './daysWithEvents';
import { phoneItemFrom } from './phoneItem';

const march = { from: '2027-03-01', to: '2027-03-31' };
const agendaOf = (plans) =>
  agendaFor(plans, march, { lunarCalendar: 'chinese', today: '2027-01-07' });
const itemsOf = (plans) => [...agendaOf(plans).values()].flat();
const daysOf = (event) => itemsOf({ events: [event] }).map((item) => item.day);

describe('the agenda', () => {
  it('has an entry for every day, even with no plans', () => {
    expect([...agendaOf({}).values()]).toEqual(Array(31).fill([]));
  });

  it('lists all-day items, then timed ones by the clock, then to-dos by priority', () => {
    const agenda = agendaOf({
      todos: [
        aTodo({ title: 'Sweep', due: '2027-03-01' }),
        aTodo({ title: 'Tax', due: '2027-03-01', priority: 'high' }),
      ],
      events: [anEvent({ title: 'Lunch', start: '2027-03-01T12:00' }), anEvent({ title: 'Visit' })],
      phoneItems: [
        {
          id: '1',
          title: 'Run',
          allDay: false,
          start: '2027-03-01T07:00',
          end: '2027-03-01T08:00',
        },
      ],
      timetables: [aTimetable()],
      slots: [aSlot({ subject: 'Maths' })],
    });
    const titles = agenda.get('2027-03-01').map((item) => item.title);
    expect(titles).toEqual(['Visit', 'Run', 'Maths', 'Lunch', 'Tax', 'Sweep']);
  });

  it('gives overlapping occurrences keys of their own', () => {
    const items = itemsOf({ events: [anEvent({ end: '2027-03-10', repeat: aRepeat() })] });
    expect(new Set(items.map((item) => item.key)).size).toBe(items.length);
  });
});

describe('events', () => {
  it('shows each end’s time only on its own day', () => {
    const event = anEvent({ start: '2027-03-05T18:00', end: '2027-03-07T14:00' });
    expect(itemsOf({ events: [event] })).toMatchObject([
      { day: '2027-03-05', startTime: '18:00', endTime: null },
      { day: '2027-03-06', startTime: null, endTime: null },
      { day: '2027-03-07', startTime: null, endTime: '14:00' },
    ]);
  });

  it('leaves the next day alone when it ends at midnight', () => {
    expect(daysOf(anEvent({ start: '2027-03-05T22:00', end: '2027-03-06T00:00' }))).toEqual([
      '2027-03-05',
    ]);
  });

  it('shows one of no length at midnight', () => {
    expect(daysOf(anEvent({ start: '2027-03-05T00:00' }))).toEqual(['2027-03-05']);
  });

  it('shows the tail of an occurrence that began before the range', () => {
    const event = anEvent({
      start: '2020-02-27',
      end: '2020-02-29',
      repeat: aRepeat({ type: 'yearly' }),
    });
    expect(itemsOf({ events: [event] })).toMatchObject([
      { day: '2027-03-01', startDay: '2027-02-27' },
    ]);
  });

  it('cuts an event of thousands of years down to the range', () => {
    expect(daysOf(anEvent({ start: '1000-01-01', end: '9999-12-31' }))).toHaveLength(31);
  });

  it.each(AWKWARD_ZONES)('keeps its date and time over a clock change in %s', (zone) => {
    const event = anEvent({ start: '2027-03-08T09:00', repeat: aRepeat() });
    const agenda = inZone(zone, () => agendaOf({ events: [event] }));
    expect(agenda.get('2027-03-15')).toMatchObject([{ startTime: '09:00' }]);
  });

  it.each(AWKWARD_ZONES)('keeps an all-day date in %s', (zone) => {
    expect(inZone(zone, () => daysOf(anEvent({ start: '2027-03-10' })))).toEqual(['2027-03-10']);
  });

  it('marks the same days in the year view', () => {
    const anyEvent = fc
      .tuple(anySolarSeries, fc.nat(4))
      .map(([{ firstDay, repeat }, days]) =>
        anEvent({ start: firstDay, end: addDays(firstDay, days), repeat }),
      );
    fc.assert(
      fc.property(fc.array(anyEvent), (events) => {
        const listed = new Set(itemsOf({ events }).map((item) => item.day));
        expect(daysWithEvents(events, march, 'chinese')).toEqual(listed);
      }),
    );
  });
});

describe('classes', () => {
  it('stay off the calendar unless the timetable shows them', () => {
    expect(
      itemsOf({ timetables: [aTimetable({ showOnCalendar: false })], slots: [aSlot()] }),
    ).toEqual([]);
  });

  it('merge by clock time across timetables, each with its own', () => {
    const periods = [{ index: 0, start: '08:00', end: '08:30' }];
    const agenda = agendaOf({
      timetables: [aTimetable(), aTimetable({ id: 'music', name: 'Music', periods })],
      slots: [aSlot(), aSlot({ id: 'piano', timetableId: 'music' })],
    });
    expect(agenda.get('2027-03-01').map((item) => item.timetable.name)).toEqual([
      'Music',
      'School',
    ]);
  });
});

describe.each(AWKWARD_ZONES)('the phone’s calendar in %s', (zone) => {
  const convert = (allDay, start, end, allDayZone) =>
    inZone(zone, () => {
      const entry = {
        id: '1',
        title: 'Fair',
        allDay,
        startsAt: new Date(start),
        endsAt: new Date(end),
      };
      return phoneItemFrom(entry, allDayZone);
    });
  const onlyMarch10 = { start: '2027-03-10', end: '2027-03-10' };

  it('reads Android’s UTC midnights as one day', () => {
    expect(convert(true, '2027-03-10T00:00Z', '2027-03-11T00:00Z', 'utc')).toMatchObject(
      onlyMarch10,
    );
  });

  it('reads iOS’s local day as one day', () => {
    expect(convert(true, '2027-03-10T00:00', '2027-03-10T23:59:59', 'local')).toMatchObject(
      onlyMarch10,
    );
  });

  it('keeps an all-day entry of no length', () => {
    expect(convert(true, '2027-03-10T00:00Z', '2027-03-10T00:00Z', 'utc')).toMatchObject(
      onlyMarch10,
    );
  });

  it('shows a timed entry by the local clock', () => {
    const times = { start: '2027-03-10T23:30', end: '2027-03-11T00:30' };
    expect(convert(false, times.start, times.end, 'utc')).toMatchObject(times);
  });
});

import { describe, expect, it } from 'vitest';

import { inZone } from '../testing/inZone';
import { aSlot, aTimetable } from '../testing/records';
import { classesOn } from './classes';
import { classesAhead } from './classesAhead';
import { periodOverlapping } from './periods';
import { anchorFor, weekLetter } from './weekLetter';

describe('week letters', () => {
  it.each([
    ['2026-12-28', '2026-09-07', 'A'],
    ['2027-01-04', '2026-09-07', 'B'],
    ['2027-03-01', '2027-03-08', 'B'],
    ['2027-03-14', '2027-03-08', 'A'],
    ['2027-03-15', '2027-03-08', 'B'],
  ])('make %s, anchored on %s, week %s', (day, anchor, letter) => {
    expect(inZone('America/Los_Angeles', () => weekLetter(day, anchor))).toBe(letter);
  });

  it('anchor on the Monday before a chosen Sunday', () => {
    expect(anchorFor('2027-03-14')).toBe('2027-03-08');
  });
});

describe('a day’s classes', () => {
  const slots = [aSlot({ subject: 'Maths' }), aSlot({ subject: 'Art', week: 'B' })];
  const subjectsOn = (day, settings, all = slots) =>
    classesOn(aTimetable(settings), all, day).map(({ slot }) => slot.subject);

  it('take a B slot over a slot for both weeks', () => {
    expect(subjectsOn('2027-01-11', { twoWeek: true })).toEqual(['Art']);
  });

  it('fall back on the slot for both weeks', () => {
    expect(subjectsOn('2027-01-18', { twoWeek: true })).toEqual(['Maths']);
  });

  it('show week A every week when two-week mode is off', () => {
    const withA = [...slots, aSlot({ subject: 'Music', week: 'A' })];
    expect(subjectsOn('2027-01-11', { twoWeek: false }, withA)).toEqual(['Music']);
  });

  it.each([
    ['2027-01-04', []],
    ['2027-01-11', ['Maths']],
    ['2027-01-18', ['Maths']],
    ['2027-01-25', []],
  ])('keep to the term, ends included, on %s', (day, subjects) => {
    expect(subjectsOn(day, { termStart: '2027-01-11', termEnd: '2027-01-18' })).toEqual(subjects);
  });

  it('are there though the calendar does not show them', () => {
    expect(subjectsOn('2027-01-04', { showOnCalendar: false })).toEqual(['Maths']);
  });

  it('come in clock order', () => {
    const periods = [
      { index: 0, start: '09:00', end: '09:45' },
      { index: 1, start: '08:00', end: '08:45' },
    ];
    const withEarly = [...slots, aSlot({ subject: 'Choir', periodIndex: 1 })];
    expect(subjectsOn('2027-01-04', { periods }, withEarly)).toEqual(['Choir', 'Maths']);
  });
});

describe('periods', () => {
  const { periods } = aTimetable();

  it('overlap when they share a minute', () => {
    expect(periodOverlapping({ index: 2, start: '09:44', end: '09:50' }, periods)).toBe(periods[0]);
  });

  it('may touch', () => {
    expect(periodOverlapping({ index: 2, start: '09:45', end: '10:00' }, periods)).toBeUndefined();
  });

  it('do not overlap their own old times', () => {
    expect(periodOverlapping({ index: 0, start: '09:10', end: '09:55' }, periods)).toBeUndefined();
  });
});

describe('the classes ahead', () => {
  const slots = [aSlot(), aSlot({ subject: 'Art', periodIndex: 1 })];
  const aheadAt = (time, timetables = [aTimetable()], all = slots) =>
    classesAhead(timetables, all, '2027-01-04', time).map(
      ({ when, slot }) => `${when} ${slot.subject}`,
    );

  it.each([
    ['08:59', ['next Maths', 'later Art']],
    ['09:00', ['now Maths', 'next Art']],
    ['09:45', ['next Art']],
    ['10:45', []],
  ])('at %s are %j', (time, expected) => {
    expect(aheadAt(time)).toEqual(expected);
  });

  it('merge several timetables by clock time', () => {
    const club = aTimetable({
      id: 'club',
      order: 1,
      periods: [{ index: 0, start: '09:50', end: '10:20' }],
    });
    const all = [...slots, aSlot({ subject: 'Chess', timetableId: 'club' })];
    expect(aheadAt('09:30', [aTimetable(), club], all)).toEqual([
      'now Maths',
      'next Chess',
      'later Art',
    ]);
  });
});

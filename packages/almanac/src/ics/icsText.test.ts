import fc from 'fast-check';
import ICAL from 'ical.js';
import { describe, expect, it } from 'vitest';

import { repeatDays } from '../repeats/repeatDays';
import { anEvent, aRepeat } from '../testing/records';
import { anySolarSeries } from '../testing/solarSeries';
import { icsText } from './icsText';

const options = { now: new Date('2027-01-07T12:00:00Z'), lunarCalendar: 'chinese' };

const textOf = (event) => icsText([anEvent(event)], options);
const linesOf = (event) => textOf(event).split('\r\n');

function readBack(event) {
  const savedText = Buffer.from(textOf(event)).toString();
  const calendar = new ICAL.Component(ICAL.parse(savedText));
  return calendar.getAllSubcomponents('vevent').map((component) => new ICAL.Event(component));
}

function daysReadBack(event, lastDay) {
  return readBack(event).flatMap((read) => {
    const starts = read.iterator();
    const days = [];
    for (let start = starts.next(); start; start = starts.next()) {
      const day = start.toString().slice(0, 10);
      if (day > lastDay) break;
      days.push(day);
    }
    return days;
  });
}

describe('dates', () => {
  it('end an all-day event on the day after its last', () => {
    expect(linesOf({ start: '2027-12-20', end: '2027-12-22' })).toContain(
      'DTEND;VALUE=DATE:20271223',
    );
  });

  it('give a time no zone', () => {
    expect(linesOf({ start: '2027-03-01T18:00' })).toContain('DTSTART:20270301T180000');
  });

  it('give an event of no length no end', () => {
    expect(textOf({ start: '2027-03-01T18:00' })).not.toContain('DTEND');
  });

  it('include an evening occurrence on the end date', () => {
    const event = { start: '2027-03-01T18:00', repeat: aRepeat({ until: '2027-03-29' }) };
    expect(daysReadBack(event, '2027-12-31')).toHaveLength(5);
  });

  it('repeat February 29 on the last day of February', () => {
    const event = { start: '2028-02-29', repeat: aRepeat({ type: 'yearly' }) };
    expect(linesOf(event)).toContain('RRULE:FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=-1');
  });

  it('read back as the days that the app shows', () => {
    const range = { from: '2023-01-01', to: '2031-12-31' };
    fc.assert(
      fc.property(anySolarSeries, fc.constantFrom('', 'T00:00', 'T18:30'), (series, time) => {
        const event = { start: series.firstDay + time, repeat: series.repeat };
        expect(daysReadBack(event, range.to)).toEqual(repeatDays(series, range, 'chinese'));
      }),
    );
  });
});

describe('a lunar repeat', () => {
  const birthday = {
    start: '1950-09-26',
    dateMode: 'lunar',
    lunarMonth: 8,
    lunarDay: 15,
    repeat: aRepeat({ type: 'lunarYearly' }),
  };

  it('becomes ten events, each with its own id', () => {
    expect(new Set(readBack(birthday).map((read) => read.uid)).size).toBe(10);
  });

  it('is written from its beginning once it is over', () => {
    const repeat = { ...birthday.repeat, until: '1951-12-31' };
    expect(daysReadBack({ ...birthday, repeat }, '2028-12-31')).toEqual([
      '1950-09-26',
      '1951-09-15',
    ]);
  });

  it('starts from today, however old it is', () => {
    expect(daysReadBack(birthday, '2028-12-31')).toEqual(['2027-09-15', '2028-10-03']);
  });
});

describe('text', () => {
  const anyPiece = fc.oneof(
    fc.string({ unit: 'grapheme', minLength: 1 }),
    fc.constantFrom('\\', '\\n', ';', ',', ':', '"', ' ', '\t', '\nEND:VEVENT\n', '할머니 생신 🎂'),
  );
  const anyText = fc.array(anyPiece, { minLength: 1 }).map((pieces) => pieces.join(''));

  it('reads back the same whatever it holds', () => {
    fc.assert(
      fc.property(anyText, anyText, (title, note) => {
        expect(readBack({ title, note }).map((read) => [read.summary, read.description])).toEqual([
          [title, note],
        ]);
      }),
    );
  });

  it('is folded into lines of at most 75 bytes', () => {
    fc.assert(
      fc.property(anyText, (note) => {
        const sizes = linesOf({ note: note.repeat(5) }).map((line) => Buffer.byteLength(line));
        expect(Math.max(...sizes)).toBeLessThanOrEqual(75);
      }),
    );
  });

  it('is folded in every line that can be long', () => {
    const lines = linesOf({
      id: 'i'.repeat(64),
      title: '山'.repeat(200),
      start: '2027-03-01T09:00',
      repeat: aRepeat({ interval: 12, weekdays: [0, 1, 2, 3, 4, 5, 6], until: '2030-01-01' }),
      alert1: { on: true, minutesBefore: 10 },
    });
    expect(lines.filter((line) => Buffer.byteLength(line) > 75)).toEqual([]);
  });

  it('keeps pasted line breaks and drops other control characters', () => {
    expect(linesOf({ note: 'one\r\ntwo\rthree\u0007' })).toContain('DESCRIPTION:one\\ntwo\\nthree');
  });
});

describe('an event', () => {
  it('is stamped with the time of export', () => {
    expect(linesOf({})).toContain('DTSTAMP:20270107T120000Z');
  });

  it.each([0, 10, 1440, -540])('has one alarm for an alert %i minutes before', (minutesBefore) => {
    const [read] = readBack({ alert1: { on: true, minutesBefore } });
    const triggers = read.component
      .getAllSubcomponents('valarm')
      .map((alarm) => alarm.getFirstPropertyValue('trigger'));
    expect(triggers.map((trigger) => 0 - trigger.toSeconds() / 60)).toEqual([minutesBefore]);
  });
});

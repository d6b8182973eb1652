import { describe, expect, it } from 'vitest';

import { parseQuickAdd } from './parseQuickAdd';

const mondayAtTen = new Date(2027, 0, 4, 10, 0);

function parse(text) {
  const { title, allDay, start, end } = parseQuickAdd(text, mondayAtTen);
  return { title, allDay, start, end };
}

const allDay = (title, start, end = start) => ({ title, allDay: true, start, end });
const timed = (title, start, end) => ({ title, allDay: false, start, end });

describe('a weekday with a time', () => {
  it.each([
    'Fri 3pm dentist',
    'Fri dentist 3pm',
    'dentist on Friday at 3 PM',
    '3pm FRI dentist',
    '  dentist,  Fri.,  3 p.m. ',
    'Fri 15:00 - dentist',
    'Friday: dentist @ 3pm.',
    'dentist (Fri, 3pm)',
    'dentist this Friday at 3',
    'dentist at 3 on Friday',
    'dentist Fri 3 o’clock',
    'dentist\u00a0Fri\u00a03\u202fPM',
    'dentist　Ｆｒｉ　１５：００',
    'dentist Fri Jan 8 3.00pm',
    'dentist 2027-01-08T15:00',
    'dentist jan 8 - 3pm',
    'dentist Fri3pm',
    'dentist Fri at 3:00',
    'dentist Friday afternoon, 3:00',
    'dentist Fri at 3 in the afternoon',
  ])('reads "%s"', (text) => {
    expect(parse(text)).toEqual(timed('dentist', '2027-01-08T15:00', '2027-01-08T16:00'));
  });

  it('counts today while the time is still ahead', () => {
    expect(parse('Mon 3pm gym').start).toBe('2027-01-04T15:00');
  });

  it('goes to next week once the time has passed', () => {
    expect(parse('Mon 9am gym').start).toBe('2027-01-11T09:00');
  });
});

describe('a date', () => {
  it.each([
    ['Mon', '2027-01-04'],
    ['Tues', '2027-01-05'],
    ['Weds.', '2027-01-06'],
    ['thurs', '2027-01-07'],
    ['Sun', '2027-01-10'],
    ['next Fri', '2027-01-15'],
    ['Friday next week', '2027-01-15'],
    ['today', '2027-01-04'],
    ['tonight', '2027-01-04'],
    ['Tomorrow', '2027-01-05'],
    ['the day after tomorrow', '2027-01-06'],
    ['in 3 days', '2027-01-07'],
    ['in two weeks', '2027-01-18'],
    ['in a month', '2027-02-04'],
    ['Sept. 3', '2027-09-03'],
    ['May 5', '2027-05-05'],
    ['dec20', '2027-12-20'],
    ['20Dec', '2027-12-20'],
    ['20-Dec-2028', '2028-12-20'],
    ['March 1st', '2027-03-01'],
    ['on the 22nd of June', '2027-06-22'],
    ['December 20, 2029', '2029-12-20'],
    ['3 March 2020', '2020-03-03'],
    ['2028-03-05', '2028-03-05'],
    ['jan 3', '2028-01-03'],
    ['feb 29', '2028-02-29'],
    ['Friday, 15 January', '2027-01-15'],
    ['Jan 15 (Fri)', '2027-01-15'],
  ])('reads "%s" before or after the title', (words, day) => {
    expect(parse(`party ${words}`)).toEqual(allDay('party', day));
    expect(parse(`${words} party`)).toEqual(allDay('party', day));
  });

  it.each([
    ['party 20 dec 10 guests', 'party 10 guests'],
    ['dinner 20th December 4 people', 'dinner 4 people'],
    ['Mina 20 dec 10th birthday', 'Mina 10th birthday'],
    ['room 12 dec 20 interviews', 'room 12 interviews'],
    ['Apollo 13 dec 20 with Sam', 'Apollo 13 with Sam'],
    ['Year 7 dec 20 class', 'Year 7 class'],
  ])('tells the day from the other number beside the month in "%s"', (text, title) => {
    expect(parse(text)).toEqual(allDay(title, '2027-12-20'));
  });

  it('takes a lone ordinal for the next such day of a month', () => {
    expect(parse('rent on the 1st')).toEqual(allDay('rent', '2027-02-01'));
  });

  it('takes an ordinal after a weekday for its date', () => {
    expect(parse('Fri 15th party')).toEqual(allDay('party', '2027-01-15'));
  });

  it('keeps today’s own date though its time has passed', () => {
    expect(parse('jan 4 9am run').start).toBe('2027-01-04T09:00');
  });
});

describe('a range of days', () => {
  it.each([
    ['dec 20-22', '2027-12-20', '2027-12-22'],
    ['Dec 20–22', '2027-12-20', '2027-12-22'],
    ['Dec 20 — 22', '2027-12-20', '2027-12-22'],
    ['Dec 20〜22', '2027-12-20', '2027-12-22'],
    ['20-22 December', '2027-12-20', '2027-12-22'],
    ['from Dec 20th to 22nd', '2027-12-20', '2027-12-22'],
    ['20 dec-22 dec', '2027-12-20', '2027-12-22'],
    ['Mon Dec 20 - Wed Dec 22', '2027-12-20', '2027-12-22'],
    ['2027-12-20 to 2027-12-22', '2027-12-20', '2027-12-22'],
    ['dec 20-22, 2029', '2029-12-20', '2029-12-22'],
    ['dec 30-jan 2', '2027-12-30', '2028-01-02'],
    ['dec 30-2', '2027-12-30', '2028-01-02'],
    ['30-2 jan', '2027-12-30', '2028-01-02'],
    ['30 dec - 2 jan 2030', '2029-12-30', '2030-01-02'],
    ['2-6 jan', '2028-01-02', '2028-01-06'],
    ['Fri-Sun', '2027-01-08', '2027-01-10'],
    ['Saturday to Tuesday', '2027-01-09', '2027-01-12'],
    ['tomorrow until Fri', '2027-01-05', '2027-01-08'],
  ])('reads "trip %s"', (words, start, end) => {
    expect(parse(`trip ${words}`)).toEqual(allDay('trip', start, end));
  });

  it.each(['camp Fri 6pm to Sun 2pm', 'camp 8 jan 18:00 - 10 jan 14:00'])(
    'takes a time at each end of "%s"',
    (text) => {
      expect(parse(text)).toEqual(timed('camp', '2027-01-08T18:00', '2027-01-10T14:00'));
    },
  );
});

describe('a time', () => {
  it.each([
    ['3.30pm', '05T15:30', '05T16:30'],
    ['330pm', '05T15:30', '05T16:30'],
    ['9:15', '05T09:15', '05T10:15'],
    ['12am', '05T00:00', '05T01:00'],
    ['12pm', '05T12:00', '05T13:00'],
    ['at noon', '05T12:00', '05T13:00'],
    ['midnight', '06T00:00', '06T01:00'],
    ['11:30pm', '05T23:30', '06T00:30'],
    ['3-5pm', '05T15:00', '05T17:00'],
    ['from 3 to 5 p.m.', '05T15:00', '05T17:00'],
    ['between 3 and 5pm', '05T15:00', '05T17:00'],
    ['15:00–17:30', '05T15:00', '05T17:30'],
    ['11-1pm', '05T11:00', '05T13:00'],
    ['9:30-1:00', '05T09:30', '05T13:00'],
    ['3pm-4:30', '05T15:00', '05T16:30'],
    ['10-noon', '05T10:00', '05T12:00'],
    ['9am-10pm', '05T09:00', '05T22:00'],
    ['10pm-1am', '05T22:00', '06T01:00'],
    ['10-1am', '05T22:00', '06T01:00'],
    ['22:00-6:00', '05T22:00', '06T06:00'],
    ['8pm to midnight', '05T20:00', '06T00:00'],
  ])('reads "tomorrow %s tennis"', (words, start, end) => {
    expect(parse(`tomorrow ${words} tennis`)).toEqual(
      timed('tennis', `2027-01-${start}`, `2027-01-${end}`),
    );
  });

  it.each(['tea dec 20 3-5pm', 'tea 20 dec 3-5pm', '3-5pm dec 20 tea'])(
    'tells the day from the hours in "%s"',
    (text) => {
      expect(parse(text)).toEqual(timed('tea', '2027-12-20T15:00', '2027-12-20T17:00'));
    },
  );

  it('goes to tomorrow when it stands alone and has passed', () => {
    expect(parse('run 7am').start).toBe('2027-01-05T07:00');
  });

  it('is after midnight when "tonight" has a small hour', () => {
    expect(parse('eclipse tonight 1am').start).toBe('2027-01-05T01:00');
  });

  it('is in the evening beside "tonight"', () => {
    expect(parse('film tonight at 9').start).toBe('2027-01-04T21:00');
  });
});

describe('the title', () => {
  it.each([
    ['call May Fri 3pm', 'call May'],
    ['Fri call May 3pm', 'call May'],
    ['Fri call May 3-4pm', 'call May'],
    ['sun cream Fri 3pm', 'sun cream'],
    ['SAT prep Fri 3pm', 'SAT prep'],
    ['Fri 3pm SAT revision', 'SAT revision'],
    ['plan Sunday roast Fri 3pm', 'plan Sunday roast'],
    ['Monday’s minutes Fri 3pm', 'Monday’s minutes'],
    ['call Jan 3-4pm Fri', 'call Jan'],
    ['3pm jan 8 - 3rd birthday', '3rd birthday'],
    ['Fri 21st birthday 3pm', '21st birthday'],
    ['Fri 3pm -5°C swim', '-5°C swim'],
    ['Apollo 13 jan 8 3pm', 'Apollo 13'],
    ['John 3:16 Fri 3pm', 'John 3:16'],
    ['Fri 3pm Lunch, then Q&A?', 'Lunch, then Q&A?'],
    ['Fri 3pm İzmir Café', 'İzmir Café'],
    ['치과 예약 Fri 3pm', '치과 예약'],
    ['看牙医Fri 3pm', '看牙医'],
    ['Fri 3pm ＡＢＣ会議', 'ＡＢＣ会議'],
    ['🦷 طبيب Fri 3pm', '🦷 طبيب'],
  ])('of "%s" is "%s"', (text, title) => {
    expect(parse(text)).toEqual(timed(title, '2027-01-08T15:00', '2027-01-08T16:00'));
  });

  it('keeps a range of numbers that has no month', () => {
    expect(parse('room 12-14 Fri')).toEqual(allDay('room 12-14', '2027-01-08'));
  });

  it.each([
    'Mark decide menu',
    'feb 30 party',
    'feb 27-30 trip',
    'buy sun cream',
    'meet at 10 Downing Street',
    'desk on the 3rd floor',
    'pay 3.30',
    'test 25:00 13pm 9:75',
    'read example.org/news 2027-13-01',
    'write to fri@example.org',
    'see https://example.org/2027/03/05',
    '',
  ])('is the whole of "%s", today', (text) => {
    expect(parse(text)).toEqual(allDay(text, '2027-01-04'));
  });

  it('is empty when only a date was typed', () => {
    expect(parse('on Friday at 3pm').title).toBe('');
  });

  it('keeps all of a huge paste', () => {
    const text = 'Fri 3pm 1-2 '.repeat(100_000).trim();
    expect(parse(text).title).toHaveLength(text.length);
  });
});

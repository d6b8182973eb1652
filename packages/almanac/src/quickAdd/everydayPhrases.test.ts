import { describe, expect, it } from 'vitest';

import { parseQuickAdd } from './parseQuickAdd';

const mondayAtTen = new Date(2027, 0, 4, 10, 0);
const parse = (text) => parseQuickAdd(text, mondayAtTen);

describe('a time with no am or pm', () => {
  it.each([
    ['dentist tomorrow 3:30', '05T15:30'],
    ['pick up kids 3:15', '04T15:15'],
    ['lunch 1:30', '04T13:30'],
    ['meeting Thu 2:00-3:00', '07T14:00'],
    ['drinks Fri at 8', '08T20:00'],
    ['party Sat at 9', '09T21:00'],
    ['Fri 7:30 concert', '08T19:30'],
  ])('is after noon in "%s"', (text, start) => {
    expect(parse(text).start).toBe(`2027-01-${start}`);
  });

  it.each([
    ['flight Fri 03:30', '08T03:30'],
    ['party Fri 09:30', '08T09:30'],
    ['party Sat 10:30', '09T10:30'],
    ['breakfast party Fri at 8', '08T08:00'],
    ['shift Fri 6:00-14:00', '08T06:00'],
    ['wake up Fri 5:30', '08T05:30'],
  ])('stays as written in "%s"', (text, start) => {
    expect(parse(text).start).toBe(`2027-01-${start}`);
  });
});

describe('on the 24-hour clock, a time with no am or pm', () => {
  const startOf = (text) => parseQuickAdd(text, mondayAtTen, 24).start;

  it.each(['flight Fri 5:45', 'flight Fri 5:45-7:00', 'flight Fri 5.45'])(
    'stays as written in "%s"',
    (text) => {
      expect(startOf(text)).toBe('2027-01-08T05:45');
    },
  );

  it('is still in the afternoon when it is a bare hour', () => {
    expect(startOf('dentist Fri at 3')).toBe('2027-01-08T15:00');
  });

  it.each(['dinner 5:45', 'flight tonight 5:45', 'drinks 5:45'])(
    'is still in the evening in "%s"',
    (text) => {
      expect(startOf(text)).toBe('2027-01-04T17:45');
    },
  );
});

it.each([
  ['tomorrow at 3 dentist', 'dentist', '05T15:00', '05T16:00'],
  ['Fri at 10 haircut', 'haircut', '08T10:00', '08T11:00'],
  ['8 jan at 10 haircut', 'haircut', '08T10:00', '08T11:00'],
  ['at 3 dentist tomorrow', 'dentist', '05T15:00', '05T16:00'],
  ['work Tue 9-5', 'work', '05T09:00', '05T17:00'],
  ['work from 9 to 5 tomorrow', 'work', '05T09:00', '05T17:00'],
  ['Sat 10-12 swimming', 'swimming', '09T10:00', '09T12:00'],
  ['dentist Fri 3.30', 'dentist', '08T15:30', '08T16:30'],
  ['dentist 15.30', 'dentist', '04T15:30', '04T16:30'],
  ['dentist from 15.30-17.00', 'dentist', '04T15:30', '04T17:00'],
  ['dentist 1/15/2027 3pm', 'dentist', '15T15:00', '15T16:00'],
  ['meeting 3pm for 2 hours', 'meeting', '04T15:00', '04T17:00'],
  ['call for 20 min at 3', 'call', '04T15:00', '04T15:20'],
  ['3pm walk for half an hour', 'walk', '04T15:00', '04T15:30'],
  ['3pm walk for an hour and a half', 'walk', '04T15:00', '04T16:30'],
  ['3pm walk for 1.5 hrs', 'walk', '04T15:00', '04T16:30'],
  ['3pm walk for 1 hour 15 minutes', 'walk', '04T15:00', '04T16:15'],
])('reads the hours of "%s"', (text, title, start, end) => {
  expect(parse(text)).toMatchObject({ title, start: `2027-01-${start}`, end: `2027-01-${end}` });
});

it.each([
  ['meet Fri at 10 Downing Street', 'meet at 10 Downing Street'],
  ['lunch Fri 10-12 people', 'lunch 10-12 people'],
  ['questions 1-5 Fri', 'questions 1-5'],
  ['pay Fri 15.30', 'pay 15.30'],
  ['Fri tickets 15.30 €', 'tickets 15.30 €'],
  ['run Fri 5.25 km', 'run 5.25 km'],
  ['revise for 2 hours Fri', 'revise for 2 hours'],
])('finds no time in "%s"', (text, title) => {
  expect(parse(text)).toMatchObject({ title, allDay: true, start: '2027-01-08' });
});

describe('a date', () => {
  it.each([
    ['last Friday', '2027-01-01'],
    ['last Monday', '2026-12-28'],
    ['Friday last week', '2027-01-01'],
    ['a week on Friday', '2027-01-15'],
    ['before Friday', '2027-01-08'],
    ['a week from today', '2027-01-11'],
    ['2 weeks from now', '2027-01-18'],
    ['a week from Friday', '2027-01-15'],
    ['3 days after dec 20', '2027-12-23'],
    ['the day before dec 20', '2027-12-19'],
    ['12/25', '2027-12-25'],
    ['15/1', '2027-01-15'],
    ['5/5', '2027-05-05'],
    ['15/01/2028', '2028-01-15'],
    ['1/15/28', '2028-01-15'],
    ['15.1.2027', '2027-01-15'],
    ['15-01-2027', '2027-01-15'],
  ])('is read whole from "%s"', (words, day) => {
    const review = { title: 'review', start: day, end: day };
    expect(parse(`review ${words}`)).toMatchObject(review);
    expect(parse(`${words} review`)).toMatchObject(review);
  });

  it('needs no "the" after "on"', () => {
    expect(parse('dentist on 15th')).toMatchObject({ title: 'dentist', start: '2027-01-15' });
  });

  it.each([
    ['until Friday sale', '2027-01-04', '2027-01-08'],
    ['sale till jan 20', '2027-01-04', '2027-01-20'],
    ['sale 12/25-12/27', '2027-12-25', '2027-12-27'],
    ['sale Mon 20-22 dec', '2027-12-20', '2027-12-22'],
  ])('is a range in "%s"', (text, start, end) => {
    expect(parse(text)).toMatchObject({ title: 'sale', start, end });
  });

  it.each([
    'open 24/7',
    'split 50/50',
    'party 31/2',
    'club last Friday of the month',
    'my last Friday',
  ])('is not found in "%s"', (text) => {
    expect(parse(text)).toMatchObject({ title: text, start: '2027-01-04', unclear: undefined });
  });

  it.each(['3/4', '03/04/2027', '3.4.2027'])('is not guessed from "%s"', (words) => {
    expect(parse(`party ${words}`)).toMatchObject({
      title: `party ${words}`,
      start: '2027-01-04',
      unclear: { words, monthFirst: '2027-03-04', dayFirst: '2027-04-03' },
    });
  });
});

describe('weekdays', () => {
  it.each([
    ['gym every Tuesday 7am', '05', { weekdays: [2], interval: 1, until: null }],
    ['every other Sat gym 7am', '09', { weekdays: [6], interval: 2 }],
    ['gym every Mon and Thu 7am', '07', { weekdays: [1, 4] }],
    ['gym every Fri-Sun 7am', '08', { weekdays: [0, 5, 6] }],
    ['gym on Tuesdays and Fridays 7am', '05', { weekdays: [2, 5], until: null }],
    ['gym next Tue and Fri 7am', '12', { weekdays: [2, 5], until: '2027-01-18' }],
    ['gym every weekday 7am', '05', { weekdays: [1, 2, 3, 4, 5] }],
    ['gym every day 7am', '05', { weekdays: [0, 1, 2, 3, 4, 5, 6] }],
  ])('repeat in "%s"', (text, date, repeat) => {
    expect(parse(text)).toMatchObject({ title: 'gym', start: `2027-01-${date}T07:00`, repeat });
  });

  it('in a plain list each come once, from the soonest', () => {
    expect(parse('gym Mon Wed Fri 7am')).toMatchObject({
      title: 'gym',
      start: '2027-01-06T07:00',
      repeat: { weekdays: [1, 3, 5], until: '2027-01-12' },
    });
  });

  it('are no list when the second may be a word of the title', () => {
    expect(parse('Fri SAT revision')).toMatchObject({ title: 'SAT revision', repeat: undefined });
  });
});

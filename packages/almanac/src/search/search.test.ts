import { describe, expect, it } from 'vitest';

import { anEvent, aRepeat, aSlot, aTimetable, aTodo } from '../testing/records';
import { createSearch } from './createSearch';

const search = (plans, query) =>
  createSearch(plans, { today: '2027-03-10', lunarCalendar: 'chinese' })(query);

function titlesFound(titles, query) {
  const events = titles.map((title) => anEvent({ title }));
  return search({ events }, query).map((result) => result.title);
}

describe('matching', () => {
  it.each([
    ['DENT', 'Dentist'],
    ['cafe', 'Café'],
    ['café', 'CAFE'],
    ['dam gio', 'Đám giỗ'],
    ['strasse', 'Hauptstraße'],
    ['thordur', 'Þórður'],
    ["mum's", 'Mum’s birthday'],
    ['ｙｏｇａ', 'Yoga'],
    ['생신', '할머니 생신'.normalize('NFD')],
    ['牙', '看牙医'],
    ['врач', 'Врач'],
    ['🎂', 'Ann 🎂'],
    ['c++', 'C++ class'],
    [' lunch,  ann ', 'Ann’s lunch'],
    ['dentsit', 'Dentist'],
    ['pianno', 'Piano'],
  ])('finds "%s" in "%s"', (query, title) => {
    expect(titlesFound([title, 'Something else'], query)).toEqual([title]);
  });

  it('finds a word deep in a note', () => {
    const event = anEvent({ note: `${'x'.repeat(85)} passport` });
    expect(search({ events: [event] }, 'passport')).toMatchObject([{ event }]);
  });

  it('needs every word', () => {
    expect(titlesFound(['Piano exam', 'Piano lesson'], 'piano exam')).toEqual(['Piano exam']);
  });

  it('leaves out near spellings when the word itself is there', () => {
    expect(titlesFound(['Party', 'Parts'], 'party')).toEqual(['Party']);
  });

  it.each(['', '  ', 'cat', 'winner', '10235', '가', 'dinner'.repeat(10)])(
    'finds nothing for "%s"',
    (query) => {
      expect(titlesFound(['Car wash', 'Dinner', 'Order 10234', '강의'], query)).toEqual([]);
    },
  );
});

describe('results', () => {
  const daysFound = (plans, query) => search(plans, query).map((result) => result.day);

  it('give a series once, at its next date', () => {
    expect(daysFound({ events: [anEvent({ repeat: aRepeat() })] }, 'dentist')).toEqual([
      '2027-03-15',
    ]);
  });

  it('give a finished series at its last date', () => {
    const repeat = aRepeat({ until: '2027-03-09' });
    expect(daysFound({ events: [anEvent({ repeat })] }, 'dentist')).toEqual(['2027-03-08']);
  });

  it.each([
    ['running', {}, '2027-03-15'],
    ['finished', { termEnd: '2027-01-29' }, '2027-01-25'],
    ['coming', { termStart: '2027-05-01' }, '2027-05-03'],
  ])('give a class of a %s term at its nearest date', (_, term, day) => {
    const plans = { timetables: [aTimetable(term)], slots: [aSlot({ teacher: 'Ms Park' })] };
    expect(daysFound(plans, 'park')).toEqual([day]);
  });

  it('come by the clock within a day, with to-dos last', () => {
    const starts = ['2027-03-15T19:15', '2027-03-15T08:00', '2027-03-15'];
    const plans = {
      events: starts.map((start) => anEvent({ title: 'Maths', start })),
      todos: [aTodo({ title: 'Maths', due: '2027-03-15' })],
      timetables: [aTimetable()],
      slots: [aSlot()],
    };
    expect(search(plans, 'maths').map(({ kind, time }) => time ?? kind)).toEqual([
      'event',
      '08:00',
      '09:00',
      '19:15',
      'todo',
    ]);
  });

  it('hold the classes of a timetable that is named', () => {
    const plans = { timetables: [aTimetable({ name: 'Mina' })], slots: [aSlot()] };
    expect(search(plans, 'mina')).toMatchObject([{ title: 'Maths' }]);
  });

  it('come by date across events, to-dos and classes', () => {
    const plans = {
      events: [anEvent({ title: 'Maths exam', start: '2027-04-01' })],
      todos: [
        aTodo({ title: 'Buy maths book' }),
        aTodo({ title: 'Maths sheet', due: '2027-03-02' }),
      ],
      timetables: [aTimetable()],
      slots: [aSlot({ subject: 'Maths' })],
    };
    expect(daysFound(plans, 'maths')).toEqual(['2027-03-02', null, '2027-03-15', '2027-04-01']);
  });
});

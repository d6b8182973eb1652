import { describe, expect, it } from 'vitest';

import { agendaFor } from '../agenda/agendaFor';
import { aRepeat, aTodo } from '../testing/records';
import { withDone } from './withDone';

const today = '2027-03-10';
const tomorrow = '2027-03-11';

function rowsOn(day, todo, asOf = today) {
  const options = { lunarCalendar: 'chinese', today: asOf };
  return agendaFor({ todos: [todo] }, { from: day, to: day }, options).get(day);
}

const tick = (todo, dueDay) => withDone(todo, { dueDay, today }, true);

const mondays = aTodo({ due: '2027-03-01', repeat: aRepeat() });
const daily = aTodo({ due: '2027-03-01', repeat: aRepeat({ weekdays: [0, 1, 2, 3, 4, 5, 6] }) });

describe.each([
  { name: 'an undated to-do', todo: aTodo(), dueDay: null, overdue: false },
  { name: 'a to-do due today', todo: aTodo({ due: today }), dueDay: today, overdue: false },
  {
    name: 'an overdue to-do',
    todo: aTodo({ due: '2027-03-02' }),
    dueDay: '2027-03-02',
    overdue: true,
  },
  { name: 'a repeat missed twice', todo: mondays, dueDay: '2027-03-08', overdue: true },
])('$name', ({ todo, dueDay, overdue }) => {
  it('has one open row today', () => {
    expect(rowsOn(today, todo)).toMatchObject([{ dueDay, done: false, overdue }]);
  });

  it('is not listed ahead on tomorrow', () => {
    expect(rowsOn(tomorrow, todo)).toEqual([]);
  });

  it('keeps its row when ticked', () => {
    const [{ key }] = rowsOn(today, todo);
    expect(rowsOn(today, tick(todo, dueDay))).toMatchObject([{ key, done: true, overdue: false }]);
  });

  it('is gone the day after it was ticked', () => {
    expect(rowsOn(tomorrow, tick(todo, dueDay), tomorrow)).toEqual([]);
  });

  it('stays done when ticked twice', () => {
    expect(tick(tick(todo, dueDay), dueDay)).toEqual(tick(todo, dueDay));
  });

  it('is as it was once unticked', () => {
    expect(withDone(tick(todo, dueDay), { dueDay, today }, false)).toEqual(todo);
  });
});

describe('a repeating to-do', () => {
  it('is done on the date that was ticked', () => {
    expect(rowsOn('2027-03-01', tick(mondays, '2027-03-01'))).toMatchObject([{ done: true }]);
  });

  it('stays open on its next date', () => {
    expect(rowsOn('2027-03-08', tick(mondays, '2027-03-01'))).toMatchObject([{ done: false }]);
  });

  it('drops its overdue row when it falls due again', () => {
    expect(rowsOn(today, daily)).toMatchObject([{ dueDay: today, overdue: false }]);
  });

  it('stays open today when yesterday’s is ticked late', () => {
    expect(rowsOn(today, tick(daily, '2027-03-09'))).toMatchObject([{ done: false }]);
  });
});

it('keeps a finished undated to-do on the day it was done', () => {
  expect(rowsOn(today, tick(aTodo(), null), tomorrow)).toMatchObject([{ done: true }]);
});

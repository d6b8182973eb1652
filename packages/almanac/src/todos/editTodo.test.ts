import { describe, expect, it } from 'vitest';

import { todoItems } from '../agenda/todoItems';
import { withChoice } from '../repeats/repeatChoice';
import { aRepeat, aTodo } from '../testing/records';
import { editTodo } from './editTodo';
import { todoDraftOf } from './todoDraft';

const today = '2027-03-17';
const options = { today, lunarCalendar: 'chinese' };

function edit(todo, day, changes) {
  const draft = { ...todoDraftOf(todo, day, today), ...changes };
  return editTodo(todo, draft, { ...options, day, newId: 'new' });
}

/** Each row in March by its day of the month, with a tick if it is done. */
function marchOf(todos) {
  return todos
    .flatMap((todo) => todoItems(todo, { from: '2027-03-01', to: '2027-03-31' }, options))
    .map(({ day, done }) => `${day.slice(8)}${done ? '✓' : ''}`)
    .sort();
}

describe('a single to-do', () => {
  it('takes its new fields', () => {
    const changes = { title: ' Post it ', due: '2027-03-20', priority: 'high', done: true };
    expect(edit(aTodo({ due: today }), today, changes)).toMatchObject([
      { ...changes, id: 'todo-1', title: 'Post it' },
    ]);
  });

  it('does not repeat without a due date', () => {
    expect(edit(aTodo({ due: today }), today, { hasDue: false, repeat: aRepeat() })).toMatchObject([
      { due: null, repeat: null },
    ]);
  });

  it('is done for its first date only once it repeats', () => {
    const done = aTodo({ due: '2027-03-10', done: true, doneDates: [today] });
    expect(marchOf(edit(done, done.due, { repeat: aRepeat() }))).toEqual(['10✓', '17', '24', '31']);
  });
});

describe('a repeating to-do', () => {
  const wednesdays = aTodo({ due: '2027-03-03', repeat: aRepeat(), doneDates: ['2027-03-03'] });

  it('keeps its beginning and its ticks when it is renamed', () => {
    expect(edit(wednesdays, today, { title: 'Bins' })).toEqual([{ ...wednesdays, title: 'Bins' }]);
  });

  it('is ticked for the date that was opened', () => {
    const saved = edit(wednesdays, '2027-03-24', { done: true });
    expect(marchOf(saved)).toEqual(['03✓', '10', '17', '24✓', '31']);
  });

  it('moves from the date that was opened, and leaves the earlier ones', () => {
    const saved = edit(wednesdays, '2027-03-24', { due: '2027-03-23' });
    expect(marchOf(saved)).toEqual(['03✓', '10', '17', '23', '30']);
  });

  it('does not overlap its earlier dates when it moves back past them', () => {
    const saved = edit(wednesdays, '2027-03-31', { due: '2027-03-19' });
    expect(marchOf(saved)).toEqual(['03✓', '10', '17', '19', '26']);
  });

  it('keeps the tick of a date that it moves back past and still falls on', () => {
    const ticked = { ...wednesdays, doneDates: ['2027-03-24'] };
    const saved = edit(ticked, '2027-03-31', { due: today });
    expect(marchOf(saved)).toEqual(['17', '24✓', '31']);
  });

  it('brings no old missed date on to today when it moves', () => {
    expect(marchOf(edit(wednesdays, today, { due: '2027-03-18' }))).toEqual(['03✓', '18', '25']);
  });

  it('stays one record when its first date moves', () => {
    expect(edit(wednesdays, wednesdays.due, { due: '2027-03-04' })).toHaveLength(1);
  });

  it('does not take the day of a late tick for a done date of its new rule', () => {
    const tickedLate = { ...wednesdays, doneDates: ['2027-03-10', '2027-03-12'] };
    const repeat = withChoice(aRepeat({ until: today }), 'daily', '2027-03-10');
    expect(marchOf(edit(tickedLate, '2027-03-10', { repeat })).slice(0, 3)).toEqual([
      '10✓',
      '11',
      '12',
    ]);
  });
});

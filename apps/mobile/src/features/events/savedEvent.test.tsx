import { nextDatesOf } from '@mistleaf/almanac/events/occurrences';
import { anEvent, aRepeat } from '@mistleaf/almanac/testing/records';
import { screen } from '@testing-library/react-native';

import { choose, fillIn, goToDay, tap } from '../../testing/actions';
import { launchApp } from '../../testing/launchApp';
import { savedRows } from '../../testing/queries';

describe('a saved event', () => {
  async function openSwim(fields) {
    const phone = await launchApp({ events: [anEvent({ title: 'Swim', ...fields })] });
    await goToDay(phone, '2027-03-08');
    await tap(/Swim/);
    return phone;
  }

  async function occurrences(phone) {
    const datesOf = (event) => nextDatesOf(event, '2027-01-01', 9, 'chinese');
    return (await savedRows(phone, 'events'))
      .flatMap((event) => datesOf(event).map((day) => `${day.slice(8)} ${event.title}`))
      .sort();
  }

  const threeMondays = { start: '2027-03-01', repeat: aRepeat({ until: '2027-03-15' }) };

  it.each([
    ['This one', ['01 Swim', '08 Run', '15 Swim']],
    ['This and following', ['01 Swim', '08 Run', '15 Run']],
    ['All', ['01 Run', '08 Run', '15 Run']],
  ])('that repeats is changed for "%s"', async (scope, expected) => {
    const phone = await openSwim(threeMondays);
    await fillIn('Title', 'Run');
    await tap('Save');
    await tap(scope);
    expect(await occurrences(phone)).toEqual(expected);
  });

  it.each([
    ['This one', ['01 Swim', '15 Swim']],
    ['This and following', ['01 Swim']],
    ['All', []],
  ])('that repeats is deleted for "%s"', async (scope, expected) => {
    const phone = await openSwim(threeMondays);
    await tap('Delete event');
    await tap(scope);
    expect(await occurrences(phone)).toEqual(expected);
  });

  it('has nothing to discard after a look at its lunar date', async () => {
    await openSwim(threeMondays);
    await tap('Lunar', 'radio');
    await tap('Solar', 'radio');
    await tap('Back');
    expect(screen.queryByText('Discard your changes?')).toBeNull();
  });

  it('says which dates will go when it stops repeating', async () => {
    await openSwim(threeMondays);
    await choose('Repeat', 'Never');
    await tap('Save');
    expect(screen.getByText(/“All” deletes all the other dates/)).toBeOnTheScreen();
  });

  it('says that a new repeat replaces earlier dates', async () => {
    await openSwim(threeMondays);
    await choose('Repeat', 'Monthly');
    await tap('Save');
    expect(screen.getByText(/“All” replaces the earlier dates/)).toBeOnTheScreen();
  });

  it('stays one series when "This one" has nothing but a new rule to take', async () => {
    const phone = await openSwim(threeMondays);
    await tap('Stop on a date', 'switch');
    await tap('Save');
    await tap('This one');
    expect(await savedRows(phone, 'events')).toMatchObject([threeMondays]);
  });

  it('can be ended before the date that was opened', async () => {
    const phone = await openSwim(threeMondays);
    await choose('Until', /March 3,/);
    await tap('Save');
    await tap('End it');
    expect(await occurrences(phone)).toEqual(['01 Swim']);
  });

  it('can still be saved after the question of which dates is cancelled', async () => {
    await openSwim(threeMondays);
    await fillIn('Title', 'Run');
    await tap('Save');
    await tap('Cancel');
    await tap('Save');
    await tap('All');
    expect(screen.getByRole('button', { name: /Run/ })).toBeOnTheScreen();
  });

  it('is saved when only its date has changed', async () => {
    const phone = await openSwim({ start: '2027-03-08' });
    await choose('Start date', /March 10/);
    await tap('Save');
    expect(await occurrences(phone)).toEqual(['10 Swim']);
  });

  it('that does not repeat is deleted after one question', async () => {
    const phone = await openSwim({ start: '2027-03-08' });
    await tap('Delete event');
    await tap('Delete');
    expect(await occurrences(phone)).toEqual([]);
  });
});

it('renames a lunar birthday that was saved, and ended, under another calendar', async () => {
  const repeat = aRepeat({ type: 'lunarYearly', until: '2027-02-06' });
  const newYear = { dateMode: 'lunar', lunarMonth: 1, lunarDay: 1, start: '2027-02-06', repeat };
  const events = [anEvent({ title: 'Gran', ...newYear })];
  const phone = await launchApp({ events, settings: { lunarCalendar: 'korean' } });
  await goToDay(phone, '2027-02-07');
  await tap(/Gran/);
  await fillIn('Title', 'Halmeoni');
  await tap('Save');
  await tap('All');
  expect(screen.getByRole('button', { name: /Halmeoni/ })).toBeOnTheScreen();
});

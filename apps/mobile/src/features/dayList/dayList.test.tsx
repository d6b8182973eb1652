import { anEvent, aRepeat, aSlot, aTimetable, aTodo } from '@mistleaf/almanac/testing/records';
import { screen } from '@testing-library/react-native';

import { fillIn, tap } from '../../testing/actions';
import { dayCell, launchCalendar, openDay } from '../../testing/calendarActions';
import { SEOUL } from '../../testing/launchApp';

async function launchDay(day, options = {}) {
  await launchCalendar(options);
  await openDay(day);
}

describe('the heading', () => {
  it('gives the lunar date, the term and the holiday', async () => {
    await launchDay('2027-01-01', { settings: { region: 'KR' } });
    expect(screen.getByText('Lunar 11/24')).toBeOnTheScreen();
    expect(screen.getByText('Winter Solstice')).toBeOnTheScreen();
    expect(screen.getByText("New Year's Day")).toBeOnTheScreen();
  });

  it('says when a term begins', async () => {
    await launchDay('2027-01-20');
    expect(screen.getByText('Major Cold begins')).toBeOnTheScreen();
  });

  it('gives that day’s forecast', async () => {
    await launchDay('2027-01-06', { settings: { location: SEOUL } });
    expect(screen.getByRole('img', { name: /^Rain, / })).toBeOnTheScreen();
  });
});

describe('the list', () => {
  it('names a class’s timetable', async () => {
    await launchDay('2027-01-11', { timetables: [aTimetable()], slots: [aSlot()] });
    expect(screen.getByText('9:00 – 9:45 · School')).toBeOnTheScreen();
  });

  it('opens an event’s editor', async () => {
    await launchDay('2027-01-12', { events: [anEvent({ start: '2027-01-12' })] });
    await tap(/Dentist/);
    expect(screen.getByDisplayValue('Dentist')).toBeOnTheScreen();
  });

  it('ticks a repeating to-do off for that day alone', async () => {
    await launchDay('2027-01-12', { todos: [aTodo({ due: '2027-01-12', repeat: aRepeat() })] });
    await tap('Water the plants', 'checkbox');
    await tap('Back');
    expect(dayCell('2027-01-12')).toHaveAccessibleName(/Water the plants \(done\)$/);
    expect(dayCell('2027-01-19')).toHaveAccessibleName(/Water the plants$/);
  });

  it.each(['Add event', 'Add to-do'])('shows what %s has saved', async (action) => {
    await launchDay('2027-01-12');
    await tap(action);
    await fillIn('Title', 'Buy ink');
    await tap('Save');
    expect(screen.getByText('Buy ink')).toBeOnTheScreen();
  });

  it('invites a quick add while it is empty', async () => {
    await launchDay('2027-01-12');
    await tap('Quick add');
    expect(screen.getByRole('heading', { name: 'Quick add' })).toBeOnTheScreen();
  });

  it.each([
    ['Next day', 'Saturday, January 2, 2027'],
    ['Previous day', 'Thursday, December 31, 2026'],
  ])('steps by %s to %s', async (step, date) => {
    await launchDay('2027-01-01');
    await tap(step);
    expect(screen.getByRole('heading', { name: date })).toBeOnTheScreen();
  });
});

describe('the stamp picker', () => {
  async function launchPicker(stamps = [{ date: '2027-01-12', stampId: 6 }]) {
    await launchDay('2027-01-12', { stamps });
    await tap('Stamp');
  }

  it('offers 24 stamps', async () => {
    await launchPicker();
    expect(screen.getAllByRole('radio')).toHaveLength(24);
  });

  it('opens with the day’s own stamp chosen', async () => {
    await launchPicker();
    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Tea');
  });

  it('replaces the day’s stamp', async () => {
    await launchPicker();
    await tap('Hike', 'radio');
    expect(screen.getByRole('button', { name: / stamp$/ })).toHaveAccessibleName('Hike stamp');
  });

  it('clears the day’s stamp', async () => {
    await launchPicker();
    await tap('Clear stamp');
    expect(screen.queryByRole('button', { name: / stamp$/ })).toBeNull();
  });

  it('has nothing to clear on a day with no stamp', async () => {
    await launchPicker([]);
    expect(screen.queryByRole('button', { name: 'Clear stamp' })).toBeNull();
  });
});

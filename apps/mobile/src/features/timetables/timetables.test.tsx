import { aSlot, aTimetable } from '@mistleaf/almanac/testing/records';
import { screen } from '@testing-library/react-native';

import { linkTo } from '../../routes/links';
import { choose, fillIn, followLink, goToDay, openTab, tap } from '../../testing/actions';
import { launchApp, restartApp } from '../../testing/launchApp';
import { button } from '../../testing/queries';

const storedKeys = (phone) => [...phone.storage.contents.keys()].join();

async function openList(tables) {
  const phone = await launchApp(tables);
  await openTab('Timetables');
  return phone;
}

async function openGrid(timetable = {}, slots = [aSlot()], tables = {}) {
  const phone = await openList({ timetables: [aTimetable(timetable)], slots, ...tables });
  await tap(/^School/);
  return phone;
}

describe('the list', () => {
  it('leads from its invitation to the grid of a first timetable', async () => {
    await openList();
    await tap('Create a timetable');
    await fillIn('Name', ' Mina ');
    await tap('Save');
    expect(screen.getByRole('heading', { name: 'Mina' })).toBeOnTheScreen();
    expect(button('Sunday, Period 6, Free')).toBeOnTheScreen();
  });

  it('shows a new name', async () => {
    await openList({ timetables: [aTimetable()] });
    await tap('Edit');
    await tap('Rename School');
    await fillIn('Name', 'College');
    await tap('Save');
    expect(screen.getByText('College')).toBeOnTheScreen();
  });

  it('keeps a new order after a restart', async () => {
    const clubs = aTimetable({ id: 'clubs', name: 'Clubs', order: 1 });
    const phone = await openList({ timetables: [aTimetable(), clubs] });
    await tap('Edit');
    await tap('Move Clubs up');
    await restartApp(phone);
    await openTab('Timetables');
    expect(screen.getAllByText(/^(School|Clubs)$/)[0]).toHaveTextContent('Clubs');
  });

  it('keeps a timetable whose deletion is cancelled', async () => {
    await openList({ timetables: [aTimetable()] });
    await tap('Edit');
    await tap('Delete School');
    await tap('Cancel');
    expect(screen.getByText('School')).toBeOnTheScreen();
  });
});

describe('a class', () => {
  it('takes its room and teacher from a subject that is used again', async () => {
    await openGrid({}, [aSlot({ room: '12', teacher: 'Ms Park' })]);
    await tap('Saturday, Period 2, Free');
    await tap('Maths', 'radio');
    await tap('Save');
    expect(button('Saturday, Period 2, Maths, 12, Ms Park')).toBeOnTheScreen();
  });

  it('needs a subject', async () => {
    await openGrid();
    await tap('Tuesday, Period 1, Free');
    await tap('Save');
    expect(screen.getByText('Give the class a subject.')).toBeOnTheScreen();
  });

  it('is not abandoned without a question', async () => {
    await openGrid();
    await tap('Tuesday, Period 1, Free');
    await fillIn('Subject', 'Art');
    await tap('Back');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('can be added to both weeks at once', async () => {
    await openGrid({ twoWeek: true }, []);
    await tap('Monday, Period 1, Free');
    await fillIn('Subject', 'Art');
    await tap('Also in week B', 'switch');
    await tap('Save');
    await tap('Week B', 'radio');
    expect(button('Monday, Period 1, Art')).toBeOnTheScreen();
  });

  it.each([
    ['Week B only', 'Maths'],
    ['Both weeks', 'Art'],
  ])('of both weeks, changed for “%s”, leaves %s in week A', async (answer, subject) => {
    await openGrid({ twoWeek: true });
    await tap('Week B', 'radio');
    await tap('Monday, Period 1, Maths');
    await fillIn('Subject', 'Art');
    await tap('Save');
    await tap(answer);
    await tap(/Week A/, 'radio');
    expect(button(`Monday, Period 1, ${subject}`)).toBeOnTheScreen();
  });

  it('of both weeks can be deleted from one', async () => {
    await openGrid({ twoWeek: true });
    await tap('Monday, Period 1, Maths');
    await tap('Delete class');
    await tap('Week A only');
    expect(button('Monday, Period 1, Free')).toBeOnTheScreen();
    await tap('Week B', 'radio');
    expect(button('Monday, Period 1, Maths')).toBeOnTheScreen();
  });

  it('made in a one-week timetable is in week B too once there are two', async () => {
    await openGrid({}, []);
    await tap('Monday, Period 1, Free');
    await fillIn('Subject', 'Art');
    await tap('Save');
    await tap('Timetable settings');
    await tap(/Two-week timetable/, 'switch');
    await tap('Save');
    await tap('Week B', 'radio');
    expect(button('Monday, Period 1, Art')).toBeOnTheScreen();
  });
});

describe('the settings', () => {
  it('take the Monday of the day picked for week A', async () => {
    await openGrid({ twoWeek: true });
    await tap('Timetable settings');
    await tap(/Week A starts/);
    await tap('Sunday, January 17, 2027', 'radio');
    expect(screen.getByText('Mon, Jan 11, 2027')).toBeOnTheScreen();
  });

  it('refuse periods that overlap', async () => {
    await openGrid();
    await tap('Timetable settings');
    await tap('Period 1 ends 9:45');
    await tap('Hour 10', 'radio');
    await tap('Done');
    await tap('Save');
    expect(screen.getByText('This overlaps period 2.')).toBeOnTheScreen();
  });

  it('warn that a period’s classes go with it', async () => {
    await openGrid();
    await tap('Timetable settings');
    await tap('Delete period 1');
    expect(screen.getByText('Its 1 class will be deleted too.')).toBeOnTheScreen();
  });

  it('delete a period’s classes, though another period takes its place', async () => {
    const phone = await openGrid({}, [aSlot({ periodIndex: 1 })]);
    await tap('Timetable settings');
    await tap('Delete period 2');
    await tap('Delete');
    await tap('Add a period');
    await tap('Save');
    expect(storedKeys(phone)).not.toContain('slots');
  });

  it('leave nothing of a deleted timetable behind', async () => {
    const widgetChoices = [{ widgetId: 1, timetableId: 'timetable-1' }];
    const phone = await openGrid({}, [aSlot()], { widgetChoices });
    await tap('Timetable settings');
    await fillIn('Name', 'Half typed');
    await tap('Delete timetable');
    await tap('Delete');
    expect(screen.getByText('No timetables yet')).toBeOnTheScreen();
    expect(storedKeys(phone)).not.toMatch(/timetables|slots|widgetChoices/);
  });
});

it('answers a link to a deleted timetable with a message', async () => {
  const phone = await launchApp();
  await followLink(phone, linkTo.timetable('gone'));
  expect(screen.getByText('This timetable is no longer here')).toBeOnTheScreen();
});

it('opens a class from the calendar in that day’s week', async () => {
  const slots = [aSlot({ week: 'A' }), aSlot({ id: 'art', week: 'B', subject: 'Art' })];
  const phone = await launchApp({ timetables: [aTimetable({ twoWeek: true })], slots });
  await goToDay(phone, '2027-01-11');
  await tap(/Art/);
  expect(screen.getByLabelText('Subject')).toHaveDisplayValue('Art');
});

it('marks a term that ends before it starts at once', async () => {
  await openList();
  await tap('Create a timetable');
  await choose('Term starts', /January 29/);
  await tap(/^Term ends/);
  for (let count = 0; count < 4; count++) await tap('Previous month');
  await tap(/January 12/, 'radio');
  expect(screen.getByRole('alert')).toHaveTextContent(/cannot end/);
});

import { anEvent, aRepeat, aSlot, aTimetable, aTodo } from '@mistleaf/almanac/testing/records';
import { screen } from '@testing-library/react-native';

import { fillIn, tap } from '../../testing/actions';
import { launchCalendar } from '../../testing/calendarActions';

const plans = {
  events: [
    anEvent({ id: 'exam', title: 'Piano exam', start: '2027-03-01', note: 'Meet at the café' }),
    anEvent({ id: 'lesson', title: 'Piano lesson', start: '2026-09-02T17:00', repeat: aRepeat() }),
    anEvent({ id: 'delivery', title: 'Piano delivery', start: '2025-05-05' }),
    anEvent({ id: 'concert', title: 'Piano concert', start: '2026-12-20' }),
  ],
  todos: [
    aTodo({ title: 'Piano tuning' }),
    aTodo({ id: 'bins', title: 'Bins', due: '2027-01-05', repeat: aRepeat() }),
  ],
  timetables: [aTimetable()],
  slots: [aSlot({ subject: 'Piano class', weekday: 5 })],
};

async function searchFor(text) {
  await launchCalendar(plans);
  await tap('Search');
  await fillIn('Search for', text);
}

const titles = () => screen.queryAllByText(/^Piano /).map(({ children }) => children[0]);

it('lists what is to come by date, and then the past from the latest back', async () => {
  await searchFor('piano');
  expect(titles()).toEqual([
    'Piano tuning',
    'Piano lesson',
    'Piano class',
    'Piano exam',
    'Piano concert',
    'Piano delivery',
  ]);
});

it('dates a series by its next time', async () => {
  await searchFor('lesson');
  expect(screen.getByText('Wed, Jan 6, 2027 · 17:00 · Repeats')).toBeOnTheScreen();
});

it('says that a to-do repeats', async () => {
  await searchFor('bins');
  expect(screen.getByText(/^Tue, Jan 5, 2027 .* Repeats$/)).toBeOnTheScreen();
});

it('finds a word in a note, however it is typed', async () => {
  await searchFor('  CAFE ');
  expect(titles()).toEqual(['Piano exam']);
});

it('says when nothing is found', async () => {
  await searchFor('violin');
  expect(screen.getByText('Nothing found')).toBeOnTheScreen();
});

it('takes spaces alone for no search at all', async () => {
  await searchFor('   ');
  expect(screen.queryByText('Nothing found')).toBeNull();
  expect(titles()).toEqual([]);
});

it.each(['Piano exam', 'Piano tuning'])('opens %s to edit, and shows the change', async (title) => {
  await searchFor(title);
  await tap(title);
  await fillIn('Title', `${title} at home`);
  await tap('Save');
  expect(titles()).toEqual([`${title} at home`]);
});

it('opens a class’s editor', async () => {
  await searchFor('class');
  await tap('Piano class');
  expect(screen.getByLabelText('Subject')).toHaveDisplayValue('Piano class');
});

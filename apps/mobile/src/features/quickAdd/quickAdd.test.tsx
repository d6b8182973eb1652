import { fireEvent, screen } from '@testing-library/react-native';

import { linkTo } from '../../routes/links';
import {
  choose,
  chooseHour,
  doubleTap,
  fillIn,
  followLink,
  goToDay,
  tap,
} from '../../testing/actions';
import { launchApp, passTime } from '../../testing/launchApp';
import { button, savedRows } from '../../testing/queries';

const type = (text) => fillIn('What and when', text);

async function startQuickAdd(text, settings = {}) {
  const phone = await launchApp({ settings });
  await followLink(phone, linkTo.quickAdd);
  await type(text);
  return phone;
}

it('previews the title, day and hours as they are typed', async () => {
  await startQuickAdd('tomorrow 3-5pm tennis');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('tennis');
  expect(button('Start date Tue, Jan 5, 2027')).toBeOnTheScreen();
  expect(button('End time 17:00')).toBeOnTheScreen();
});

it.each([
  [24, '5:45'],
  [12, '5:45 PM'],
])('reads "5:45" on the %i-hour clock as %s', async (clock, time) => {
  await startQuickAdd('flight 5:45', { clock });
  expect(button(`Start time ${time}`)).toBeOnTheScreen();
});

it('offers examples to try while it is empty', async () => {
  await startQuickAdd('');
  await tap(/^trip dec 20-22/);
  expect(button('End date Wed, Dec 22, 2027')).toBeOnTheScreen();
});

describe('an adjusted time', () => {
  it('is saved, though the title is typed on', async () => {
    const phone = await startQuickAdd('Thu 3pm tea');
    await chooseHour('Start time', 17);
    await type('Thu 3pm tea with May');
    await tap('Save');
    expect(await savedRows(phone, 'events')).toMatchObject([
      { title: 'tea with May', start: '2027-01-07T17:00', end: '2027-01-07T18:00' },
    ]);
  });

  it('stays when a date is typed', async () => {
    await startQuickAdd('tea 3pm');
    await chooseHour('Start time', 17);
    await type('tea 3pm Thu');
    expect(button('Start time 17:00')).toBeOnTheScreen();
  });

  it('gives way to a time that is typed afterwards', async () => {
    await startQuickAdd('tea Thu 3pm');
    await chooseHour('Start time', 17);
    await type('tea Thu 4pm');
    expect(button('Start time 16:00')).toBeOnTheScreen();
  });
});

describe('an adjusted date', () => {
  it.each(['vet', 'vet Thu'])('stays when a time is typed after "%s"', async (text) => {
    await startQuickAdd(text);
    await choose('Start date', /January 19/);
    await type(`${text} 6am`);
    expect(button('Start date Tue, Jan 19, 2027')).toBeOnTheScreen();
  });

  it('gives way to a date that is typed afterwards', async () => {
    await startQuickAdd('vet');
    await choose('Start date', /January 19/);
    await type('vet today');
    expect(button('Start date Mon, Jan 4, 2027')).toBeOnTheScreen();
  });
});

it('says why a date in figures was left in the title', async () => {
  await startQuickAdd('party 3/4');
  expect(screen.getByText(/“3\/4” could be Mar 4 or Apr 3/)).toBeOnTheScreen();
});

describe('saving', () => {
  it('shows the event on its day', async () => {
    await startQuickAdd('party 20 dec');
    await tap('Save');
    expect(screen.getByRole('heading', { name: 'December 2027' })).toBeOnTheScreen();
    expect(button(/^party/)).toBeOnTheScreen();
  });

  it('puts a plan with no date on the day that it was opened from', async () => {
    const phone = await launchApp();
    await goToDay(phone, '2027-03-22');
    await tap('Quick add');
    await type('dentist 3pm');
    await tap('Save');
    expect(await savedRows(phone, 'events')).toMatchObject([{ start: '2027-03-22T15:00' }]);
  });

  it('keeps a repeat that was typed', async () => {
    const phone = await startQuickAdd('yoga every Tuesday 7pm');
    await tap('Save');
    expect(await savedRows(phone, 'events')).toMatchObject([{ repeat: { weekdays: [2] } }]);
  });

  it('leaves no form to go back to', async () => {
    await startQuickAdd('party 20 dec');
    await tap('Save');
    await tap('Back');
    expect(screen.getByRole('tab', { name: 'Today' })).toBeOnTheScreen();
  });

  it('works from the keyboard', async () => {
    const phone = await startQuickAdd('party 20 dec');
    fireEvent(screen.getByLabelText('What and when'), 'submitEditing');
    await passTime(0);
    expect(await savedRows(phone, 'events')).toMatchObject([{ start: '2027-12-20' }]);
  });

  it('makes one event of a double tap', async () => {
    const phone = await startQuickAdd('party 20 dec');
    await doubleTap('Save');
    expect(await savedRows(phone, 'events')).toHaveLength(1);
  });

  it.each(['', 'Fri 3pm'])('"%s" asks for a title', async (text) => {
    await startQuickAdd(text);
    await tap('Save');
    expect(screen.getByRole('alert')).toHaveTextContent('Give it a title.');
  });
});

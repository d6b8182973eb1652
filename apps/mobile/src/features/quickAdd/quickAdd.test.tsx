import { fireEvent, screen } from '@testing-library/react-native';

import { linkTo } from '../../routes/links';
import { fillIn, tap } from '../../testing/actions';
import { chooseHour, doubleTap, followLink, savedRows } from '../../testing/editorActions';
import { launchApp, passTime } from '../../testing/launchApp';

const type = (text) => fillIn('What and when', text);
const button = (name) => screen.queryByRole('button', { name });

async function startQuickAdd(text) {
  const phone = await launchApp();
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

  it('gives way to a time that is typed afterwards', async () => {
    await startQuickAdd('tea Thu 3pm');
    await chooseHour('Start time', 17);
    await type('tea Thu 4pm');
    expect(button('Start time 16:00')).toBeOnTheScreen();
  });
});

describe('saving', () => {
  it('shows the event on its day', async () => {
    await startQuickAdd('party 20 dec');
    await tap('Save');
    expect(screen.getByRole('heading', { name: 'December 2027' })).toBeOnTheScreen();
    expect(button(/^party/)).toBeOnTheScreen();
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

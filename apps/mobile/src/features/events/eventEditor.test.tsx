import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { choose, chooseHour, doubleTap, fillIn, goToDay, tap } from '../../testing/actions';
import { launchApp } from '../../testing/launchApp';
import { savedRows } from '../../testing/queries';

async function startNewEvent(title = 'Dentist') {
  const phone = await launchApp();
  await goToDay(phone, '2027-01-08');
  await tap('Add event');
  await fillIn('Title', title);
  return phone;
}

describe('a new event', () => {
  it('is on its day after Save', async () => {
    await startNewEvent();
    await tap('Save');
    expect(screen.getByRole('button', { name: /Dentist/ })).toHaveTextContent(/9:00 – 10:00/);
  });

  it('is saved with every field as it was set', async () => {
    const phone = await startNewEvent();
    await choose('Repeat', 'On chosen weekdays');
    await tap('Monday', 'checkbox');
    await tap('Increase repeat interval');
    await tap('Stop on a date', 'switch');
    await choose('Until', /July 9/);
    await tap('Alert 2', 'switch');
    await choose('Alert 2 rings', '1 hour before');
    await tap('Teal', 'radio');
    await fillIn('Note', 'Bring the X-rays');
    await tap('Save');
    expect(await savedRows(phone, 'events')).toMatchObject([
      {
        repeat: { type: 'weekdays', weekdays: [1, 5], interval: 2, until: '2027-07-09' },
        alert1: { on: false },
        alert2: { on: true, minutesBefore: 60 },
        color: 'teal',
        note: 'Bring the X-rays',
      },
    ]);
  });

  it('takes its end along when its start moves', async () => {
    const phone = await startNewEvent();
    await choose('Start date', /January 12/);
    await chooseHour('Start time', 23);
    await tap('Save');
    expect(await savedRows(phone, 'events')).toMatchObject([
      { start: '2027-01-12T23:00', end: '2027-01-13T00:00' },
    ]);
  });

  it('rings in the morning, not at midnight, once it is all-day', async () => {
    const phone = await startNewEvent();
    await tap('Alert 1', 'switch');
    await tap('All day', 'switch');
    await tap('Save');
    expect(phone.alerts.scheduled).toMatchObject([{ fireAt: new Date('2027-01-08T09:00') }]);
  });

  it('previews three years of a birthday picked in a leap month', async () => {
    await startNewEvent();
    await choose('Kind', 'Birthday');
    await tap('Lunar', 'radio');
    await tap(/^Start date/);
    await choose('Month 12,', '2028');
    await tap('Leap month 5', 'radio');
    await tap('Day 10', 'radio');
    expect(screen.getAllByText(/Jul 2, 2028|Jun 21, 2029|Jun 10, 2030/)).toHaveLength(3);
  });

  it('says how to reach a leap month for a lunar birthday', async () => {
    await startNewEvent();
    await choose('Kind', 'Birthday');
    await tap('Lunar', 'radio');
    expect(screen.getByText(/leap month or day 30.*year of birth/)).toBeOnTheScreen();
  });

  it('steps its time back across the hour', async () => {
    await startNewEvent();
    await tap(/^Start time/);
    await tap('One minute earlier');
    await tap('Done');
    expect(screen.getByRole('button', { name: 'Start time 8:59' })).toBeOnTheScreen();
  });

  it('keeps a pasted title to one paragraph', async () => {
    await startNewEvent('Dentist\r\nGate 4');
    expect(screen.getByLabelText('Title').props.value).toBe('Dentist Gate 4');
  });

  it('is shown on the day that it first falls on', async () => {
    await startNewEvent();
    await choose('Repeat', 'Last day of the month');
    await tap('Save');
    expect(screen.getByRole('button', { name: /Dentist/ })).toBeOnTheScreen();
  });

  it('is saved once, and goes back one screen, on a double tap', async () => {
    await startNewEvent();
    await doubleTap('Save');
    expect(screen.getAllByRole('button', { name: /Dentist/ })).toHaveLength(1);
  });
});

describe('a mistake', () => {
  it('in the title shows on Save', async () => {
    await startNewEvent('  ');
    await tap('Save');
    expect(screen.getByRole('alert')).toHaveTextContent('Give it a title.');
  });

  it('in the title goes when it is mended', async () => {
    await startNewEvent('  ');
    await tap('Save');
    await fillIn('Title', 'Dentist');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('of an end before the start saves nothing', async () => {
    const phone = await startNewEvent();
    await chooseHour('End time', 8);
    await tap('Save');
    expect(screen.getByRole('alert')).toHaveTextContent('The end must not be before the start.');
    expect(await savedRows(phone, 'events')).toEqual([]);
  });

  it('far down the form is scrolled into view', async () => {
    await startNewEvent();
    const layout = { y: 900, height: 420 };
    fireEvent(screen.getByLabelText('Note'), 'layout', { nativeEvent: { layout } });
    await fillIn('Note', 'a'.repeat(10_001));
    await tap('Save');
    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 1000 });
  });
});

describe('leaving', () => {
  it('with no changes asks nothing', async () => {
    await startNewEvent('');
    await tap('Back');
    expect(screen.queryByLabelText('Title')).toBeNull();
  });

  it('with changes can be called off', async () => {
    await startNewEvent();
    await tap('Back');
    await tap('Keep editing');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Dentist');
  });

  it('with changes can discard them', async () => {
    await startNewEvent();
    await tap('Back');
    await tap('Discard');
    expect(screen.getByText('Nothing planned')).toBeOnTheScreen();
  });
});

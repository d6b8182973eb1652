import { anEvent, aTodo } from '@mistleaf/almanac/testing/records';
import { screen } from '@testing-library/react-native';

import { pullCorner, tap } from '../../testing/actions';
import { aPhone, launchApp, launchOn, restartApp } from '../../testing/launchApp';

const RED = '#B3261E';
const INK = '#22201C';
const TROMSO = { lat: 69.65, lon: 18.96, label: 'Tromsø' };

const chuseok = {
  now: '2027-09-15T08:00',
  settings: { region: 'KR' },
  events: [anEvent({ title: 'Dinner', start: '2027-09-15T18:30' })],
  todos: [aTodo({ title: 'Buy pears' })],
};

describe.each([
  ['the sheet', 0],
  ['the torn page', 0.5],
])('%s', (_, pull) => {
  it('shows the date, lunar date, solar term and holiday', async () => {
    await launchApp(chuseok);
    await pullCorner(pull);
    expect(
      screen.getByRole('heading', { name: 'Wednesday, September 15, 2027' }),
    ).toBeOnTheScreen();
    for (const text of [/Lunar 8\/15/, /White Dew/, 'Chuseok']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('lists the day’s events', async () => {
    await launchApp(chuseok);
    await pullCorner(pull);
    expect(screen.getByRole('button', { name: /Dinner/ })).toHaveTextContent(/18:30/);
  });

  it('ticks a to-do in place', async () => {
    await launchApp(chuseok);
    await pullCorner(pull);
    await tap('Buy pears', 'checkbox');
    expect(screen.getByRole('checkbox', { name: 'Buy pears' })).toBeChecked();
  });
});

it('lists an event that has ended after those still to come', async () => {
  const events = [
    anEvent({ id: 'early', title: 'Plan: dentist', start: '2027-01-04T09:00' }),
    anEvent({
      id: 'late',
      title: 'Plan: party',
      start: '2027-01-04T21:00',
      end: '2027-01-05T00:00',
    }),
  ];
  await launchApp({ now: '2027-01-04T15:00', events });
  expect(screen.getAllByText(/^Plan:/)[0]).toHaveTextContent('Plan: party');
});

describe('the numeral', () => {
  it.each([
    ['red on a Sunday', '2027-02-21', RED],
    ['red on a holiday', '2027-02-10', RED],
    ['black on a Sunday that is a make-up workday', '2027-02-14', INK],
  ])('is %s', async (_, day, color) => {
    await launchApp({ now: `${day}T08:00`, settings: { region: 'CN' } });
    expect(screen.getByText(day.slice(-2))).toHaveStyle({ color });
  });
});

describe('when holidays cannot be fetched', () => {
  it('shows the cached ones', async () => {
    const phone = await launchApp(chuseok);
    phone.holidays.offline = true;
    await restartApp(phone);
    expect(screen.getByText('Chuseok')).toBeOnTheScreen();
  });

  it('has no red day without a cache', async () => {
    const phone = await aPhone(chuseok);
    phone.holidays.offline = true;
    await launchOn(phone);
    expect(screen.getByText('15')).toHaveStyle({ color: INK });
  });
});

it.each([
  ['chinese', /Lunar 1\/1/],
  ['korean', /Lunar 12\/30/],
])('dates February 6 by the %s calendar', async (lunarCalendar, text) => {
  await launchApp({ now: '2027-02-06T08:00', settings: { lunarCalendar } });
  expect(screen.getByText(text)).toBeOnTheScreen();
});

it('says when the sun does not set', async () => {
  await launchApp({ now: '2027-06-21T07:45', settings: { location: TROMSO } });
  expect(screen.getByText('Tromsø · Sun up all day')).toBeOnTheScreen();
});

it('hides sun times when there is no place', async () => {
  await launchApp();
  expect(screen.queryByText(/Sunrise/)).toBeNull();
});

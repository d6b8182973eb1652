import { anEvent, aRepeat } from '@mistleaf/almanac/testing/records';
import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { choose, fillIn, openTab, tap } from '../../testing/actions';
import { launchApp } from '../../testing/launchApp';
import { savedRows } from '../../testing/queries';

async function openTool(name, options) {
  const phone = await launchApp(options);
  await openTab('Tools');
  await tap(name);
  return phone;
}

it('has the banner at the foot of the hub', async () => {
  await launchApp({ services: { AdBanner: () => <Text>A banner</Text> } });
  await openTab('Tools');
  expect(screen.getByText('A banner')).toBeOnTheScreen();
});

describe('the date calculator', () => {
  it('counts the days between two dates, whichever comes first', async () => {
    await openTool('Date calculator');
    await choose('From', /January 20/);
    expect(screen.getByLabelText('In weeks, 2 weeks, 2 days')).toBeOnTheScreen();
  });

  it.each([
    ['Days later', 'Sun, Sep 30, 2029'],
    ['Days earlier', 'Tue, Apr 9, 2024'],
  ])('finds the date 1,000 %s', async (direction, date) => {
    await openTool('Date calculator');
    await tap('Plus or minus', 'radio');
    await choose('Direction', direction);
    await fillIn('Number of days', '1,000');
    expect(screen.getByText(date)).toBeOnTheScreen();
  });

  it('says when a count runs off the calendar', async () => {
    await openTool('Date calculator');
    await tap('Plus or minus', 'radio');
    await fillIn('Number of days', '99999999');
    expect(screen.getByRole('alert')).toHaveTextContent(/outside the years/);
  });
});

describe('the solar–lunar converter', () => {
  it.each([
    ['chinese', 'Lunar 1/1, 2027'],
    ['korean', 'Lunar 12/30, 2026'],
  ])('reads February 6 by the %s calendar', async (lunarCalendar, date) => {
    await openTool('Solar–lunar converter', {
      now: '2027-02-06T10:00',
      settings: { lunarCalendar },
    });
    expect(screen.getByText(date)).toBeOnTheScreen();
  });

  async function lookUpLeapFiveTen(year) {
    await openTool('Solar–lunar converter');
    await tap('Lunar to solar', 'radio');
    await choose('Lunar year', year);
    await choose('Month', '5');
    await choose('Day', '10');
    await tap('Leap month', 'switch');
  }

  it('finds the solar day of a date in a leap month', async () => {
    await lookUpLeapFiveTen('2028');
    expect(screen.getByText('Sun, Jul 2, 2028')).toBeOnTheScreen();
  });

  it('says why a lunar date does not exist', async () => {
    await lookUpLeapFiveTen('2027');
    expect(screen.getByRole('alert')).toHaveTextContent('Lunar 2027 has no leap month.');
  });
});

describe('the age calculator', () => {
  it('gives the age and the next birthday', async () => {
    await openTool('Age calculator');
    await choose('Born', /January 14, 1992/);
    expect(screen.getByText('34 years, 11 months, 21 days')).toBeOnTheScreen();
    expect(screen.getByLabelText('Next birthday, Thu, Jan 14, 2027, In 10 days')).toBeOnTheScreen();
  });

  it('takes a lunar date of birth', async () => {
    await openTool('Age calculator');
    await tap('Lunar', 'radio');
    await tap(/^Born/);
    await tap('Next month');
    await tap('Day 1', 'radio');
    expect(screen.getByLabelText(/^Next lunar birthday, Fri, Jan 8, 2027/)).toBeOnTheScreen();
  });
});

describe('anniversaries', () => {
  it('count the days to a lunar birthday', async () => {
    const lunar = { lunarMonth: 8, lunarDay: 15, repeat: aRepeat({ type: 'lunarYearly' }) };
    const events = [anEvent({ title: 'Gran', kind: 'birthday', start: '1948-09-17', ...lunar })];
    await openTool('Anniversaries', { events });
    expect(
      screen.getByLabelText('Gran · Wed, Sep 15 · Lunar 8/15 · In 254 days'),
    ).toBeOnTheScreen();
  });

  it('give the year of a date in another year', async () => {
    const events = [anEvent({ title: 'Gran', kind: 'birthday', start: '2028-07-02' })];
    await openTool('Anniversaries', { events });
    expect(screen.getByText('Sun, Jul 2, 2028')).toBeOnTheScreen();
  });

  it('stay in sight when one is added on another day', async () => {
    await openTool('Anniversaries');
    await tap('Add an anniversary');
    await tap('Birthday');
    await fillIn('Title', 'Gran');
    await choose('Start date', /January 12/);
    await tap('Save');
    expect(screen.getByRole('button', { name: /^Gran.*In 8 days$/ })).toBeOnTheScreen();
  });

  it('add a memorial that is all-day and yearly', async () => {
    const phone = await openTool('Anniversaries');
    await tap('Add an anniversary');
    await tap('Memorial');
    await fillIn('Title', 'Grandfather');
    await tap('Save');
    expect(screen.getByRole('button', { name: /^Grandfather.*Today$/ })).toBeOnTheScreen();
    expect(await savedRows(phone, 'events')).toMatchObject([
      { kind: 'memorial', allDay: true, repeat: { type: 'yearly' } },
    ]);
  });
});

describe('the unit converter', () => {
  it('takes a decimal comma', async () => {
    await openTool('Unit converter');
    await choose('Measure', 'Area');
    await choose('Unit', /^Pyeong/);
    await fillIn('Amount', '30,25');
    expect(screen.getByLabelText('Square metres, 100')).toBeOnTheScreen();
  });

  it('takes a temperature below zero', async () => {
    await openTool('Unit converter');
    await choose('Measure', 'Temperature');
    await fillIn('Amount', '−10');
    expect(screen.getByLabelText('Fahrenheit, 14')).toBeOnTheScreen();
  });

  it('asks what "1,000" means, and converts nothing', async () => {
    await openTool('Unit converter');
    await fillIn('Amount', '1,000');
    expect(screen.getByRole('alert')).toHaveTextContent(/two ways/);
    expect(screen.queryByText('Kilometres')).toBeNull();
  });
});

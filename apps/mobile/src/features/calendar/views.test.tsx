import { anEvent, aSlot, aTimetable, aTodo } from '@mistleaf/almanac/testing/records';
import { fireEvent, screen, within } from '@testing-library/react-native';

import { tap } from '../../testing/actions';
import { dayCell, inCell, launchCalendar, plansOn } from '../../testing/calendarActions';
import { SEOUL } from '../../testing/launchApp';
import { paletteOf } from '../../theme/palettes';

const { ink, red } = paletteOf(1);
const springFestival = { now: '2027-02-01T10:00', settings: { region: 'CN' } };
const school = { timetables: [aTimetable()], slots: [aSlot()] };

describe('the month', () => {
  const forecastDays = () => screen.queryAllByRole('img', { name: /^\w+, Jan \d+, .*°$/ });

  it('prints a day’s lunar date', async () => {
    await launchCalendar(springFestival);
    expect(inCell('2027-02-06').getByText('1/1')).toBeOnTheScreen();
  });

  it('prints a term on the day that it starts', async () => {
    await launchCalendar(springFestival);
    expect(inCell('2027-02-04').getByText('立春')).toBeOnTheScreen();
  });

  it('names a holiday, under a red numeral', async () => {
    await launchCalendar(springFestival);
    expect(inCell('2027-02-10').getByText('Spring Festival')).toBeOnTheScreen();
    expect(inCell('2027-02-10').getByText('10')).toHaveStyle({ color: red });
  });

  it('prints a make-up workday in black, though it is a Sunday', async () => {
    await launchCalendar(springFestival);
    expect(inCell('2027-02-14').getByText('Workday')).toBeOnTheScreen();
    expect(inCell('2027-02-14').getByText('14')).toHaveStyle({ color: ink });
  });

  it('tells a screen reader all that is on a day', async () => {
    await launchCalendar({
      ...springFestival,
      events: [anEvent({ start: '2027-02-06' })],
      todos: [aTodo({ due: '2027-02-06', done: true })],
      stamps: [{ date: '2027-02-06', stampId: 6 }],
    });
    expect(dayCell('2027-02-06')).toHaveAccessibleName(
      'Saturday, February 6, 2027, Lunar 1/1, Spring Festival, Tea stamp, Dentist, Water the plants (done)',
    );
  });

  it('counts the titles that do not fit the measured cell', async () => {
    await launchCalendar({ events: plansOn('2027-01-12', 5) });
    fireEvent(dayCell('2027-01-12'), 'layout', {
      nativeEvent: { layout: { width: 390, height: 420 } },
    });
    expect(inCell('2027-01-12').getAllByText(/^Plan/)).toHaveLength(2);
    expect(inCell('2027-01-12').getByText('+3')).toBeOnTheScreen();
  });

  it('gives dots to events and to-dos, and none to classes', async () => {
    await launchCalendar({
      ...school,
      events: plansOn('2027-01-11', 2),
      todos: [aTodo({ due: '2027-01-11' })],
    });
    await tap('Events', 'switch');
    expect(inCell('2027-01-11').getAllByTestId('plan-dot')).toHaveLength(3);
  });

  it('starts its weeks on the chosen day', async () => {
    await launchCalendar({ settings: { weekStart: 0 } });
    const [first] = screen.getAllByRole('button', { name: /Lunar/ });
    expect(first).toHaveAccessibleName(/^Sunday, December 27/);
  });

  it('has nine days of weather', async () => {
    await launchCalendar({ settings: { location: SEOUL } });
    expect(forecastDays()).toHaveLength(9);
  });

  it('dates its weather, which stays above any month', async () => {
    await launchCalendar({ settings: { location: SEOUL } });
    expect(forecastDays()[0]).toHaveTextContent(/^Today/);
    expect(forecastDays()[8]).toHaveTextContent(/^Tue 12/);
  });

  it('has no weather strip without a forecast', async () => {
    await launchCalendar({ settings: { location: SEOUL }, services: { weather: null } });
    expect(forecastDays()).toHaveLength(0);
    expect(screen.queryByText(/Seoul/)).toBeNull();
  });

  it('invites a quick add while it is empty', async () => {
    await launchCalendar();
    await tap(/Nothing planned this month/);
    expect(screen.getByRole('heading', { name: 'Quick add' })).toBeOnTheScreen();
  });
});

describe('the week', () => {
  async function launchWeek(options) {
    await launchCalendar(options);
    await tap('Week', 'radio');
  }

  it('merges events and classes by the clock, and names each timetable', async () => {
    const clubs = aTimetable({
      id: 'clubs',
      name: 'Clubs',
      periods: [{ index: 0, start: '07:00', end: '07:45' }],
    });
    await launchWeek({
      timetables: [aTimetable(), clubs],
      slots: [aSlot(), aSlot({ id: 'piano', timetableId: 'clubs', subject: 'Piano' })],
      events: [anEvent({ start: '2027-01-04T08:00' })],
    });
    const words = screen.getAllByText(/^(Maths|School|Piano|Clubs|Dentist)$/);
    expect(words.map(({ children }) => children[0])).toEqual([
      'Piano',
      'Clubs',
      'Dentist',
      'Maths',
      'School',
    ]);
  });

  it('tells the time by the 12-hour clock, if that is chosen', async () => {
    await launchWeek({ ...school, settings: { clock: 12 } });
    expect(screen.getByText('9:00 AM')).toBeOnTheScreen();
  });

  it('ticks a to-do off in place', async () => {
    await launchWeek({ todos: [aTodo({ due: '2027-01-06' })] });
    await tap('Water the plants', 'checkbox');
    expect(screen.getByRole('checkbox', { name: 'Water the plants' })).toBeChecked();
  });

  it('leaves the rest of a crowded day to its list', async () => {
    await launchWeek({ events: plansOn('2027-01-06', 9) });
    await tap('3 more');
    expect(screen.getByText('Plan 9')).toBeOnTheScreen();
  });

  it('invites a quick add once it steps to an empty week', async () => {
    await launchWeek({ events: plansOn('2027-01-10', 1) });
    await tap('Next week');
    expect(screen.getByText('Nothing planned this week')).toBeOnTheScreen();
  });
});

describe('the year', () => {
  const september = () => screen.getByRole('button', { name: /^September 2027/ });

  async function launchYear(settings = { region: 'KR' }) {
    await launchCalendar({
      settings,
      events: [anEvent({ start: '2027-09-29', end: '2027-10-02' })],
    });
    await tap('Year', 'radio');
  }

  it('prints a holiday in red', async () => {
    await launchYear();
    expect(within(september()).getByText('15')).toHaveStyle({ color: red });
  });

  it('marks long weekends and events', async () => {
    await launchYear();
    expect(september()).toHaveAccessibleName(
      'September 2027, Chuseok, Long weekend Sep 14 – Sep 16, 2 days with events',
    );
  });

  it('hides long weekends at their toggle', async () => {
    await launchYear();
    await tap('Long weekends', 'switch');
    expect(september()).toHaveAccessibleName('September 2027, Chuseok, 2 days with events');
  });

  it('hides events at their toggle', async () => {
    await launchYear();
    await tap('Events', 'switch');
    expect(september()).toHaveAccessibleName(
      'September 2027, Chuseok, Long weekend Sep 14 – Sep 16',
    );
  });

  it('marks no plain weekends where no holidays are known', async () => {
    await launchYear({ region: 'none' });
    expect(september()).toHaveAccessibleName('September 2027, 2 days with events');
  });

  it('opens a month at a tap', async () => {
    await launchYear();
    await tap(/^September 2027/);
    expect(inCell('2027-09-29').getByText('Dentist')).toBeOnTheScreen();
  });
});

import { existsSync } from 'node:fs';
import path from 'node:path';

import { anEvent, aSlot, aTimetable, aTodo } from '@mistleaf/almanac/testing/records';

import { sampleData } from '../../../../dev/sampleData/sampleData';
import { nodesIn } from '../../../../dev/standIns/widgetTree';
import nativeList from '../../widgets.json';
import { linkTo } from '../routes/links';
import { SEOUL } from '../testing/launchApp';
import { paletteOf } from '../theme/palettes';
import { FONT } from '../theme/tokens';
import { placeWidget } from './testing/closedApp';
import { WIDGET_KINDS } from './widgetKinds';

const busy = {
  ...sampleData('2027-10-27'),
  now: '2027-10-27T10:05',
  settings: { location: SEOUL, theme: 7 },
};

async function textsOf(name, options) {
  return (await placeWidget(name, options)).widget.texts();
}

describe('the native list', () => {
  it('names the widgets that the app can draw', () => {
    expect(nativeList.widgets.map(({ name }) => name)).toEqual(Object.keys(WIDGET_KINDS));
  });

  it('has a font file named after each font', () => {
    const names = nativeList.fonts.map((file) => path.parse(file).name);
    expect(names.sort()).toEqual(Object.values(FONT).sort());
  });

  it('points only to files that exist', () => {
    const files = [...nativeList.fonts, ...nativeList.widgets.map((kind) => kind.previewImage)];
    expect(files.filter((file) => !existsSync(path.join(__dirname, '../..', file)))).toEqual([]);
  });
});

describe.each(nativeList.widgets)('$label', ({ name, minWidth, minHeight }) => {
  it('is printed on the theme’s paper', async () => {
    const { widget } = await placeWidget(name, busy);
    expect(widget.tree.props.backgroundColor).toBe(paletteOf(7).surface);
  });

  it('has something to say to a screen reader on a new phone', async () => {
    const { widget } = await placeWidget(name);
    expect(widget.tree.props.accessibilityLabel).toMatch(/\w/);
  });

  it('has no tap area but its card and whole list rows, since others cancel each other', async () => {
    const nodes = nodesIn((await placeWidget(name, busy)).widget.tree);
    const rows = nodes.flatMap(({ type, children }) => (type === 'ListWidget' ? children : []));
    const areas = nodes.filter((node) => node.props.clickAction && !rows.includes(node));
    expect(areas).toEqual([nodes[0]]);
  });

  it('keeps its text legible at its smallest', async () => {
    const size = { width: parseInt(minWidth), height: parseInt(minHeight) };
    const { widget } = await placeWidget(name, { ...busy, size });
    const sizes = nodesIn(widget.tree).flatMap(({ props }) => props.fontSize ?? []);
    expect(Math.min(...sizes)).toBeGreaterThanOrEqual(9);
  });
});

it.each([
  ['DateWidget', '27', linkTo.today],
  ['SunWidget', 'Sunrise', linkTo.today],
  ['PlansWidget', 'Dentist', linkTo.day('2027-10-27')],
  ['PaintingWidget', '27', linkTo.today],
  ['MonthWidget', 'October 2027', linkTo.month],
  ['WeekWidget', 'Oct 25 – Oct 31', linkTo.week],
  ['ClassesWidget', 'Now', linkTo.timetable('school')],
  ['TimetableWidget', 'Maths', linkTo.timetable('school')],
])('%s, tapped on “%s”, opens %s', async (name, text, link) => {
  const { widget } = await placeWidget(name, busy);
  await widget.tap(text);
  expect(widget.opened).toBe(link);
});

it.each([
  ['SunWidget', 'No place yet', linkTo.place],
  ['PlansWidget', 'Nothing planned', linkTo.quickAdd],
  ['WeekWidget', 'Nothing planned', linkTo.week],
  ['ClassesWidget', 'No timetables yet', linkTo.timetables],
  ['TimetableWidget', 'No timetables yet', linkTo.timetables],
])('an empty %s says “%s” and leads to %s', async (name, text, link) => {
  const { widget } = await placeWidget(name);
  await widget.tap(text);
  expect(widget.opened).toBe(link);
});

describe('the date', () => {
  it.each([
    ['chinese', 'Lunar 1/1'],
    ['korean', 'Lunar 12/30'],
  ])('follows the %s lunar calendar', async (lunarCalendar, text) => {
    const options = { now: '2027-02-06T09:00', settings: { lunarCalendar } };
    expect(await textsOf('DateWidget', options)).toContain(text);
  });

  it('names a holiday that the app has never fetched', async () => {
    const holiday = { date: '2027-01-04', name: 'Founding Day', region: 'US', isDayOff: true };
    const services = {
      holidays: { holidays: async (_region, year) => (year === 2027 ? [holiday] : []) },
    };
    expect(await textsOf('DateWidget', { services })).toContain('Founding Day');
  });
});

describe('the sun', () => {
  it.each([
    [24, '17:40'],
    [12, '5:40 PM'],
  ])('sets by the %i-hour clock', async (clock, text) => {
    const options = { now: busy.now, settings: { location: SEOUL, clock } };
    expect(await textsOf('SunWidget', options)).toContain(text);
  });

  it('stays up all day in an Arctic summer', async () => {
    const settings = { location: { lat: 69.65, lon: 18.96, label: 'Tromsø' } };
    expect(await textsOf('SunWidget', { now: '2027-06-21T12:00', settings })).toContain(
      'Sun up all day',
    );
  });
});

describe('the plans', () => {
  it('count those that a very full day has no rows for', async () => {
    const todos = Array.from({ length: 25 }, (_, at) => aTodo({ id: `todo-${at}` }));
    expect(await textsOf('PlansWidget', { todos })).toContain('5 more');
  });

  it('are counted in the week when their titles do not fit', async () => {
    const events = ['a', 'b', 'c'].map((id) => anEvent({ id, start: '2027-01-05' }));
    expect(await textsOf('WeekWidget', { events })).toContain('+1');
  });
});

it('starts the month’s weeks on the chosen day', async () => {
  const texts = await textsOf('MonthWidget', { settings: { weekStart: 0 } });
  expect(texts.join(' ')).toContain('Sun Mon Tue');
});

describe('classes', () => {
  const slots = [aSlot({ week: 'A' }), aSlot({ id: 'slot-2', week: 'B', subject: 'Art' })];
  const school = { timetables: [aTimetable({ twoWeek: true, showOnCalendar: false })], slots };

  it.each([
    ['2027-01-04T08:00', 'Maths 9:00 Next'],
    ['2027-01-04T09:10', 'Maths Until 9:45 Now'],
    ['2027-01-04T09:45', 'No more classes today'],
    ['2027-01-05T08:00', 'No classes today'],
  ])('at %s read “%s”', async (now, text) => {
    expect((await textsOf('ClassesWidget', { ...school, now })).join(' ')).toContain(text);
  });

  it('turn to week B in the second week', async () => {
    expect(await textsOf('TimetableWidget', { ...school, now: '2027-01-13T08:00' })).toContain(
      'Art',
    );
  });

  it('take in a weekend day only when it has one', async () => {
    const texts = await textsOf('TimetableWidget', { ...school, slots: [aSlot({ weekday: 0 })] });
    expect(texts.join(' ')).toContain('Thu Fri Sun');
  });

  it('give way to the end of term', async () => {
    const texts = await textsOf('TimetableWidget', { ...school, now: '2027-07-05T08:00' });
    expect(texts).toContain('Term ended Jun 25, 2027');
  });
});

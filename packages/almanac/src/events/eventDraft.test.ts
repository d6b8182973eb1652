import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { movedTo } from '../days/timing';
import { withChoice } from '../repeats/repeatChoice';
import { anEvent, aRepeat } from '../testing/records';
import { withDateMode, withKind, withTiming } from './draftChanges';
import { DATE_MODES, EVENT_KINDS } from './event';
import { eventDraftOf, eventFrom } from './eventDraft';
import { occurrenceOn } from './occurrences';
import { withAllDay } from './timingDraft';

const draftOf = (fields) => eventDraftOf(anEvent(fields));
const saved = (draft) => eventFrom(draft, 'event-1', new Date('2027-01-01T00:00Z'));
const moved = (draft, day, opened = draft) =>
  withTiming(draft, movedTo(draft.timing, day), opened, 'chinese');
const inMode = (draft, mode, opened = draft) => withDateMode(draft, mode, opened, 'chinese');

const leapBirthday = anEvent({
  start: '2009-07-02',
  dateMode: 'lunar',
  lunarMonth: 5,
  lunarDay: 10,
  lunarLeap: true,
  repeat: aRepeat({ type: 'lunarYearly' }),
  alert1: { on: true, minutesBefore: -540 },
  kind: 'birthday',
});

const nightShifts = anEvent({
  start: '2027-03-01T22:00',
  end: '2027-03-02T06:00',
  repeat: aRepeat({
    interval: 2,
    weekdays: [1, 3],
    until: '2027-06-30',
    exceptions: ['2027-03-03'],
  }),
  alert2: { on: true, minutesBefore: 47 },
  note: ' Gate 4\n',
  color: 'teal',
});

it.each([leapBirthday, nightShifts])(
  'gives back a $dateMode event that was not changed',
  (event) => {
    expect(saved(eventDraftOf(event))).toEqual(event);
  },
);

it('trims the title', () => {
  expect(saved(draftOf({ title: '　Tea ' })).title).toBe('Tea');
});

describe('the kind', () => {
  it('makes a birthday all-day and yearly', () => {
    expect(saved(withKind(draftOf({ start: '2027-03-01T09:00' }), 'birthday'))).toMatchObject({
      allDay: true,
      start: '2027-03-01',
      repeat: { type: 'yearly', interval: 1 },
    });
  });

  it('leaves the rest alone when a birthday becomes a memorial', () => {
    const party = draftOf({ kind: 'birthday', start: '2027-03-01T18:00' });
    expect(withKind(party, 'memorial')).toEqual({ ...party, kind: 'memorial' });
  });
});

describe('the calendar', () => {
  it('turns a yearly event into a lunar one on the same day', () => {
    const yearly = draftOf({ start: '2027-09-15', repeat: aRepeat({ type: 'yearly' }) });
    expect(saved(inMode(yearly, 'lunar'))).toMatchObject({
      start: '2027-09-15',
      lunarMonth: 8,
      lunarDay: 15,
      repeat: { type: 'lunarYearly' },
    });
  });

  it('drops a weekly repeat from a lunar event', () => {
    expect(saved(inMode(eventDraftOf(nightShifts), 'lunar')).repeat).toBeNull();
  });

  it('clears the lunar date of an event that turns solar', () => {
    expect(saved(inMode(eventDraftOf(leapBirthday), 'solar'))).toMatchObject({
      lunarMonth: null,
      lunarLeap: false,
      repeat: { type: 'yearly' },
    });
  });
});

describe('a weekly event', () => {
  const opened = eventDraftOf(nightShifts);
  const choose = (draft, choice) =>
    DATE_MODES.includes(choice) ? inMode(draft, choice, opened) : withKind(draft, choice);

  it('is as it was after any tour of the kinds and calendars', () => {
    const anyTour = fc.array(fc.constantFrom(...DATE_MODES, ...EVENT_KINDS));
    const anyWayBack = fc.shuffledSubarray(['solar', 'normal'], { minLength: 2 });
    fc.assert(
      fc.property(anyTour, anyWayBack, (tour, wayBack) => {
        expect([...tour, ...wayBack].reduce(choose, opened)).toEqual(opened);
      }),
    );
  });

  it.each([
    ['lunar', 'solar'],
    ['birthday', 'normal'],
  ])('turns its weekdays with a move made while it was %s', (away, back) => {
    const draft = moved(choose(opened, away), '2027-03-02', opened);
    expect(choose(draft, back).repeat.weekdays).toEqual([2, 4]);
  });
});

describe('a leap-month birthday, opened in a year with no such month', () => {
  const opened = eventDraftOf(occurrenceOn(leapBirthday, '2027-06-14'));

  it('keeps its leap month when it is given a time', () => {
    const timed = withTiming(opened, withAllDay(opened.timing, false), opened, 'chinese');
    expect(timed.lunar).toEqual({ month: 5, day: 10, leap: true });
  });

  it('takes the lunar date of a new day', () => {
    expect(moved(opened, '2027-06-15').lunar).toEqual({ month: 5, day: 11, leap: false });
  });

  it('has its leap month again when it is moved back', () => {
    expect(moved(moved(opened, '2027-06-15'), '2027-06-14', opened)).toEqual(opened);
  });

  it('keeps its leap month after a look at the solar date', () => {
    const solar = inMode(opened, 'solar', opened);
    expect(inMode(solar, 'lunar', opened)).toEqual(opened);
  });
});

describe('moving the first day', () => {
  it('turns a saved series’ weekdays with it', () => {
    expect(moved(eventDraftOf(nightShifts), '2027-03-02').repeat.weekdays).toEqual([2, 4]);
  });

  it('leaves weekdays that the user has just chosen', () => {
    const opened = draftOf({ start: '2027-03-01' });
    const mondays = { ...opened, repeat: withChoice(opened.repeat, 'weekdays', '2027-03-01') };
    expect(moved(mondays, '2027-03-02', opened).repeat.weekdays).toEqual([1]);
  });
});

describe('an alert, when all-day is switched', () => {
  function leadAfterSwitch(start, minutesBefore) {
    const draft = draftOf({ start, alert1: { on: true, minutesBefore } });
    const timing = withAllDay(draft.timing, !draft.timing.allDay);
    return saved({ ...draft, timing }).alert1.minutesBefore;
  }

  it.each([
    [0, -540],
    [30, -540],
    [1440, 360],
    [10_080, 9540],
  ])('on goes from %i minutes before to %i, never midnight', (timedLead, allDayLead) => {
    expect(leadAfterSwitch('2027-03-01T15:00', timedLead)).toBe(allDayLead);
  });

  it.each([
    [-540, 10],
    [360, 1440],
  ])('off goes from %i minutes before to %i, never after the start', (allDayLead, timedLead) => {
    expect(leadAfterSwitch('2027-03-01', allDayLead)).toBe(timedLead);
  });
});

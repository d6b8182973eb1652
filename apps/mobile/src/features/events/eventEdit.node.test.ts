import { movedTo } from '@mistleaf/almanac/days/timing';
import { eventDraftOf } from '@mistleaf/almanac/events/eventDraft';
import { occurrenceOn } from '@mistleaf/almanac/events/occurrences';
import { anEvent, aRepeat } from '@mistleaf/almanac/testing/records';
import { describe, expect, it } from 'vitest';

import { eventFaults, previewDates } from './eventEdit';

const newEvent = {
  day: '2027-03-01',
  newId: 'new',
  now: new Date(2027, 0, 4, 10),
  lunarCalendar: 'chinese',
};

const draftOf = (fields) => eventDraftOf(anEvent(fields));
const faultsOf = (fields) => eventFaults(draftOf(fields), newEvent);

describe('a draft', () => {
  it.each([
    ['title', { title: ' 　\n' }, 'Give it a title.'],
    ['title', { title: '\u200b \u2060' }, 'Give it a title.'],
    ['title', { title: 'a'.repeat(203) }, 'The limit is 200 characters. Take out 3.'],
    ['note', { note: 'a'.repeat(10_001) }, 'The limit is 10000 characters. Take out 1.'],
    ['timing', { end: '2027-02-28' }, 'The end must not be before the start.'],
    ['repeat', { repeat: aRepeat({ type: 'weekdays' }) }, 'Choose at least one day.'],
    ['dateMode', { start: '2101-03-01', dateMode: 'lunar' }, 'Lunar dates run from 1900 to 2100.'],
  ])('is refused for its %s (case %#)', (field, fields, message) => {
    expect(faultsOf(fields)).toEqual({ [field]: message });
  });

  it('may have a title of 200 emoji', () => {
    expect(faultsOf({ title: '🎂'.repeat(200) })).toEqual({});
  });

  it('is refused if its repeat ends before its first date', () => {
    const repeat = aRepeat({ type: 'lastDayOfMonth', until: '2027-03-30' });
    expect(faultsOf({ repeat }).repeat).toMatch(/Choose a later date/);
  });

  it('may move the last of a series past the series’ end', () => {
    const saved = anEvent({ repeat: aRepeat({ until: '2027-03-08' }) });
    const draft = eventDraftOf(movedTo(saved, '2027-03-09'));
    expect(eventFaults(draft, { ...newEvent, saved, day: '2027-03-08' })).toEqual({});
  });
});

describe('the preview', () => {
  it('counts from today for a birth long ago', () => {
    const repeat = aRepeat({ type: 'lunarYearly' });
    const draft = draftOf({ start: '1948-09-17', lunarMonth: 8, lunarDay: 15, repeat });
    expect(previewDates(draft, newEvent)).toEqual(['2027-09-15', '2028-10-03', '2029-09-22']);
  });

  it('stops at an end date on which another calendar would have one more', () => {
    const repeat = aRepeat({ type: 'lunarYearly', until: '2027-02-06' });
    const draft = draftOf({ start: '2026-02-17', lunarMonth: 1, lunarDay: 1, repeat });
    expect(previewDates(draft, { ...newEvent, lunarCalendar: 'korean' })).toEqual(['2026-02-17']);
  });

  it('knows a February 29 birthday that was opened on the 28th', () => {
    const saved = anEvent({ start: '2016-02-29', repeat: aRepeat({ type: 'yearly' }) });
    const day = '2027-02-28';
    const dates = previewDates(eventDraftOf(occurrenceOn(saved, day)), { ...newEvent, saved, day });
    expect(dates).toEqual(['2027-02-28', '2028-02-29', '2029-02-28']);
  });

  it('gives the solar day of a single event that is past', () => {
    expect(previewDates(draftOf({ start: '2020-10-01' }), newEvent)).toEqual(['2020-10-01']);
  });
});

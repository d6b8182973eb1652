import type { Day } from '../days/day';
import { daysIn, type DayRange } from '../days/ranges';
import { dayPart } from '../days/wallClock';
import type { CalendarEvent } from '../events/event';
import { seriesOf, withoutPastEvents } from '../events/occurrences';
import type { LunarCalendar } from '../lunar/lunarCalendar';
import { classesOn, slotsOf } from '../timetables/classes';
import type { ClassSlot, Timetable } from '../timetables/timetable';
import type {
  AgendaItem,
  AgendaOptions,
  ClassItem,
  EventItem,
  PhoneAgendaItem,
  Plans,
} from './agendaItem';
import { byAgendaOrder } from './agendaOrder';
import { daySlices } from './daySlices';
import type { PhoneItem } from './phoneItem';
import { todoItems } from './todoItems';

/** What is on each day of the range, in the order that a list shows it. Every day has an entry. */
export function agendaFor(
  plans: Partial<Plans>,
  range: DayRange,
  options: AgendaOptions,
): Map<Day, AgendaItem[]> {
  const { events = [], todos = [], timetables = [], slots = [], phoneItems = [] } = plans;
  const days = daysIn(range);
  const agenda = new Map<Day, AgendaItem[]>(days.map((day) => [day, []]));

  function add(item: AgendaItem): void {
    agenda.get(item.day)?.push(item);
  }

  for (const event of withoutPastEvents(events, range.from)) {
    eventItems(event, range, options.lunarCalendar).forEach(add);
  }
  for (const timetable of timetables) classItems(timetable, slots, days).forEach(add);
  for (const item of phoneItems) phoneAgendaItems(item, range, options.lunarCalendar).forEach(add);
  for (const todo of todos) todoItems(todo, range, options).forEach(add);
  for (const items of agenda.values()) items.sort(byAgendaOrder);
  return agenda;
}

function eventItems(event: CalendarEvent, range: DayRange, calendar: LunarCalendar): EventItem[] {
  const slices = daySlices(event, seriesOf(event), range, calendar);
  return slices.map(({ day, startDay, startTime, endTime }) => ({
    kind: 'event',
    key: `event:${event.id}:${startDay}:${day}`,
    day,
    title: event.title,
    startTime,
    endTime,
    color: event.color,
    event,
    startDay,
  }));
}

function phoneAgendaItems(
  item: PhoneItem,
  range: DayRange,
  calendar: LunarCalendar,
): PhoneAgendaItem[] {
  const slices = daySlices(item, { firstDay: dayPart(item.start) }, range, calendar);
  return slices.map(({ day, startTime, endTime }) => ({
    kind: 'phone',
    key: `phone:${item.id}:${item.start}:${day}`,
    day,
    title: item.title,
    startTime,
    endTime,
    color: 'slate',
  }));
}

function classItems(timetable: Timetable, slots: readonly ClassSlot[], days: Day[]): ClassItem[] {
  if (!timetable.showOnCalendar) return [];
  const ownSlots = slotsOf(timetable, slots);
  return days.flatMap((day) =>
    classesOn(timetable, ownSlots, day).map(({ slot, period }) => ({
      kind: 'class',
      key: `class:${slot.id}:${day}`,
      day,
      title: slot.subject,
      startTime: period.start,
      endTime: period.end,
      color: slot.color,
      slot,
      timetable,
    })),
  );
}

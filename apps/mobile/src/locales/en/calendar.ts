import { counted } from './counted';

export const calendar = {
  view: 'View',
  views: { month: 'Month', week: 'Week', year: 'Year' },
  previous: {
    month: 'Previous month',
    week: 'Previous week',
    year: 'Previous year',
    day: 'Previous day',
  },
  next: { month: 'Next month', week: 'Next week', year: 'Next year', day: 'Next day' },
  goToToday: 'Go to today',
  goToMonth: 'Go to a month',
  events: 'Events',
  eventsHint: 'Shows titles when on, and dots when off',
  addPlan: 'Add a plan',
  list: 'List',
  listLongWeekends: 'List long weekends',
  findLongWeekends: 'Find long weekends',
  addEvent: 'Add event',
  addTodo: 'Add to-do',
  addOrStamp: 'Add or stamp',
  emptyMonth: 'Nothing planned this month',
  emptyWeek: 'Nothing planned this week',
  emptyDayHint: 'Type a plan as you would say it,\nsuch as “dentist 3pm”.',
  plus: (count: number): string => `+${count}`,
  done: (title: string): string => `${title} (done)`,
  leapMark: 'L',
  termBegins: (term: string): string => `${term} begins`,
  daysWithEvents: (count: number): string => `${counted(count, 'day')} with events`,
  longWeekend: (dates: string): string => `Long weekend ${dates}`,
  untitled: 'No title',
  overlayRefused:
    'The phone calendar is off because Mistleaf may not read it. Allow calendar access in your phone’s settings, then turn it on again.',
  overlayUnreadable:
    'The phone calendar could not be read. Mistleaf will try again when you come back.',
};

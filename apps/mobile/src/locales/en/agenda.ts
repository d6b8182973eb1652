export const agenda = {
  empty: 'Nothing planned',
  more: (count: number): string => `${count} more`,
  allDay: 'All day',
  until: (time: string): string => `Until ${time}`,
  from: (time: string): string => `From ${time}`,
  overdue: (day: string): string => `Due ${day}`,
  phoneCalendar: 'Phone calendar',
  priorities: { none: null, low: 'Low priority', high: 'High priority' },
};

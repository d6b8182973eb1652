import type { PhoneItem } from '@mistleaf/almanac/agenda/phoneItem';
import { addDays, type Day } from '@mistleaf/almanac/days/day';
import { wallClockAt } from '@mistleaf/almanac/days/wallClock';

/** What the stand-in for the phone's own calendar holds. */
export function samplePhoneItems(today: Day): PhoneItem[] {
  return [
    {
      id: 'meeting',
      title: 'Team meeting',
      allDay: false,
      start: wallClockAt(today, '14:00'),
      end: wallClockAt(today, '15:00'),
    },
    {
      id: 'fair',
      title: 'Trade fair',
      allDay: true,
      start: addDays(today, 5),
      end: addDays(today, 6),
    },
  ];
}

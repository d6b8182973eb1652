import type { PhoneItem } from '@mistleaf/almanac/agenda/phoneItem';
import { dayPart } from '@mistleaf/almanac/days/wallClock';
import type { PhoneCalendar } from '@mistleaf/mobile/src/services/phoneCalendar';

interface FakePhoneCalendar extends PhoneCalendar {
  saved: PhoneItem[];
  permission: 'granted' | 'denied';
  /** Whether the app has asked for permission. */
  asked: boolean;
  broken: boolean;
}

export function fakePhoneCalendar(saved: PhoneItem[] = []): FakePhoneCalendar {
  const calendar: FakePhoneCalendar = {
    saved,
    permission: 'granted',
    asked: false,
    broken: false,
    async requestAccess() {
      calendar.asked = true;
      return calendar.permission;
    },
    async items({ from, to }) {
      if (calendar.permission === 'denied') return 'denied';
      if (calendar.broken) throw new Error('The calendar provider did not answer.');
      return calendar.saved.filter(
        ({ start, end }) => dayPart(start) <= to && dayPart(end) >= from,
      );
    },
  };
  return calendar;
}

import { phoneItemFrom, type PhoneItem } from '@mistleaf/almanac/agenda/phoneItem';
import { addDays } from '@mistleaf/almanac/days/day';
import {
  EntityTypes,
  getCalendarPermissions,
  getCalendars,
  listEvents,
  requestCalendarPermissions,
  type ExpoCalendarEvent,
} from 'expo-calendar';
import { Platform } from 'react-native';

import { en } from '../locales/en';
import type { PhoneCalendar } from '../services/phoneCalendar';

function itemOf({ id, title, allDay, startDate, endDate }: ExpoCalendarEvent): PhoneItem {
  const entry = {
    id,
    // Android gives null for an event with no title.
    title: title || en.calendar.untitled,
    allDay,
    startsAt: new Date(startDate),
    endsAt: new Date(endDate),
  };
  return phoneItemFrom(entry, Platform.OS === 'android' ? 'utc' : 'local');
}

export const phoneCalendar: PhoneCalendar = {
  async requestAccess() {
    const { granted } = await requestCalendarPermissions();
    return granted ? 'granted' : 'denied';
  },

  async items({ from, to }) {
    const { granted } = await getCalendarPermissions();
    if (!granted) return 'denied';
    // These are UTC midnights. A spare day at each end covers the range in any time zone.
    const start = new Date(addDays(from, -1));
    const end = new Date(addDays(to, 2));
    const events = await listEvents(await getCalendars(EntityTypes.EVENT), start, end);
    return events.map(itemOf);
  },
};

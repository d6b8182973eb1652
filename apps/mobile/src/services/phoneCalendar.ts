import type { PhoneItem } from '@mistleaf/almanac/agenda/phoneItem';
import type { DayRange } from '@mistleaf/almanac/days/ranges';

/** The phone's own calendar, which the app reads and never writes. */
export interface PhoneCalendar {
  /** Asks for permission if it has to. */
  requestAccess(): Promise<'granted' | 'denied'>;
  /** Every item that touches the range, and perhaps some just outside it. Never asks for permission. */
  items(range: DayRange): Promise<PhoneItem[] | 'denied'>;
}

import type { PhoneCalendar } from '@mistleaf/mobile/src/services/phoneCalendar';

export function fakePhoneCalendar(): PhoneCalendar {
  return {};
}

import type { PhoneHabits } from '@mistleaf/almanac/settings/settings';
import { phoneHabits } from '@mistleaf/mobile/src/phone/phoneHabits';

/** A browser has no clock setting to read, so its language decides. */
export function browserHabits(): PhoneHabits {
  const { hour12 } = new Intl.DateTimeFormat(navigator.language, {
    hour: 'numeric',
  }).resolvedOptions();
  return { ...phoneHabits(), clock: hour12 ? 12 : 24 };
}

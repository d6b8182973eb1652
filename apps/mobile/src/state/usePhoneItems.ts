import type { PhoneItem } from '@mistleaf/almanac/agenda/phoneItem';
import type { DayRange } from '@mistleaf/almanac/days/ranges';

const NONE: PhoneItem[] = [];

export function usePhoneItems(_range: DayRange): readonly PhoneItem[] {
  return NONE;
}

import type { PhoneCalendar } from '../services/phoneCalendar';

export const phoneCalendar: PhoneCalendar = {};

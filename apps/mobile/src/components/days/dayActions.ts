import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import SquareCheck from 'lucide-react-native/icons/square-check';
import Stamp from 'lucide-react-native/icons/stamp';

import { en } from '../../locales/en';

/** What can be put on a day. Each screen takes `{ day }`. */
export const DAY_ACTIONS = [
  { screen: 'EventEditor', icon: CalendarPlus, label: en.calendar.addEvent },
  { screen: 'TodoEditor', icon: SquareCheck, label: en.calendar.addTodo },
  { screen: 'StampPicker', icon: Stamp, label: en.stamps.title },
] as const;

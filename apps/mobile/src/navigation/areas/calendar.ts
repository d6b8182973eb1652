import { CalendarScreen } from '../../features/calendar/CalendarScreen';
import { DayListScreen } from '../../features/dayList/DayListScreen';
import { LongWeekendsScreen } from '../../features/longWeekends/LongWeekendsScreen';
import { SearchScreen } from '../../features/search/SearchScreen';
import { StampPickerScreen } from '../../features/stamps/StampPickerScreen';
import type { ScreenTable } from '../screenTable';

export const calendar: ScreenTable = {
  Calendar: CalendarScreen,
  DayList: DayListScreen,
  StampPicker: StampPickerScreen,
  Search: SearchScreen,
  LongWeekends: LongWeekendsScreen,
};

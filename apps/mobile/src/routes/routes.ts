import type { Day } from '@mistleaf/almanac/days/day';
import type { EventKind } from '@mistleaf/almanac/events/event';
import type { Cell } from '@mistleaf/almanac/timetables/classes';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import {
  useNavigation,
  type CompositeScreenProps,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type CalendarView = 'month' | 'week' | 'year';

export type TabRoutes = {
  Today: undefined;
  /** With params, it shows that view of today. */
  Calendar: { view: CalendarView } | undefined;
  Timetables: undefined;
  Tools: undefined;
  Settings: undefined;
};

export type Routes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;

  Calm: undefined;
  Character: { day: Day };
  TermTips: undefined;
  Place: undefined;

  DayList: { day: Day };
  StampPicker: { day: Day };
  /** With an id, `day` is the first day of the occurrence to edit. Without, it starts a new event. */
  EventEditor: { day: Day; eventId?: string; kind?: EventKind };
  /** With an id, `day` is the due date to edit. Without, it is a new to-do's. */
  TodoEditor: { day: Day | null; todoId?: string };
  /** `day` is where a plan goes if its text names no date. */
  QuickAdd: { day: Day } | undefined;
  Search: undefined;
  LongWeekends: undefined;

  TimetableEditor: { timetableId: string };
  TimetableSettings: { timetableId: string };
  ClassEditor: Cell & { timetableId: string };

  DateCalculator: undefined;
  LunarConverter: undefined;
  AgeCalculator: undefined;
  Anniversaries: undefined;
  UnitConverter: undefined;
  Album: undefined;
  AlbumLeaf: { paintingId: number };
  Cards: undefined;
  CardEditor: undefined;
  Games: undefined;
  Game: { game: string };

  BackupExport: undefined;
  BackupRestore: undefined;
  About: undefined;
};

export type Navigation = NativeStackNavigationProp<Routes>;

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export type TabProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  ScreenProps<'Tabs'>
>;

export function useAppNavigation(): Navigation {
  return useNavigation<Navigation>();
}

import { ClassEditorScreen } from '../../features/timetables/classEditor/ClassEditorScreen';
import { TimetableEditorScreen } from '../../features/timetables/grid/TimetableEditorScreen';
import { TimetablesScreen } from '../../features/timetables/list/TimetablesScreen';
import { TimetableSettingsScreen } from '../../features/timetables/settings/TimetableSettingsScreen';
import type { ScreenTable } from '../screenTable';

export const timetables: ScreenTable = {
  Timetables: TimetablesScreen,
  TimetableEditor: TimetableEditorScreen,
  TimetableSettings: TimetableSettingsScreen,
  ClassEditor: ClassEditorScreen,
};

import type { ComponentType } from 'react';

import { AlbumLeafScreen } from '../features/album/AlbumLeafScreen';
import { AlbumScreen } from '../features/album/AlbumScreen';
import { BackupExportScreen } from '../features/backup/BackupExportScreen';
import { BackupRestoreScreen } from '../features/backup/BackupRestoreScreen';
import { CalmScreen } from '../features/calm/CalmScreen';
import { CardEditorScreen } from '../features/cards/CardEditorScreen';
import { CardsScreen } from '../features/cards/CardsScreen';
import { CharacterScreen } from '../features/character/CharacterScreen';
import { DayListScreen } from '../features/dayList/DayListScreen';
import { EventEditorScreen } from '../features/events/EventEditorScreen';
import { GameScreen } from '../features/games/GameScreen';
import { GamesScreen } from '../features/games/GamesScreen';
import { LongWeekendsScreen } from '../features/longWeekends/LongWeekendsScreen';
import { PlaceScreen } from '../features/place/PlaceScreen';
import { QuickAddScreen } from '../features/quickAdd/QuickAddScreen';
import { SearchScreen } from '../features/search/SearchScreen';
import { AboutScreen } from '../features/settings/AboutScreen';
import { StampPickerScreen } from '../features/stamps/StampPickerScreen';
import { TermTipsScreen } from '../features/termTips/TermTipsScreen';
import { ClassEditorScreen } from '../features/timetables/classEditor/ClassEditorScreen';
import { TimetableEditorScreen } from '../features/timetables/grid/TimetableEditorScreen';
import { TimetableSettingsScreen } from '../features/timetables/settings/TimetableSettingsScreen';
import { TodoEditorScreen } from '../features/todos/TodoEditorScreen';
import { AgeCalculatorScreen } from '../features/tools/dates/AgeCalculatorScreen';
import { AnniversariesScreen } from '../features/tools/dates/AnniversariesScreen';
import { DateCalculatorScreen } from '../features/tools/dates/DateCalculatorScreen';
import { LunarConverterScreen } from '../features/tools/dates/LunarConverterScreen';
import { UnitConverterScreen } from '../features/tools/units/UnitConverterScreen';
import type { Routes, ScreenProps } from '../routes/routes';
import { Tabs } from './Tabs';

export const SCREENS: { [Name in keyof Routes]: ComponentType<ScreenProps<Name>> } = {
  Tabs,
  Calm: CalmScreen,
  Character: CharacterScreen,
  TermTips: TermTipsScreen,
  Place: PlaceScreen,
  DayList: DayListScreen,
  StampPicker: StampPickerScreen,
  EventEditor: EventEditorScreen,
  TodoEditor: TodoEditorScreen,
  QuickAdd: QuickAddScreen,
  Search: SearchScreen,
  LongWeekends: LongWeekendsScreen,
  TimetableEditor: TimetableEditorScreen,
  TimetableSettings: TimetableSettingsScreen,
  ClassEditor: ClassEditorScreen,
  DateCalculator: DateCalculatorScreen,
  LunarConverter: LunarConverterScreen,
  AgeCalculator: AgeCalculatorScreen,
  Anniversaries: AnniversariesScreen,
  UnitConverter: UnitConverterScreen,
  Album: AlbumScreen,
  AlbumLeaf: AlbumLeafScreen,
  Cards: CardsScreen,
  CardEditor: CardEditorScreen,
  Games: GamesScreen,
  Game: GameScreen,
  BackupExport: BackupExportScreen,
  BackupRestore: BackupRestoreScreen,
  About: AboutScreen,
};

export const SCREEN_NAMES = Object.keys(SCREENS) as (keyof Routes)[];

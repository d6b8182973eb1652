import { BackupExportScreen } from '../../features/backup/BackupExportScreen';
import { BackupRestoreScreen } from '../../features/backup/BackupRestoreScreen';
import { CardEditorScreen } from '../../features/cards/CardEditorScreen';
import { CardsScreen } from '../../features/cards/CardsScreen';
import { AboutScreen } from '../../features/settings/AboutScreen';
import { SettingsScreen } from '../../features/settings/SettingsScreen';
import type { ScreenTable } from '../screenTable';

export const settings: ScreenTable = {
  Settings: SettingsScreen,
  About: AboutScreen,
  BackupExport: BackupExportScreen,
  BackupRestore: BackupRestoreScreen,
  Cards: CardsScreen,
  CardEditor: CardEditorScreen,
};

import { ToolsScreen } from '../../features/tools/ToolsScreen';
import type { ScreenTable } from '../screenTable';

export const tools: ScreenTable = { Tools: ToolsScreen };

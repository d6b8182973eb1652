import { AgeCalculatorScreen } from '../../features/tools/dates/AgeCalculatorScreen';
import { AnniversariesScreen } from '../../features/tools/dates/AnniversariesScreen';
import { DateCalculatorScreen } from '../../features/tools/dates/DateCalculatorScreen';
import { LunarConverterScreen } from '../../features/tools/dates/LunarConverterScreen';
import { ToolsScreen } from '../../features/tools/ToolsScreen';
import { UnitConverterScreen } from '../../features/tools/units/UnitConverterScreen';
import type { ScreenTable } from '../screenTable';

export const tools: ScreenTable = {
  Tools: ToolsScreen,
  DateCalculator: DateCalculatorScreen,
  LunarConverter: LunarConverterScreen,
  AgeCalculator: AgeCalculatorScreen,
  Anniversaries: AnniversariesScreen,
  UnitConverter: UnitConverterScreen,
};

import type { Size } from '../../../components/layout/useMeasuredSize';
import { COMPACT_ROW_HEIGHT } from '../../../components/rows/AgendaRow';

/** In points: all that the sheet prints besides the numeral and the plans. */
const OTHER_PRINT_HEIGHT = 350;
const MOST_PLANS_IN_VIEW = 4;
const SMALLEST = 96;

/** The numeral is as large as the sheet allows, and gives way a little to the day's plans. */
export function numeralSizeFor(sheet: Size, planCount: number): number {
  const plansInView = Math.min(MOST_PLANS_IN_VIEW, Math.max(1, planCount));
  const room = sheet.height - OTHER_PRINT_HEIGHT - plansInView * COMPACT_ROW_HEIGHT;
  return Math.max(SMALLEST, Math.min(sheet.width * 0.56, room * 1.1));
}

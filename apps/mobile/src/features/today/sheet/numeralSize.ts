import type { Size } from '../../../components/useMeasuredSize';

/** In points: all that the sheet prints besides the numeral and the plans, and one plan. */
const OTHER_PRINT_HEIGHT = 350;
const PLAN_HEIGHT = 44;
const MOST_PLANS_IN_VIEW = 4;
const SMALLEST = 96;

/** The numeral is as large as the sheet allows, and gives way a little to the day's plans. */
export function numeralSizeFor(sheet: Size, planCount: number): number {
  const plansInView = Math.min(MOST_PLANS_IN_VIEW, Math.max(1, planCount));
  const room = sheet.height - OTHER_PRINT_HEIGHT - plansInView * PLAN_HEIGHT;
  return Math.max(SMALLEST, Math.min(sheet.width * 0.56, room * 1.1));
}

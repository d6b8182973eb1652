import { hungSize } from '../../../components/painting/canvasBox';
import type { Size } from '../../../components/useMeasuredSize';

/** In points. */
const FIRST_PLAN_HEIGHT = 44;

/** The painting's size in the room above the caption. The first plan shows too, if it can be spared. */
export function paintingSizeIn(room: Size, hasPlans: boolean): Size {
  const abovePlan = hungSize({ ...room, height: room.height - FIRST_PLAN_HEIGHT });
  return hasPlans && abovePlan.width === room.width ? abovePlan : hungSize(room);
}

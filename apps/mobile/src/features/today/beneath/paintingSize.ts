import { hungSize } from '../../../components/painting/canvasBox';
import type { Size } from '../../../components/useMeasuredSize';

/** In points: the room kept under the painting for the caption, and for the first plan. */
const CAPTION_HEIGHT = 100;
const FIRST_PLAN_HEIGHT = 44;

/** The painting's size once the page is torn. The first plan shows too, if the painting can spare it. */
export function paintingSizeOn({ width, height }: Size, hasPlans: boolean): Size {
  const abovePlan = hungSize({ width, height: height - CAPTION_HEIGHT - FIRST_PLAN_HEIGHT });
  if (hasPlans && abovePlan.width === width) return abovePlan;
  return hungSize({ width, height: height - CAPTION_HEIGHT });
}

import type { Size } from '../../../components/layout/useMeasuredSize';
import { hungSize } from '../../../components/painting/canvasBox';
import { COMPACT_ROW_HEIGHT } from '../../../components/rows/AgendaRow';

/** The painting's size in the room above the caption. The first plan shows too, if it can be spared. */
export function paintingSizeIn(room: Size, hasPlans: boolean): Size {
  const abovePlan = hungSize({ ...room, height: room.height - COMPACT_ROW_HEIGHT });
  return hasPlans && abovePlan.width === room.width ? abovePlan : hungSize(room);
}

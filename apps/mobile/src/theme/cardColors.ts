import type { Color } from './color';
import { MATERIALS } from './materials';

/** A New Year card is sent to others, so it looks the same in every theme. */
export const CARD_COLORS = {
  silk: '#8E2420',
  gold: MATERIALS.brass,
  paper: MATERIALS.sealPaper,
  ink: MATERIALS.paintingInk,
} as const satisfies Record<string, Color>;

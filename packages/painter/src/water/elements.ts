import type { Painters } from '../scenes/element';
import { paintRipples, paintStillWater, type Ripples, type StillWater } from './stillWater';

export type WaterElement = StillWater | Ripples;

export const WATER_PAINTERS: Painters<WaterElement> = {
  stillWater: paintStillWater,
  ripples: paintRipples,
};

import type { Painters } from '../scenes/element';
import { type Cascade, paintCascade } from './cascade';
import { type Current, paintCurrent } from './current';
import { paintReflection, type Reflection } from './reflection';
import { paintRipples, type Ripples } from './ripples';
import { paintRiver, type River } from './river';
import { paintSea, type Sea } from './sea';
import { paintShoal, type Shoal } from './shoal';
import { paintStillWater, type StillWater } from './stillWater';
import { paintSurf, type Surf } from './surf';
import { paintSweeps, type Sweeps } from './sweeps';
import { type Breaker, paintBreaker } from './waves';

export type WaterElement =
  | StillWater
  | Ripples
  | Reflection
  | Current
  | River
  | Cascade
  | Sea
  | Breaker
  | Surf
  | Shoal
  | Sweeps;

export const WATER_PAINTERS: Painters<WaterElement> = {
  stillWater: paintStillWater,
  ripples: paintRipples,
  reflection: paintReflection,
  current: paintCurrent,
  river: paintRiver,
  cascade: paintCascade,
  sea: paintSea,
  breaker: paintBreaker,
  surf: paintSurf,
  shoal: paintShoal,
  sweeps: paintSweeps,
};

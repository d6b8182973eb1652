import type { Painters } from '../scenes/element';
import { type Bank, paintBank } from './hills/bank';
import { type FarRange, paintFarRange } from './hills/farRange';
import type { Rock } from './rock/element';
import { paintRock } from './rock/rock';
import { paintSandbar, type Sandbar } from './sandbar';
import { paintStones, type Stones } from './stones';

export type LandElement = Rock | FarRange | Bank | Sandbar | Stones;

export const LAND_PAINTERS: Painters<LandElement> = {
  rock: paintRock,
  farRange: paintFarRange,
  bank: paintBank,
  sandbar: paintSandbar,
  stones: paintStones,
};

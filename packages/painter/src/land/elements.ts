import type { Painters } from '../scenes/element';
import { paintTeaHill, type TeaHill } from './farms/teaHill';
import { paintTerraces, type Terraces } from './farms/terraces';
import { type Bank, paintBank } from './hills/bank';
import { type DottedHill, paintDottedHill } from './hills/dottedHill';
import { type FarRange, paintFarRange } from './hills/farRange';
import { paintWetPeak, type WetPeak } from './hills/wetPeak';
import { paintPiercedStone, type PiercedStone } from './piercedStone';
import type { Rock } from './rock/element';
import { paintRock } from './rock/rock';
import { paintSandbar, type Sandbar } from './sandbar';
import { paintStones, type Stones } from './stones';
import { type Causeway, paintCauseway } from './ways/causeway';
import { type Footpath, paintFootpath } from './ways/footpath';

export type LandElement =
  | Rock
  | FarRange
  | WetPeak
  | DottedHill
  | Bank
  | Sandbar
  | Stones
  | PiercedStone
  | Terraces
  | TeaHill
  | Footpath
  | Causeway;

export const LAND_PAINTERS: Painters<LandElement> = {
  rock: paintRock,
  farRange: paintFarRange,
  wetPeak: paintWetPeak,
  dottedHill: paintDottedHill,
  bank: paintBank,
  sandbar: paintSandbar,
  stones: paintStones,
  piercedStone: paintPiercedStone,
  terraces: paintTerraces,
  teaHill: paintTeaHill,
  path: paintFootpath,
  causeway: paintCauseway,
};

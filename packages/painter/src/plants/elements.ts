import type { Painters } from '../scenes/element';
import { type Grass, paintGrass } from './low/grass';
import { type Lotus, type NearLotus, paintLotus, paintNearLotus } from './low/lotus';
import { type Meadow, paintMeadow } from './low/meadow';
import { paintReeds, type Reeds } from './low/reeds';
import { paintShrubs, type Shrubs } from './low/shrubs';
import { paintVines, type Vines } from './low/vines';
import { type MirroredPlants, paintMirroredPlants } from './mirroredPlants';
import { type Bamboo, paintBamboo } from './trees/bamboo';
import { type BambooGrove, paintBambooGrove } from './trees/bambooGrove';
import { type Broadleaf, type OldTree, paintBroadleaf, paintOldTree } from './trees/broadleaf';
import { type Grove, paintGrove } from './trees/grove';
import { paintPine, paintTallPine, type Pine, type TallPine } from './trees/pine';
import { type OldPlum, paintOldPlum, paintPlum, type Plum } from './trees/plum';
import { type OldWillow, paintOldWillow, paintWillow, type Willow } from './trees/willow';
import { paintWillowBough, type WillowBough } from './trees/willowBough';

export type PlantElement =
  | Pine
  | TallPine
  | Broadleaf
  | OldTree
  | Willow
  | OldWillow
  | WillowBough
  | Grove
  | Reeds
  | Grass
  | Meadow
  | Plum
  | OldPlum
  | Bamboo
  | BambooGrove
  | Shrubs
  | Vines
  | Lotus
  | NearLotus
  | MirroredPlants;

export const PLANT_PAINTERS: Painters<PlantElement> = {
  pine: paintPine,
  tallPine: paintTallPine,
  broadleaf: paintBroadleaf,
  oldTree: paintOldTree,
  willow: paintWillow,
  oldWillow: paintOldWillow,
  willowBough: paintWillowBough,
  grove: paintGrove,
  reeds: paintReeds,
  grass: paintGrass,
  meadow: paintMeadow,
  plum: paintPlum,
  oldPlum: paintOldPlum,
  bamboo: paintBamboo,
  bambooGrove: paintBambooGrove,
  shrubs: paintShrubs,
  vines: paintVines,
  lotus: paintLotus,
  nearLotus: paintNearLotus,
  mirroredPlants: paintMirroredPlants,
};

import type { Painters } from '../scenes/element';
import { type Beast, paintBeast } from './animals/beast';
import { type Birds, paintBirds } from './animals/birds';
import { type Boat, paintBoat } from './boats/boat';
import { type Bridge, paintBridge } from './bridges/bridge';
import { type Building, paintBuilding } from './buildings/building';
import { paintVillage, type Village } from './buildings/village';
import { paintWall, type Wall } from './buildings/wall';
import { paintPerson, type Person } from './people/person';

export type FigureElement = Beast | Birds | Boat | Bridge | Building | Person | Village | Wall;

export const FIGURE_PAINTERS: Painters<FigureElement> = {
  beast: paintBeast,
  birds: paintBirds,
  boat: paintBoat,
  bridge: paintBridge,
  building: paintBuilding,
  person: paintPerson,
  village: paintVillage,
  wall: paintWall,
};

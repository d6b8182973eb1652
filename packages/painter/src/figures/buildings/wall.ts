import type { Random } from '@mistleaf/almanac/chance/random';

import { distanceBetween, type Point, pointBetween } from '../../ink/geometry';
import { settle } from '../../ink/ground';
import { mix } from '../../ink/numbers';
import { lengthOf, type Path, pointAlong, resample } from '../../ink/path';
import type { Sheet } from '../../ink/sheet';
import type { ElementBase } from '../../scenes/element';
import { brushDrawing } from '../hand/brushDrawing';
import { DRAWING_SIZE } from '../hand/drawing';
import { handFor } from '../hand/hand';
import { WALL_LENGTH, WATCHTOWER } from './frontier';

/** A frontier wall. Wherever its path runs above the land, it drops onto the ridge. */
export interface Wall extends ElementBase<'wall'> {
  /** From its far end to its near end. */
  path: Path;
  /** In pixels, at each end. */
  height: { far: number; near: number };
  /** Where watchtowers stand, as shares of the path. */
  towers?: number[];
}

interface WallStation {
  at: Point;
  size: number;
}

/** In heights of the wall. */
const TOWER_SIZE = 2.3;

function stationAt(sheet: Sheet, { path, height }: Wall, share: number): WallStation {
  const at = settle(sheet, pointAlong(resample(path, 4), share));
  return { at, size: mix(height.far, height.near, share) };
}

/** Stations about as far apart as the wall is high. */
function stationsAlong(sheet: Sheet, wall: Wall): WallStation[] {
  const stations: WallStation[] = [];
  for (let share = 0; share <= 1;) {
    const station = stationAt(sheet, wall, share);
    stations.push(station);
    share += station.size / lengthOf(wall.path);
  }
  return stations;
}

function buildBetween(sheet: Sheet, from: WallStation, to: WallStation, random: Random): void {
  const lengths = Math.max(1, Math.round(distanceBetween(from.at, to.at) / from.size));
  for (let built = 0; built < lengths; built++) {
    const place = ({ x, y }: Point): Point => {
      const share = (built + x / DRAWING_SIZE) / lengths;
      const foot = pointBetween(from.at, to.at, share);
      return { x: foot.x, y: foot.y + (y / DRAWING_SIZE) * mix(from.size, to.size, share) };
    };
    brushDrawing({ ...handFor(sheet, from, random.fork(built)), place }, WALL_LENGTH);
  }
}

export function paintWall(sheet: Sheet, wall: Wall, random: Random): void {
  const stations = stationsAlong(sheet, wall);
  const towers = (wall.towers ?? []).map((share) => stationAt(sheet, wall, share));
  stations
    .slice(1)
    .forEach((to, span) => buildBetween(sheet, stations[span], to, random.fork(span)));
  towers.forEach(({ at, size }, tower) => {
    const hand = handFor(sheet, { at, size: size * TOWER_SIZE }, random.fork(`tower ${tower}`));
    brushDrawing(hand, WATCHTOWER);
  });
}

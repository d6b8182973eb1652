import type { Random } from '@mistleaf/almanac/chance/random';

import type { Point } from '../../ink/geometry';
import { times } from '../../ink/numbers';
import { type Path, resample, through } from '../../ink/path';
import { areaOf, type Box } from '../../ink/plate';
import { insideBy } from '../../ink/shape';
import type { Geology } from './hands';

/** The shape that the scene asks for, and the stone that fills it. */
export interface Mass extends Geology {
  outline: Path;
}

/** One convex block of a mass, centred on its point. Lengths are in pixels. */
export interface Crag extends Point {
  /** How far its centre stands towards us. */
  depth: number;
  radiusX: number;
  radiusY: number;
  /** If given, it is brought forward to stand at least this proud of what is already carved. */
  proud?: number;
}

/** The core stops this share of a crag short of the outline, and crags may pass it by as much. */
export const OUTLINE_SLACK = 0.16;

/** Points on a crag's rim, in radii, that must lie within the outline. */
const RIM = through('0,-1 -0.7,-0.7 0.7,-0.7 -1,0 1,0 0,0.7');

/** Sizes of crag, placed in this order so that small ones only fill gaps. */
const SCALES = [1.3, 0.9, 0.6, 0.36];

/** The depth of the outline blown up like a cushion, with its foot nearer than its head. */
export function swellOf(inset: number, y: number): number {
  return 11 * Math.sqrt(Math.max(inset, 0) + 12) + y * 0.12;
}

/** A place on a crag, given in its radii along the joints. */
function pointOn(crag: Crag, { x, y }: Point, lean: number): Point {
  const across = x * crag.radiusX;
  const down = y * crag.radiusY;
  return {
    x: crag.x + across * Math.cos(lean) - down * Math.sin(lean),
    y: crag.y + across * Math.sin(lean) + down * Math.cos(lean),
  };
}

function fits(mass: Mass, crag: Crag): boolean {
  return RIM.every((place) => {
    const { x, y } = pointOn(crag, place, mass.lean);
    return insideBy(mass.outline, x, y) > -mass.cragSize * OUTLINE_SLACK;
  });
}

function crowds({ lean, tall }: Geology, placed: Crag, crag: Crag): boolean {
  const [x, y] = [crag.x - placed.x, crag.y - placed.y];
  const across = x * Math.cos(lean) + y * Math.sin(lean);
  const down = (y * Math.cos(lean) - x * Math.sin(lean)) / tall;
  return Math.hypot(across, down) < placed.radiusX * 0.72 + crag.radiusX * 0.42;
}

/** Small crags bud on one shoulder only, which leaves the rest of the face broad. */
function budsOf(random: Random, mass: Mass, parent: Crag, count: number): Crag[] {
  const shoulder = random.sign();
  return times(count, () => {
    const turn = random.between(-0.3, 1.5);
    const place = {
      x: shoulder * Math.sin(turn) * random.between(0.5, 0.95),
      y: -Math.cos(turn) * random.between(0.5, 0.85),
    };
    const radiusX = parent.radiusX * random.between(0.2, 0.5);
    const radiusY = radiusX * mass.tall * random.between(0.5, 1.3);
    const center = pointOn(parent, place, mass.lean);
    return { ...center, depth: parent.depth, radiusX, radiusY, proud: -0.2 * radiusX };
  }).filter((bud) => fits(mass, bud));
}

function cragAt(random: Random, mass: Mass, { x, y }: Point, radiusX: number): Crag {
  const radiusY = radiusX * mass.tall * random.between(0.7, 1.4);
  const depth = swellOf(insideBy(mass.outline, x, y), y) + radiusX * random.between(-0.15, 0.35);
  return { x, y, depth, radiusX, radiusY };
}

function bodyCrags(random: Random, mass: Mass, box: Box): Crag[] {
  const area = areaOf(box);
  const tries = (8 * area) / (mass.cragSize ** 2 * mass.tall);
  const placed: Crag[] = [];
  const withBuds: Crag[] = [];
  for (const scale of SCALES) {
    for (let attempt = 0; attempt < tries / scale; attempt++) {
      const x = random.between(box.left - 40, box.right + 40);
      const y = random.between(box.top, box.bottom + 40);
      const crag = cragAt(
        random,
        mass,
        { x, y },
        mass.cragSize * scale * random.between(0.8, 1.15),
      );
      if (!fits(mass, crag) || placed.some((other) => crowds(mass, other, crag))) continue;
      placed.push(crag);
      const budCount = Math.floor(random.between(0, 2 * mass.buds * scale));
      withBuds.push(crag, ...budsOf(random, mass, crag, budCount));
    }
  }
  return withBuds;
}

/** Steps along the skyline, so that no ruled stretch of the outline survives. */
function skylineCrags(random: Random, mass: Mass): Crag[] {
  return resample(mass.outline, mass.cragSize * 0.75).flatMap(({ x, y }) => {
    const tries = times(6, () => {
      const radius = mass.cragSize * random.between(0.22, 0.5);
      const center = { x: x + random.spread(radius), y: y + random.between(0, radius * mass.tall) };
      return cragAt(random, mass, center, radius);
    });
    const seated = tries.filter(
      (crag) =>
        insideBy(mass.outline, crag.x, crag.y) > crag.radiusX * 0.55 &&
        fits(mass, { ...crag, radiusX: crag.radiusX * 0.8, radiusY: crag.radiusY * 0.9 }),
    );
    return seated.slice(0, 1);
  });
}

/** The crags that fill a mass, in the order in which to carve them. */
export function placeCrags(random: Random, mass: Mass, box: Box): Crag[] {
  return [...bodyCrags(random, mass, box), ...skylineCrags(random, mass)];
}

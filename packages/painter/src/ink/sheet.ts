import type { Season } from '@mistleaf/almanac/solarTerms/season';

import { type Coat, newCoat } from './color';
import { newPlate, type Plate } from './plate';

/** A painting in progress: all that its looks are later made from. */
export interface Sheet {
  /** How far off the element now being painted is, from 0 at our feet to 1 at the horizon. */
  distance: number;
  /** Optical density of the ink. */
  ink: Plate;
  /** The same scene as it is inked under snow. */
  snowInk: Plate;
  /** Densities of the warm and the cool wash. Each season gives them its own hue and strength. */
  ochre: Plate;
  indigo: Plate;
  /** Where grass and scrub take the season's colour. This and the plates below run from 0 to 1. */
  turf: Plate;
  /** Colour that is the same all year: a robe, a pillar, a crane's crown. */
  accents: Coat;
  /** Leaves and blossom. */
  foliage: Record<Season, Coat>;
  /** Land and whatever stands on it. The sky is washed around it, so under snow it is white. */
  solid: Plate;
  /** Snow heaped on boughs and roofs. */
  snow: Plate;
  water: Plate;
  /** Mist, cloud and falling water, which stay luminous at night and in bad weather. */
  mist: Plate;
  /** Windows and lanterns that are lit at night. */
  lamps: Plate;
  /** 1 less the distance of what is seen. Fog spares what is near. */
  nearness: Plate;
  /** The nearness of the land that could be stood on, or 0 where there is none. */
  ground: Plate;
}

export function newSheet(): Sheet {
  return {
    distance: 0,
    ink: newPlate(),
    snowInk: newPlate(),
    ochre: newPlate(),
    indigo: newPlate(),
    turf: newPlate(),
    accents: newCoat(),
    foliage: { spring: newCoat(), summer: newCoat(), autumn: newCoat(), winter: newCoat() },
    solid: newPlate(),
    snow: newPlate(),
    water: newPlate(),
    mist: newPlate(),
    lamps: newPlate(),
    nearness: newPlate(),
    ground: newPlate(),
  };
}

/** All the body colour, which lies over the ink. */
export function coatsOf({ accents, foliage }: Sheet): Coat[] {
  return [accents, ...Object.values(foliage)];
}

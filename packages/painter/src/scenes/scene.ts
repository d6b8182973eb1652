import type { AirElement } from '../air/elements';
import type { FigureElement } from '../figures/elements';
import type { Point } from '../ink/geometry';
import type { LandElement } from '../land/elements';
import type { PlantElement } from '../plants/elements';
import type { WaterElement } from '../water/elements';

export type SceneElement = LandElement | WaterElement | AirElement | PlantElement | FigureElement;

/** One painting. Its file exports it as `scene`. */
export interface Scene {
  /** Its name in the catalogue. */
  name: string;
  /** The top corner that is kept clear for the title and seal. */
  titleSide: 'left' | 'right';
  /** The centre of the moon, in open sky. */
  moon: Point;
  /** From far to near. */
  elements: SceneElement[];
}

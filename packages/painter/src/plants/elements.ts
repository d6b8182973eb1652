import type { Painters } from '../scenes/element';

export type PlantElement = never;

export const PLANT_PAINTERS: Painters<PlantElement> = {};

import type { Painters } from '../scenes/element';

export type WaterElement = never;

export const WATER_PAINTERS: Painters<WaterElement> = {};

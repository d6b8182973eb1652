import type { Painters } from '../scenes/element';

export type LandElement = never;

export const LAND_PAINTERS: Painters<LandElement> = {};

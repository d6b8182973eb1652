import type { Painters } from '../scenes/element';
import { type Cloud, type CloudSea, paintCloud, paintCloudSea } from './clouds';
import { type Haze, paintHaze } from './haze';
import { type MistBand, paintMist } from './mist';

export type AirElement = MistBand | Haze | Cloud | CloudSea;

export const AIR_PAINTERS: Painters<AirElement> = {
  mist: paintMist,
  haze: paintHaze,
  cloud: paintCloud,
  cloudSea: paintCloudSea,
};

import type { Light } from '../sky/light';
import type { Season } from '../solarTerms/season';
import type { Condition } from '../weather/weatherDay';
import type { FillLayer } from './layer';
import { fillLayer } from './layerParts';
import { PALETTE } from './palette';

export interface Glow {
  tint: string;
  opacity: number;
}

/** By day, the colour of the low sky, the mist and the water. */
export const SEASON_GLOWS: Record<Season, Glow> = {
  spring: { tint: '#f6cfc4', opacity: 0.42 },
  summer: { tint: '#b4d8d6', opacity: 0.5 },
  autumn: { tint: '#e8c890', opacity: 0.5 },
  winter: { tint: '#c3cedb', opacity: 0.55 },
};

/** Each number is the opacity of one part of a look. */
export interface WeatherMood {
  /** The season's wash on the land. */
  wash: number;
  leaves: number;
  fog: number;
  glow: number;
  overcast: number;
  cloud: number;
  mist: number;
  moon: number;
  /** Snow and fog hold the light, so their nights are paler. */
  darkness: number;
  /** The cast of the whole picture. */
  cast: FillLayer[];
}

export const WEATHER_MOODS: Record<Condition, WeatherMood> = {
  clear: {
    wash: 1,
    leaves: 1,
    fog: 0,
    glow: 1,
    overcast: 0,
    cloud: 0,
    mist: 0.3,
    moon: 1,
    darkness: 1,
    cast: [],
  },
  cloudy: {
    wash: 0.85,
    leaves: 1,
    fog: 0.12,
    glow: 0.45,
    overcast: 0.36,
    cloud: 0.8,
    mist: 0.4,
    moon: 0.6,
    darkness: 0.95,
    cast: [fillLayer('#56626e', 0.04)],
  },
  rain: {
    wash: 0.95,
    leaves: 1,
    fog: 0.34,
    glow: 0.25,
    overcast: 1,
    cloud: 0,
    mist: 0.3,
    moon: 0,
    darkness: 0.85,
    cast: [fillLayer('#14465e', 0.07)],
  },
  snow: {
    wash: 0,
    leaves: 0.6,
    fog: 0,
    glow: 0.15,
    overcast: 0,
    cloud: 0,
    mist: 0,
    moon: 0,
    darkness: 0.78,
    cast: [],
  },
  fog: {
    wash: 0.85,
    leaves: 1,
    fog: 1,
    glow: 0.3,
    overcast: 0.12,
    cloud: 0,
    mist: 0.8,
    moon: 0.4,
    darkness: 0.78,
    cast: [fillLayer('#62808c', 0.06)],
  },
};

export interface LightMood {
  /** The opacity of the night's wash. */
  darkness: number;
  /** Replaces the season's glow. */
  glow?: Glow;
  cast: FillLayer[];
  /** The colours of what drifts and falls. */
  mist: string;
  rain: string;
  snow: string;
}

export const LIGHT_MOODS: Record<Light, LightMood> = {
  day: { darkness: 0, cast: [], mist: PALETTE.paper, rain: PALETTE.overcast, snow: PALETTE.snow },
  dawn: {
    darkness: 0.26,
    glow: { tint: '#ffbfa8', opacity: 0.95 },
    cast: [],
    mist: '#e3cdd2',
    rain: '#e4dfea',
    snow: '#f8eef0',
  },
  dusk: {
    darkness: 0.34,
    glow: { tint: '#ffb458', opacity: 1 },
    cast: [],
    mist: '#d9b5a0',
    rain: '#e6d8d2',
    snow: '#f6e9df',
  },
  night: {
    darkness: 1,
    glow: { tint: '#e4efff', opacity: 0.6 },
    cast: [fillLayer('#0a58b0', 0.15)],
    mist: '#a5b6cd',
    rain: '#b9c7dc',
    snow: '#dde5f2',
  },
};

import type { Light } from '../sky/light';
import type { Season } from '../solarTerms/season';
import type { Condition } from '../weather/weatherDay';
import type { FillLayer } from './layer';
import { fillLayer } from './layerParts';
import { PALETTE } from './palette';

interface Glow {
  tint: string;
  opacity: number;
}

/** By day, the colour of the low sky, the mist and the water. */
export const SEASON_GLOWS: Record<Season, Glow> = {
  spring: { tint: '#f6d2c6', opacity: 0.34 },
  summer: { tint: '#b0d6d4', opacity: 0.46 },
  autumn: { tint: '#e6c894', opacity: 0.42 },
  winter: { tint: '#c0ccd6', opacity: 0.52 },
};

/** The blue of the night: violet in spring, green in summer, warm in autumn, icy in winter. */
export const NIGHT_CASTS: Record<Season, FillLayer> = {
  spring: fillLayer('#244cb8', 0.16),
  summer: fillLayer('#0064a8', 0.175),
  autumn: fillLayer('#284880', 0.13),
  winter: fillLayer('#085cc4', 0.175),
};

/** Each number is the opacity of one part of a look. */
interface WeatherMood {
  fog: number;
  glow: number;
  overcast: number;
  skyStrokes: number;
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
    fog: 0,
    glow: 1,
    overcast: 0,
    skyStrokes: 0,
    cloud: 0,
    mist: 0.3,
    moon: 1,
    darkness: 1,
    cast: [],
  },
  cloudy: {
    fog: 0.12,
    glow: 0.8,
    overcast: 0.36,
    skyStrokes: 0.25,
    cloud: 0.8,
    mist: 0.4,
    moon: 0.55,
    darkness: 0.95,
    cast: [fillLayer('#56626e', 0.04)],
  },
  rain: {
    fog: 0.34,
    glow: 0.65,
    overcast: 0.85,
    skyStrokes: 0.45,
    cloud: 0,
    mist: 0.3,
    moon: 0,
    darkness: 0.85,
    cast: [fillLayer('#14465e', 0.07)],
  },
  snow: {
    fog: 0,
    glow: 0.3,
    overcast: 0,
    skyStrokes: 0.25,
    cloud: 0,
    mist: 0,
    moon: 0,
    darkness: 0.8,
    cast: [],
  },
  fog: {
    fog: 1,
    glow: 0.45,
    overcast: 0.12,
    skyStrokes: 0,
    cloud: 0,
    mist: 0.8,
    moon: 0.4,
    darkness: 0.66,
    cast: [fillLayer('#6c84a4', 0.05)],
  },
};

interface LightMood {
  /** The opacity of the night's wash. */
  darkness: number;
  /** Replaces the fog's own colours. */
  fog?: string;
  /** Replaces the season's glow. */
  glow?: Glow;
  /** The colours of what drifts and falls. */
  cloud: string;
  mist: string;
  rain: string;
  snow: string;
}

export const LIGHT_MOODS: Record<Light, LightMood> = {
  day: {
    darkness: 0,
    cloud: PALETTE.overcast,
    mist: PALETTE.paper,
    rain: PALETTE.overcast,
    snow: PALETTE.snow,
  },
  dawn: {
    darkness: 0.26,
    glow: { tint: '#ffbfa8', opacity: 0.95 },
    fog: '#f7e0d0',
    cloud: '#3c3c5c',
    mist: '#e3d0cc',
    rain: '#e4dfea',
    snow: '#f8eef0',
  },
  dusk: {
    darkness: 0.34,
    glow: { tint: '#ffbb70', opacity: 1 },
    fog: '#f7dcb8',
    cloud: '#382838',
    mist: '#d9bca0',
    rain: '#e6d8d2',
    snow: '#f6e9df',
  },
  night: {
    darkness: 1,
    glow: { tint: '#e4efff', opacity: 0.6 },
    cloud: '#8c9cb4',
    mist: '#a5b6cd',
    rain: '#b9c7dc',
    snow: '#dde5f2',
  },
};

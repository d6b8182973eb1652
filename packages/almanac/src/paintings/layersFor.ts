import { LAYOUTS } from './generated/layouts';
import type { Frame, Layer } from './layer';
import { frameAroundMoon, ownLayer, sharedLayer, sparseLayers } from './layerParts';
import type { Layout } from './layout';
import type { Look } from './look';
import { LIGHT_MOODS, SEASON_GLOWS, WEATHER_MOODS } from './moods';
import { MOON_IMAGE_SIZE, moonImageOf } from './moonImage';

export const CLOUD_FRAME: Frame = { x: 0, y: 0, width: 1, height: 0.5 };
const MIST_FRAME: Frame = { x: 0, y: 0.3, width: 1, height: 0.5 };
/** In the painting's pixels. */
const HALO_SIZE = 900;
/** Even under heavy cloud, dawn and dusk keep this much of their glow. */
const LEAST_TWILIGHT = 0.4;

function landLayers(layout: Layout, { season, condition }: Look): Layer[] {
  const weather = WEATHER_MOODS[condition];
  const leaves = season === 'winter' ? 1 : weather.leaves;
  return [
    ownLayer(condition === 'snow' ? 'snow' : 'ink'),
    ownLayer(`${season}Wash`, { opacity: weather.wash }),
    ...sparseLayers(layout, `${season}Leaves`, { opacity: leaves }),
  ];
}

function airLayers({ season, condition, light }: Look): Layer[] {
  const weather = WEATHER_MOODS[condition];
  const { tint, opacity } = LIGHT_MOODS[light].glow ?? SEASON_GLOWS[season];
  const glow = light === 'day' ? weather.glow : Math.max(weather.glow, LEAST_TWILIGHT);
  return [
    ownLayer('fog', { opacity: weather.fog }),
    ownLayer('glow', { tint, opacity: opacity * glow }),
    ownLayer('overcast', { opacity: weather.overcast }),
    ...(condition === 'rain' ? [sharedLayer('squall')] : []),
    ...weather.cast,
  ];
}

function moonLayers(layout: Layout, { condition, light, moonPhase }: Look): Layer[] {
  const opacity = WEATHER_MOODS[condition].moon;
  const litShare = (1 - Math.cos((moonPhase * Math.PI) / 180)) / 2;
  const shine = opacity * litShare * LIGHT_MOODS[light].darkness;
  return [
    sharedLayer('halo', { frame: frameAroundMoon(layout, HALO_SIZE), opacity: shine }),
    sharedLayer(moonImageOf(moonPhase), {
      frame: frameAroundMoon(layout, MOON_IMAGE_SIZE),
      opacity,
    }),
    ...sparseLayers(layout, 'moonlight', { opacity: shine }),
  ];
}

function nightLayers(layout: Layout, look: Look): Layer[] {
  if (look.light === 'day') return [];
  const { cast, darkness } = LIGHT_MOODS[look.light];
  return [
    ...cast,
    ...(look.light === 'night' ? [] : [sharedLayer(look.light)]),
    ownLayer('night', { opacity: darkness * WEATHER_MOODS[look.condition].darkness }),
    ...moonLayers(layout, look),
    ...sparseLayers(layout, 'lamps'),
  ];
}

function driftingLayers({ condition, light }: Look): Layer[] {
  const { cloud, mist } = WEATHER_MOODS[condition];
  return [
    sharedLayer('cloud', {
      frame: CLOUD_FRAME,
      opacity: cloud,
      motion: { direction: 'across', seconds: 240 },
    }),
    sharedLayer('mist', {
      frame: MIST_FRAME,
      opacity: mist,
      tint: LIGHT_MOODS[light].mist,
      motion: { direction: 'across', seconds: 110 },
    }),
  ];
}

function fallingLayer(name: string, tint: string, seconds: number): Layer {
  return sharedLayer(name, { tint, motion: { direction: 'down', seconds } });
}

function fallingLayers({ condition, light }: Look): Layer[] {
  const { rain, snow } = LIGHT_MOODS[light];
  if (condition === 'rain') {
    return [fallingLayer('rainFar', rain, 3.4), fallingLayer('rainNear', rain, 1.7)];
  }
  if (condition === 'snow') {
    return [fallingLayer('snowFar', snow, 46), fallingLayer('snowNear', snow, 21)];
  }
  return [];
}

/** The layers of any picture with this layout, whether or not it is in the catalogue. */
export function layersOfLayout(layout: Layout, look: Look): Layer[] {
  return [
    ...landLayers(layout, look),
    ...airLayers(look),
    ...nightLayers(layout, look),
    ...driftingLayers(look),
    ...fallingLayers(look),
    sharedLayer('grain', look.light === 'night' ? { tint: LIGHT_MOODS.night.mist } : {}),
  ].filter((layer) => layer.opacity > 0);
}

/** What to stack, bottom first, to show a painting in a look. */
export function layersFor(paintingId: number, look: Look): Layer[] {
  return layersOfLayout(LAYOUTS[paintingId], look);
}

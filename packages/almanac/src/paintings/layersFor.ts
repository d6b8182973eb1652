import { LAYOUTS } from './generated/layouts';
import type { Frame, Layer } from './layer';
import { frameAroundMoon, ownLayer, sharedLayer, sparseLayers } from './layerParts';
import type { Layout } from './layout';
import type { Look } from './look';
import { LIGHT_MOODS, NIGHT_CASTS, SEASON_GLOWS, WEATHER_MOODS } from './moods';
import { MOON_IMAGE_SIZE, moonImageOf } from './moonImage';

export const SKY_FRAME: Frame = { x: 0, y: 0, width: 1, height: 0.5 };
const MIST_FRAME: Frame = { x: 0, y: 0.3, width: 1, height: 0.5 };
/** In the painting's pixels. */
const HALO_SIZE = 900;

const LEAF_OPACITY_IN_SNOW = 0.6;
/** The time that each moving sheet takes to travel its own length. */
const SECONDS = { cloud: 240, mist: 110, rainFar: 3.4, rainNear: 1.7, snowFar: 46, snowNear: 21 };

function landLayers(layout: Layout, { season, condition, light }: Look): Layer[] {
  const snowing = condition === 'snow';
  const { tint, opacity } = LIGHT_MOODS[light].glow ?? SEASON_GLOWS[season];
  // Plum blossom is at its best in snow, so winter's is never thinned.
  const leaves = snowing && season !== 'winter' ? LEAF_OPACITY_IN_SNOW : 1;
  return [
    ...(snowing ? [ownLayer('snow')] : [ownLayer('ink'), ownLayer(`${season}Wash`)]),
    ownLayer('glow', { tint, opacity: opacity * WEATHER_MOODS[condition].glow }),
    ...sparseLayers(layout, `${season}Leaves`, { opacity: leaves }),
  ];
}

function airLayers({ condition, light }: Look): Layer[] {
  const { fog, overcast, skyStrokes, cast } = WEATHER_MOODS[condition];
  return [
    ownLayer('fog', { opacity: fog, tint: LIGHT_MOODS[light].fog }),
    ownLayer('overcast', { opacity: overcast }),
    sharedLayer('skyStrokes', { frame: SKY_FRAME, opacity: light === 'day' ? skyStrokes : 1 }),
    ...(condition === 'rain' ? [sharedLayer('squall')] : []),
    ...cast,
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
  const { darkness } = LIGHT_MOODS[look.light];
  return [
    look.light === 'night' ? NIGHT_CASTS[look.season] : sharedLayer(look.light),
    ownLayer('night', { opacity: darkness * WEATHER_MOODS[look.condition].darkness }),
    ...moonLayers(layout, look),
    ...sparseLayers(layout, 'lamps'),
  ];
}

function driftingLayers({ condition, light }: Look): Layer[] {
  const { cloud, mist } = WEATHER_MOODS[condition];
  return [
    sharedLayer('cloud', {
      frame: SKY_FRAME,
      opacity: cloud,
      motion: { direction: 'across', seconds: SECONDS.cloud },
    }),
    sharedLayer('mist', {
      frame: MIST_FRAME,
      opacity: mist,
      tint: LIGHT_MOODS[light].mist,
      motion: { direction: 'across', seconds: SECONDS.mist },
    }),
  ];
}

function fallingLayer(name: keyof typeof SECONDS, tint: string): Layer {
  return sharedLayer(name, { tint, motion: { direction: 'down', seconds: SECONDS[name] } });
}

function fallingLayers({ condition, light }: Look): Layer[] {
  const { rain, snow } = LIGHT_MOODS[light];
  if (condition === 'rain') {
    return [fallingLayer('rainFar', rain), fallingLayer('rainNear', rain)];
  }
  if (condition === 'snow') {
    return [fallingLayer('snowFar', snow), fallingLayer('snowNear', snow)];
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

import type { Condition } from '../weather/weatherDay';
import { LAYOUTS } from './generated/layouts';
import type { Layer } from './layer';
import { fillLayer, frameAroundMoon, ownLayer, sharedLayer, sparseLayers } from './layerParts';
import { CLOUD_FRAME } from './layersFor';
import type { Layout } from './layout';
import type { Look } from './look';
import { LIGHT_MOODS, WEATHER_MOODS } from './moods';
import { MOON_IMAGE_SIZE, moonImageOf } from './moonImage';
import { PALETTE } from './palette';

const WEATHER_LAYERS: Record<Condition, Layer[]> = {
  clear: [],
  cloudy: [sharedLayer('cloud', { frame: CLOUD_FRAME })],
  rain: [ownLayer('overcast'), sharedLayer('rainSmall')],
  snow: [sharedLayer('snowSmall')],
  fog: [ownLayer('fog')],
};

function darknessLayers({ light }: Look): Layer[] {
  const { cast, darkness } = LIGHT_MOODS[light];
  if (light === 'night') return [...cast, ownLayer('night')];
  // The night's wash cannot be thinned here, so a fill of its average strength stands for it.
  return [ownLayer('glow'), sharedLayer(light), fillLayer(PALETTE.night, darkness / 2)];
}

function nightLayers(layout: Layout, look: Look): Layer[] {
  if (look.light === 'day') return [];
  const frame = frameAroundMoon(layout, MOON_IMAGE_SIZE);
  const moonShows = look.condition === 'clear' || look.condition === 'cloudy';
  return [
    ...darknessLayers(look),
    ...(moonShows ? [sharedLayer(moonImageOf(look.moonPhase), { frame })] : []),
    ...sparseLayers(layout, 'lamps'),
  ];
}

/** A look for thumbnails and widgets: a few small images with no tint, opacity or motion. */
export function smallLayersFor(paintingId: number, look: Look): Layer[] {
  const { season, condition } = look;
  return [
    ownLayer(`${condition === 'snow' ? 'snow' : season}Small`),
    ...WEATHER_LAYERS[condition],
    ...WEATHER_MOODS[condition].cast,
    ...nightLayers(LAYOUTS[paintingId], look),
  ];
}

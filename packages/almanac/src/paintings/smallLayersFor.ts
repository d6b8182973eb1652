import type { Season } from '../solarTerms/season';
import type { Condition } from '../weather/weatherDay';
import { LAYOUTS } from './generated/layouts';
import type { Layer } from './layer';
import { fillLayer, frameAroundMoon, ownLayer, sharedLayer, sparseLayers } from './layerParts';
import { SKY_FRAME } from './layersFor';
import type { Layout } from './layout';
import type { Look } from './look';
import { NIGHT_CASTS, WEATHER_MOODS } from './moods';
import { MOON_IMAGE_SIZE, moonImageOf } from './moonImage';
import { PALETTE } from './palette';

/** These stand for the season's glow, which would need a tint. */
const SEASON_CASTS: Record<Season, Layer> = {
  spring: fillLayer('#f0706c', 0.04),
  summer: fillLayer('#1c98a8', 0.055),
  autumn: fillLayer('#d08400', 0.08),
  winter: fillLayer('#407cc8', 0.075),
};

const WEATHER_LAYERS: Record<Condition, Layer[]> = {
  clear: [],
  cloudy: [sharedLayer('cloud', { frame: SKY_FRAME })],
  rain: [ownLayer('overcast'), sharedLayer('rainfallSmall')],
  snow: [],
  fog: [ownLayer('fog')],
};

/** Rain and snow have washed the sky already, so the whole night's wash would be too dark. */
const THIN_NIGHT = fillLayer(PALETTE.night, 0.44);

function landLayers(layout: Layout, { season, condition }: Look): Layer[] {
  const leaves = sparseLayers(layout, `${season}Leaves`);
  if (condition === 'snow') return [ownLayer('snowSmall'), ...leaves];
  return [ownLayer('inkSmall'), ownLayer(`${season}Wash`), SEASON_CASTS[season], ...leaves];
}

function darknessLayers({ season, condition, light }: Look): Layer[] {
  if (light !== 'night') return [sharedLayer(`${light}Small`)];
  const washed = condition === 'rain' || condition === 'snow';
  return [NIGHT_CASTS[season], washed ? THIN_NIGHT : ownLayer('night')];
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
  const layout = LAYOUTS[paintingId];
  return [
    ...landLayers(layout, look),
    ...WEATHER_LAYERS[look.condition],
    ...WEATHER_MOODS[look.condition].cast,
    ...nightLayers(layout, look),
    ...(look.condition === 'snow' ? [sharedLayer('snowfallSmall')] : []),
  ];
}

import { through } from '../../ink/path';
import type { Scene } from '../scene';

/** After Zhang Daqian: great wet lotus leaves heel over in the wind, with a water pavilion far behind. */
export const scene: Scene = {
  name: 'lotusPond',
  titleSide: 'left',
  moon: { x: 340, y: 500 },
  elements: [
    {
      kind: 'mist',
      name: 'pond mist',
      distance: 0.8,
      blots: [{ x: 620, y: 1150, radiusX: 640, radiusY: 300, strength: 0.75, slope: -0.2 }],
    },
    { kind: 'stillWater', name: 'pond', distance: 0.6, top: 1420, wash: 0.4 },
    {
      kind: 'grove',
      name: 'far willows',
      distance: 0.7,
      along: through('-20,1420 210,1420'),
      height: 320,
      count: 6,
      trees: ['willow'],
      mist: { fade: { from: 1370, to: 1430 } },
    },
    {
      kind: 'bridge',
      name: 'walkway',
      distance: 0.62,
      form: 'arches',
      at: { x: 50, y: 1452 },
      size: 240,
    },
    {
      kind: 'building',
      name: 'pavilion',
      distance: 0.6,
      form: 'tiledPavilion',
      at: { x: 225, y: 1448 },
      size: 140,
      lantern: true,
      settles: false,
    },
    {
      kind: 'lotus',
      name: 'far lotus',
      distance: 0.5,
      tone: 0.16,
      along: through('-10,1590 200,1585 400,1560'),
      height: 115,
      count: 11,
      wind: -0.3,
    },
    {
      kind: 'nearLotus',
      name: 'leaves behind',
      distance: 0.22,
      leaves: [
        {
          stalk: through('1230,2010 1270,1300 1230,820 1130,560'),
          radius: 310,
          openness: 0.36,
          ink: 0.45,
        },
        { stalk: through('820,2020 810,1760 730,1520'), radius: 230, openness: 0.3, ink: 0.3 },
      ],
      flowers: [{ stalk: through('860,2030 740,1560 580,1240 400,1060'), size: 125, stage: 'bud' }],
    },
    {
      kind: 'nearLotus',
      name: 'lotus',
      distance: 0.06,
      leaves: [
        { stalk: through('700,2040 680,1930 600,1830'), radius: 190, openness: 0.28, ink: 0.8 },
        { stalk: through('1090,2070 1130,1900 1190,1730'), radius: 290, openness: 0.6, ink: 0.9 },
        {
          stalk: through('1010,2060 1070,1650 1040,1360 920,1130'),
          radius: 430,
          openness: 0.5,
          ink: 1.2,
        },
      ],
      flowers: [
        { stalk: through('900,2050 920,1500 860,1040 720,780'), size: 200, stage: 'open' },
        { stalk: through('950,2060 920,1920 830,1810'), size: 150, stage: 'opening' },
      ],
    },
    {
      kind: 'reeds',
      name: 'rushes',
      distance: 0.06,
      along: through('700,2030 1260,2040'),
      height: 620,
      count: 7,
      wind: -0.6,
    },
    { kind: 'mirroredPlants', name: 'reflection', distance: 0.1, shore: 2060, depth: 170 },
    {
      kind: 'ripples',
      name: 'ripples',
      distance: 0.15,
      area: { x: 380, y: 2050, radiusX: 340, radiusY: 70 },
      count: 10,
    },
  ],
};

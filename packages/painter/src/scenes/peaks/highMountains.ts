import { through } from '../../ink/path';
import type { Scene } from '../scene';

/** A host peak fills the sky. Its fall drops into mist, and comes out below as a long river. */
export const scene: Scene = {
  name: 'highMountains',
  titleSide: 'left',
  moon: { x: 1090, y: 450 },
  elements: [
    {
      kind: 'farRange',
      name: 'far peaks',
      distance: 0.92,
      ridge: through('820,1020 960,720 1030,610 1075,690 1140,640 1230,760 1400,1020'),
    },
    {
      kind: 'farRange',
      name: 'far shoulder',
      distance: 0.88,
      ink: 0.24,
      ridge: through('-120,1380 -10,1030 70,930 130,990 200,900 300,1050 420,1380'),
    },
    { kind: 'stillWater', name: 'river', distance: 0.5, top: 1660 },
    {
      kind: 'rock',
      name: 'cliff of the fall',
      distance: 0.58,
      hand: 'monumental',
      cragSize: 68,
      ink: 0.8,
      outline: through(
        '780,830 900,790 985,870 1050,790 1130,780 1240,900 1380,1010 1380,1750 780,1750',
      ),
      fade: { from: 1230, to: 1600 },
      clouds: [{ x: 1310, y: 1220, radiusX: 150, radiusY: 240 }],
      falls: [
        { course: through('1000,890 984,930 988,1150 992,1590'), lipWidth: 20, footWidth: 66 },
      ],
    },
    {
      kind: 'rock',
      name: 'host peak',
      distance: 0.52,
      hand: 'monumental',
      halo: 0.4,
      pines: 24,
      outline: through(
        '250,1550 300,900 345,640 440,520 500,440 620,400 740,450 810,560 850,760 890,1150 880,1550',
      ),
      fade: { from: 900, to: 1380 },
      splashes: [{ x: 600, y: 480, radiusX: 260, radiusY: 130, strength: 0.55 }],
      clouds: [{ x: 300, y: 1020, radiusX: 240, radiusY: 100, slope: -0.15 }],
    },
    {
      kind: 'rock',
      name: 'buttress',
      distance: 0.45,
      hand: 'monumental',
      cragSize: 66,
      halo: 0.7,
      pines: 30,
      outline: through(
        '60,1750 140,1330 220,1170 330,1120 400,1180 470,1040 560,950 660,990 720,1130 790,1300 830,1750',
      ),
      fade: { from: 1260, to: 1640 },
      splashes: [
        { x: 570, y: 1010, radiusX: 130, radiusY: 100, strength: 0.55 },
        { x: 280, y: 1170, radiusX: 110, radiusY: 70, strength: 0.45 },
      ],
      clouds: [{ x: 60, y: 1480, radiusX: 260, radiusY: 120, slope: 0.3 }],
    },
    {
      kind: 'sandbar',
      name: 'far shore',
      distance: 0.42,
      from: { x: -60, y: 1690 },
      to: { x: 720, y: 1700 },
      thickness: 20,
    },
    {
      kind: 'bank',
      name: 'right bank',
      distance: 0.28,
      grain: 'earth',
      ridge: through('720,1880 860,1820 1000,1790 1140,1730 1300,1720 1460,1890'),
    },
    {
      kind: 'ripples',
      name: 'ripples',
      distance: 0.2,
      area: { x: 860, y: 2040, radiusX: 300, radiusY: 80 },
      count: 14,
    },
    {
      kind: 'rock',
      name: 'near boulders',
      distance: 0.1,
      hand: 'boulders',
      waterline: 2120,
      outline: through('-100,1930 110,1900 290,1960 440,2030 560,2130 560,2260 -100,2260'),
    },
    { kind: 'stones', name: 'stones', distance: 0.1, at: { x: 680, y: 2110 }, size: 110, count: 4 },
  ],
};

import { through } from '../../ink/path';
import type { Scene } from '../scene';

/** After Mi Fu: low wooded hills roll away, ridge behind ridge, under one wet cloud. */
export const scene: Scene = {
  name: 'rollingHills',
  titleSide: 'left',
  moon: { x: 1040, y: 450 },
  elements: [
    {
      kind: 'haze',
      name: 'rain cloud',
      distance: 0.95,
      ink: 0.28,
      indigo: 0.1,
      blots: [
        { x: 560, y: 640, radiusX: 420, radiusY: 90, slope: 0.1 },
        { x: 1140, y: 760, radiusX: 380, radiusY: 66, strength: 0.8 },
      ],
    },
    {
      kind: 'farRange',
      name: 'last hills',
      distance: 0.95,
      ink: 0.16,
      rugged: 0.2,
      ridge: through(
        '-150,1030 60,900 200,860 340,905 480,880 640,930 800,890 900,880 1060,930 1400,1030',
      ),
    },
    {
      kind: 'dottedHill',
      name: 'sixth',
      distance: 0.84,
      ink: 0.26,
      ridge: through(
        '100,1150 360,1030 500,1000 640,1020 780,990 920,930 1040,940 1160,990 1300,960 1560,1150',
      ),
    },
    {
      kind: 'dottedHill',
      name: 'fifth',
      distance: 0.72,
      ink: 0.4,
      ridge: through('-300,1290 -40,1060 120,1010 260,1030 400,1110 520,1090 660,1160 900,1290'),
    },
    {
      kind: 'dottedHill',
      name: 'fourth',
      distance: 0.6,
      ink: 0.55,
      ridge: through(
        '300,1440 540,1270 680,1240 820,1170 950,1150 1080,1200 1200,1160 1340,1200 1600,1440',
      ),
    },
    {
      kind: 'cloud',
      name: 'valley cloud',
      distance: 0.55,
      shade: 0.4,
      blots: [
        { x: 1080, y: 1370, radiusX: 380, radiusY: 50, slope: -0.06 },
        { x: 120, y: 1230, radiusX: 340, radiusY: 44 },
      ],
    },
    {
      kind: 'building',
      name: 'pagoda',
      distance: 0.6,
      form: 'farPagoda',
      at: { x: 900, y: 1120 },
      size: 84,
      tone: 0.9,
    },
    {
      kind: 'dottedHill',
      name: 'host',
      distance: 0.4,
      ink: 1,
      ridge: through(
        '-400,1820 -80,1470 80,1420 200,1320 340,1295 480,1350 620,1470 760,1450 880,1480 1020,1590 1160,1580 1560,1820',
      ),
    },
    { kind: 'stillWater', name: 'lake', distance: 0.3, top: 1900 },
    {
      kind: 'sandbar',
      name: 'water meadow',
      distance: 0.3,
      from: { x: -120, y: 1935 },
      to: { x: 680, y: 1950 },
      thickness: 22,
      grassy: 1,
    },
    {
      kind: 'grove',
      name: 'hamlet trees',
      distance: 0.3,
      along: through('20,1925 460,1930'),
      height: 170,
      count: 14,
      trees: ['misty', 'peach', 'misty', 'maple'],
    },
    {
      kind: 'village',
      name: 'hamlet',
      distance: 0.29,
      roofs: 'thatched',
      houses: through('330,1930 240,1944 420,1948'),
      size: 104,
    },
    {
      kind: 'dottedHill',
      name: 'near hill',
      distance: 0.22,
      ink: 1.15,
      ridge: through(
        '380,2380 600,2120 760,2060 880,1950 1020,1930 1140,1850 1260,1840 1420,1920 1800,2380',
      ),
    },
    {
      kind: 'birds',
      name: 'egrets',
      distance: 0.3,
      form: 'flyingEgrets',
      places: through('500,1530 390,1470 290,1500'),
      size: 92,
      lastSize: 70,
      facing: 'left',
    },
  ],
};

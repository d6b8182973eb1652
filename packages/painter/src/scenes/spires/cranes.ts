import { through } from '../../ink/path';
import type { Scene } from '../scene';

const NEEDLES = {
  hand: 'granite',
  cragSize: 28,
  tall: 6,
  blocky: 0,
  buds: 1,
  line: 3,
  pines: 20,
  halo: 0.7,
} as const;

/** Two cranes climb through a blue wash of sky, high above a forest of stone needles. */
export const scene: Scene = {
  name: 'cranes',
  titleSide: 'right',
  moon: { x: 880, y: 640 },
  elements: [
    {
      kind: 'mist',
      name: 'bright air',
      distance: 0.97,
      blots: [{ x: 620, y: 1100, radiusX: 520, radiusY: 300, strength: 0.8, slope: 0.6 }],
    },
    {
      kind: 'haze',
      name: 'sky',
      distance: 0.95,
      ink: 0.08,
      indigo: 0.95,
      blots: [
        { x: 400, y: 1080, radiusX: 760, radiusY: 380, slope: 0.3 },
        { x: 1200, y: 1450, radiusX: 400, radiusY: 240, strength: 0.6 },
      ],
    },
    {
      kind: 'cloud',
      name: 'far cloud',
      distance: 0.75,
      shade: 0.9,
      blots: [
        { x: 1250, y: 1690, radiusX: 300, radiusY: 60, strength: 1.1, slope: 0.1 },
        { x: 380, y: 1600, radiusX: 380, radiusY: 74, strength: 1.1, slope: 0.2 },
        { x: 900, y: 1800, radiusX: 380, radiusY: 76, strength: 1.2, slope: 0.12 },
      ],
    },
    {
      kind: 'mist',
      name: 'drift',
      distance: 0.74,
      blots: [
        { x: 120, y: 1380, radiusX: 420, radiusY: 80, strength: 0.9, slope: 0.2 },
        { x: 800, y: 1600, radiusX: 500, radiusY: 70, strength: 0.8, slope: 0.15 },
        { x: 1150, y: 1020, radiusX: 380, radiusY: 56, strength: 0.7, slope: 0.15 },
      ],
    },
    {
      kind: 'rock',
      name: 'far needles',
      distance: 0.7,
      ...NEEDLES,
      pale: true,
      outline: through(
        '-60,1900 -20,1600 30,1500 70,1600 130,1450 180,1590 220,1560 270,1680 320,1640 400,1900',
      ),
      fade: { from: 1580, to: 1800 },
    },
    {
      kind: 'rock',
      name: 'east needles',
      distance: 0.6,
      ...NEEDLES,
      pale: true,
      ink: 0.5,
      outline: through(
        '900,2100 960,1900 1000,1820 1040,1900 1100,1740 1150,1870 1200,1810 1250,1920 1300,1860 1380,2100',
      ),
      fade: { from: 1860, to: 2060 },
    },
    {
      kind: 'rock',
      name: 'near needles',
      distance: 0.35,
      ...NEEDLES,
      cragSize: 36,
      ink: 1,
      pines: 32,
      bushes: 0.8,
      outline: through(
        '100,2300 170,1960 220,1860 260,1930 330,1700 380,1840 420,1780 480,1950 520,1900 560,2010 700,2020 750,1920 800,2050 880,2300',
      ),
      fade: { from: 1960, to: 2220 },
      splashes: [{ x: 350, y: 1830, radiusX: 100, radiusY: 120, strength: 0.5 }],
    },
    {
      kind: 'grove',
      name: 'temple wood',
      distance: 0.35,
      along: through('530,2000 740,2020'),
      height: 120,
      count: 6,
      trees: ['peach', 'maple'],
    },
    {
      kind: 'building',
      name: 'temple',
      distance: 0.34,
      form: 'pagoda',
      at: { x: 630, y: 2030 },
      size: 190,
    },
    {
      kind: 'cloud',
      name: 'near cloud',
      distance: 0.3,
      shade: 0.7,
      blots: [
        { x: -20, y: 1960, radiusX: 260, radiusY: 64, strength: 1.3, slope: 0.2 },
        { x: 1130, y: 2080, radiusX: 340, radiusY: 70 },
        { x: 460, y: 2160, radiusX: 480, radiusY: 70, strength: 1.3, slope: 0.1 },
      ],
    },
    {
      kind: 'birds',
      name: 'follower',
      distance: 0.16,
      form: 'flyingCranes',
      places: through('930,1400'),
      size: 370,
      facing: 'left',
      tilt: 16,
      firstPose: 1,
      tone: 0.8,
    },
    {
      kind: 'birds',
      name: 'leader',
      distance: 0.1,
      form: 'flyingCranes',
      places: through('500,1030'),
      size: 500,
      facing: 'left',
      tilt: 10,
    },
  ],
};

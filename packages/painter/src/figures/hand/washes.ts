export interface Wash {
  /** Ink density at the shape's top. */
  ink?: number;
  /** Ink density at its foot, if that differs. */
  inkAtFoot?: number;
  ochre?: number;
  indigo?: number;
  /** A `#rrggbb` body colour, and how thickly it is laid. */
  pigment?: { color: string; amount: number };
  /** How much paper the brush skips: a few streaks at 0.25, and half of it at 0.5. */
  bare?: number;
  /** How far it runs on wet paper, in units, if further than usual. */
  run?: number;
  /** Its foot is lost, so that it grows out of the land. */
  sinksIntoLand?: boolean;
  /** What lies behind shows through it. */
  sheer?: boolean;
  /** People can stand on it. */
  footing?: boolean;
  holdsSnow?: boolean;
  /** Ink that is added in snow alone, so that a wall is greyer than its roof. */
  inkInSnow?: number;
  litAtNight?: boolean;
}

export const ROBES = {
  white: { ink: 0.01, ochre: 0.03 },
  red: { ink: 0.04, inkAtFoot: 0.16, pigment: { color: '#a33d28', amount: 0.85 }, bare: 0.26 },
  blue: { pigment: { color: '#4a6675', amount: 0.42 }, bare: 0.3 },
  ochre: { ink: 0.05, pigment: { color: '#a9835a', amount: 0.3 }, bare: 0.34 },
} satisfies Record<string, Wash>;

export type Robe = keyof typeof ROBES;

export const WASHES = {
  paper: {},
  air: { ink: 0.1, inkAtFoot: 0 },
  shadow: { ink: 0.24, inkAtFoot: 0.05, bare: 0.33, sheer: true },
  tannedNet: { ink: 0.3, inkAtFoot: 0.05, ochre: 0.26, bare: 0.38, run: 0.8, sheer: true },
  hollow: { ink: 1.3, inkAtFoot: 0.45 },
  plaster: { ink: 0, inkAtFoot: 0.06, inkInSnow: 0.26, bare: 0.5 },
  daub: { ink: 0.09, inkAtFoot: 0, inkInSnow: 0.2, ochre: 0.14, bare: 0.42 },
  templeWall: { ink: 0.3, inkAtFoot: 0, pigment: { color: '#c47f42', amount: 0.3 }, bare: 0.3 },
  stone: { ink: 0.14, inkAtFoot: 0.42, ochre: 0.15, indigo: 0.03, bare: 0.4 },
  mossyStone: { ink: 0.55, inkAtFoot: 0.3, ochre: 0.16, indigo: 0.05, bare: 0.4, run: 0.6 },
  brick: { ink: 0.2, inkAtFoot: 0.04, inkInSnow: 0.14, ochre: 0.24, bare: 0.44 },
  rampart: { ink: 0.16, inkAtFoot: 0.3, ochre: 0.38, bare: 0.38, sinksIntoLand: true },
  paving: { ink: 0.08, ochre: 0.14, footing: true, holdsSnow: true },
  planks: { ink: 0.16, ochre: 0.45, bare: 0.36, footing: true, holdsSnow: true },
  timber: { ink: 0.22, ochre: 0.28, bare: 0.32 },
  tile: { ink: 1.6, inkAtFoot: 0.6, indigo: 0.1, bare: 0.27, holdsSnow: true },
  wornTile: { ink: 0.8, inkAtFoot: 0.22, indigo: 0.12, bare: 0.38, holdsSnow: true },
  paleTile: { ink: 0.5, inkAtFoot: 0.1, indigo: 0.08, bare: 0.45, run: 1, holdsSnow: true },
  thatch: { ink: 0.32, inkAtFoot: 0.06, ochre: 0.6, bare: 0.34, holdsSnow: true },
  rushes: { ink: 0.36, inkAtFoot: 0.1, ochre: 0.45, bare: 0.38, holdsSnow: true },
  matting: { ink: 0.7, inkAtFoot: 0.05, ochre: 0.4, bare: 0.36, holdsSnow: true },
  deck: { ink: 0.08, ochre: 0.45, bare: 0.36, holdsSnow: true },
  hull: { ink: 0.1, inkAtFoot: 0.45, ochre: 0.45, bare: 0.38 },
  sail: {
    ink: 0.1,
    inkAtFoot: 0.03,
    ochre: 0.17,
    pigment: { color: '#a9714a', amount: 0.1 },
    bare: 0.38,
  },
  window: { ink: 1.2, inkAtFoot: 0.55, litAtNight: true },
  room: { ink: 0.2, inkAtFoot: 0.05, litAtNight: true },
  lantern: { pigment: { color: '#c2562f', amount: 0.62 }, litAtNight: true },
  skin: { pigment: { color: '#c39a72', amount: 0.27 } },
  hemp: { ink: 0.5, inkAtFoot: 0.2, indigo: 0.1, bare: 0.3 },
  horn: { ink: 0.3, inkAtFoot: 0.14, ochre: 0.1, bare: 0.35 },
  wetHide: { ink: 0.8, inkAtFoot: 0.2, indigo: 0.04, bare: 0.22, run: 1.1, sinksIntoLand: true },
  down: { ink: 0.05, ochre: 0.2, bare: 0.36 },
} satisfies Record<string, Wash>;

/** A `robe` takes the colour that its scene gives it. */
export type WashName = keyof typeof WASHES | 'robe';

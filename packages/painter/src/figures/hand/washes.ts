export interface Wash {
  /** Ink density at the shape's top. */
  ink?: number;
  /** Ink density at its foot, if that differs. */
  inkAtFoot?: number;
  ochre?: number;
  indigo?: number;
  /** A `#rrggbb` body colour, and how thickly it is laid. */
  pigment?: { color: string; amount: number };
  /** What lies behind shows through it. */
  sheer?: boolean;
  /** People can stand on it. */
  footing?: boolean;
  holdsSnow?: boolean;
  litAtNight?: boolean;
}

export const ROBES = {
  white: { ink: 0.01, ochre: 0.03 },
  red: { pigment: { color: '#b9472f', amount: 0.85 } },
  blue: { pigment: { color: '#4d7086', amount: 0.55 } },
  ochre: { pigment: { color: '#b98a55', amount: 0.45 } },
} satisfies Record<string, Wash>;

export type Robe = keyof typeof ROBES;

export const WASHES = {
  paper: {},
  air: { ink: 0.1, inkAtFoot: 0 },
  shadow: { ink: 0.24, inkAtFoot: 0.07, sheer: true },
  gauze: { ink: 0.04, inkAtFoot: 0.2, ochre: 0.2, sheer: true },
  hollow: { ink: 1.3, inkAtFoot: 0.45 },
  plaster: { ink: 0, inkAtFoot: 0.05 },
  daub: { ink: 0.04, ochre: 0.13 },
  templeWall: { ink: 0.12, inkAtFoot: 0, pigment: { color: '#cf9450', amount: 0.3 } },
  stone: { ink: 0.08, inkAtFoot: 0.2, ochre: 0.14, indigo: 0.04 },
  rampart: { ink: 0.08, inkAtFoot: 0.3, ochre: 0.36 },
  paving: { ink: 0.05, ochre: 0.1, footing: true, holdsSnow: true },
  planks: { ink: 0.12, ochre: 0.45, footing: true, holdsSnow: true },
  timber: { ink: 0.18, ochre: 0.45 },
  tile: { ink: 0.95, inkAtFoot: 0.4, indigo: 0.16, holdsSnow: true },
  thatch: { ink: 0.16, inkAtFoot: 0.04, ochre: 0.55, holdsSnow: true },
  matting: { ink: 0.5, inkAtFoot: 0.1, ochre: 0.45, holdsSnow: true },
  deck: { ink: 0.1, ochre: 0.45, holdsSnow: true },
  hull: { ink: 0.25, inkAtFoot: 0.75, ochre: 0.55 },
  sail: { ink: 0.03, inkAtFoot: 0.08, ochre: 0.3, pigment: { color: '#b9774a', amount: 0.14 } },
  window: { ink: 1.1, inkAtFoot: 0.55, litAtNight: true },
  room: { ink: 0.2, inkAtFoot: 0.05, litAtNight: true },
  lantern: { pigment: { color: '#d4603a', amount: 0.75 }, litAtNight: true },
  skin: { pigment: { color: '#d49c70', amount: 0.32 } },
  redCloth: ROBES.red,
  blueCloth: ROBES.blue,
  horn: { ink: 0.1, ochre: 0.2 },
  hide: { ink: 0.95, inkAtFoot: 0.22, indigo: 0.05 },
  darkHide: { ink: 1.5, inkAtFoot: 0.7 },
} satisfies Record<string, Wash>;

/** A `robe` takes the colour that its scene gives it. */
export type WashName = keyof typeof WASHES | 'robe';

/** How the stone is jointed. */
export interface Geology {
  /** Half the width of a large crag, in pixels. */
  cragSize: number;
  /** A crag's height over its width. */
  tall: number;
  /** The tilt of the joints in radians; positive leans their tops to the right. */
  lean: number;
  /** 0 makes spindles and 1 makes blocks. */
  blocky: number;
  /** About how many small crags bud from each large one. */
  buds: number;
}

/** Amounts of the classical texture strokes, where 1 is a usual covering. */
export interface Textures {
  raindrop?: number;
  hemp?: number;
  axe?: number;
  /** A split, dry brush dragged down the face. */
  rubbing?: number;
  /** Cracks that step across a crag. */
  joints?: number;
  /** Wet level dots, which read as woods. */
  woods?: number;
}

/** One painter's way with rock. Amounts without a unit are 1 where usual. */
export interface RockHand extends Geology, Textures {
  /** The strength of all its ink. Distance is mostly this. */
  ink: number;
  /** The width of a contour, in pixels. */
  line: number;
  wash: number;
  /** How far washes run, 0 to 1. */
  dampness: number;
  /** 0 darkens the hollow behind each crag; 1 darkens its brow. Halfway, they cancel to mud. */
  brow: number;
  /** How much of the stone is left as quiet, almost bare paper, 0 to 1. */
  bare: number;
  /** Ink slapped on from a brimming brush. */
  splashed: number;
  moss: number;
  /** Bushes that flower, green and redden with the year. */
  bushes: number;
  /** The height of the pines on its ridges, in pixels; 0 for none. */
  pines: number;
  /** Pigment densities. Much above 0.2, it turns into a Western watercolour. */
  ochre: number;
  indigo: number;
  /** How much of the season's colour lies on it. */
  turf: number;
}

const USUAL: RockHand = {
  cragSize: 88,
  tall: 3.2,
  lean: 0,
  blocky: 0.55,
  buds: 2,
  ink: 0.95,
  line: 4.2,
  wash: 1,
  dampness: 0.4,
  brow: 0.05,
  bare: 0.4,
  splashed: 0.5,
  moss: 0.7,
  bushes: 1,
  pines: 0,
  ochre: 0.14,
  indigo: 0.07,
  turf: 1,
};

export const HANDS = {
  /** Fan Kuan: sheer pillars pitted with raindrops, and thickets on their heads. */
  monumental: { ...USUAL, buds: 4, raindrop: 1.5, hemp: 0.4, rubbing: 0.4, joints: 0.4, moss: 1.7 },
  /** Dong Yuan: rounded earthen folds combed with long, slack threads. */
  hempFiber: {
    ...USUAL,
    tall: 1.7,
    blocky: 0,
    buds: 3,
    line: 3.6,
    wash: 0.7,
    splashed: 0,
    hemp: 3.4,
    moss: 1.6,
  },
  /** Ma Yuan: tilted slabs, hewn with the side of the brush. */
  axeCut: {
    ...USUAL,
    cragSize: 88,
    buds: 3,
    tall: 2.2,
    lean: 0.3,
    blocky: 0.9,
    line: 6,
    wash: 0.85,
    splashed: 0.2,
    axe: 1.6,
    hemp: 0.3,
    rubbing: 0.6,
    moss: 0.35,
  },
  /** Pools of ink and indigo run together, with little drawing. */
  splashedInk: {
    ...USUAL,
    tall: 1.5,
    blocky: 0,
    buds: 1,
    line: 2.8,
    wash: 1.2,
    dampness: 0.95,
    brow: 1,
    bare: 0.3,
    splashed: 1.5,
    hemp: 0.6,
    woods: 0.7,
    pines: 24,
    indigo: 0.24,
  },
  /** Limestone towers, dark with wet woods. */
  karst: {
    ...USUAL,
    cragSize: 60,
    tall: 2.6,
    blocky: 0.3,
    line: 3.6,
    dampness: 0.8,
    brow: 0.2,
    bare: 0.15,
    wash: 1.15,
    splashed: 1.5,
    hemp: 0.3,
    rubbing: 0.4,
    joints: 1,
    woods: 0.2,
    moss: 1.1,
    ochre: 0.06,
    indigo: 0.14,
  },
  /** The Yellow Mountains: clustered spindles, with pines in the cracks. */
  granite: {
    ...USUAL,
    cragSize: 58,
    tall: 4.4,
    lean: 0.04,
    blocky: 0.25,
    buds: 2.5,
    ink: 0.85,
    line: 3.6,
    brow: 0.15,
    hemp: 0.8,
    rubbing: 0.7,
    joints: 1,
    pines: 32,
    ochre: 0.17,
    indigo: 0.2,
  },
  /** Hongren: squared, flat-topped blocks in a thin dry line, with hardly any wash. */
  ironWire: {
    ...USUAL,
    tall: 2.2,
    blocky: 3,
    buds: 1,
    line: 3.8,
    wash: 0.4,
    dampness: 0.1,
    bare: 0.75,
    splashed: 0,
    joints: 1.2,
    rubbing: 0.5,
    moss: 0.2,
    bushes: 0,
    ochre: 0.07,
    turf: 0.35,
  },
  /** Squat stones at our feet, in a heavy line. */
  boulders: {
    ...USUAL,
    cragSize: 90,
    tall: 0.95,
    lean: 0.3,
    blocky: 0.9,
    ink: 1.05,
    line: 6.2,
    wash: 0.9,
    brow: 0,
    splashed: 0.2,
    hemp: 0.3,
    rubbing: 0.35,
    axe: 0.9,
    moss: 0.4,
    bushes: 0.5,
  },
} satisfies Record<string, RockHand>;

export type HandName = keyof typeof HANDS;

/** Laid over any hand for rock far off: mostly water, and hardly any drawing. */
export const PALE: Partial<RockHand> = {
  cragSize: 50,
  buds: 1,
  ink: 0.36,
  line: 2,
  wash: 1.7,
  dampness: 0.9,
  brow: 1,
  bare: 0,
  raindrop: 0,
  hemp: 0.3,
  axe: 0,
  rubbing: 0.3,
  joints: 0,
  bushes: 0,
  pines: 16,
  ochre: 0.02,
  indigo: 0.14,
};

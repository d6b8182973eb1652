import { type Random, randomStream } from '@mistleaf/almanac/chance/random';

import { anyAngle } from './geometry';
import { times } from './numbers';

/** Cells each way. It is a power of two, so that a bit mask wraps round it. */
const LATTICE = 256;

/** The way that the noise slopes at each corner of the lattice. */
function latticeSlopes(): { slopeX: Float32Array; slopeY: Float32Array } {
  const random = randomStream('noise');
  const angles = times(LATTICE * LATTICE, () => anyAngle(random));
  return {
    slopeX: Float32Array.from(angles, Math.cos),
    slopeY: Float32Array.from(angles, Math.sin),
  };
}

const { slopeX, slopeY } = latticeSlopes();

/** Smooth noise, about -1 to 1, one feature a unit. It repeats every `period`, a power of two. */
export function noise(x: number, y: number, period = LATTICE): number {
  const column = Math.floor(x);
  const row = Math.floor(y);
  const across = x - column;
  const down = y - row;
  const left = column & (period - 1);
  const right = (column + 1) & (period - 1);
  const top = (row & (period - 1)) * LATTICE;
  const bottom = ((row + 1) & (period - 1)) * LATTICE;
  const topLeft = slopeX[top + left] * across + slopeY[top + left] * down;
  const topRight = slopeX[top + right] * (across - 1) + slopeY[top + right] * down;
  const lowLeft = slopeX[bottom + left] * across + slopeY[bottom + left] * (down - 1);
  const lowRight = slopeX[bottom + right] * (across - 1) + slopeY[bottom + right] * (down - 1);
  const eased = across * across * (3 - 2 * across);
  const upper = topLeft + (topRight - topLeft) * eased;
  const lower = lowLeft + (lowRight - lowLeft) * eased;
  return 1.6 * (upper + (lower - upper) * down * down * (3 - 2 * down));
}

/** Noise of flat triangles, -1 to 1: what it displaces gets elbows instead of wobbles. */
export function kinked(x: number, y: number): number {
  const column = Math.floor(x);
  const row = Math.floor(y);
  const across = x - column;
  const down = y - row;
  const left = column & (LATTICE - 1);
  const right = (column + 1) & (LATTICE - 1);
  const top = (row & (LATTICE - 1)) * LATTICE;
  const bottom = ((row + 1) & (LATTICE - 1)) * LATTICE;
  const corner = across > down ? slopeX[top + right] : slopeX[bottom + left];
  return (
    slopeX[top + left] * (1 - Math.max(across, down)) +
    corner * Math.abs(across - down) +
    slopeX[bottom + right] * Math.min(across, down)
  );
}

/** A place in `noise` or `kinked`, up to `span` units along, so that each mark gets its own. */
export function noiseSeed(random: Random, span = 200): number {
  return random.between(0, span);
}

/** `fractal` is worked out once, as a square of this many samples each way. */
const TILE = 1024;
/** `fractal` repeats after this many units, both ways. */
const FRACTAL_PERIOD = 8;

function fractalTile(): Float32Array {
  const values = new Float32Array(TILE * TILE);
  for (let cells = FRACTAL_PERIOD, gain = 0.75; cells <= LATTICE; cells *= 2, gain *= 0.56) {
    for (let y = 0; y < TILE; y++) {
      const down = (y / TILE + 0.61) * cells;
      for (let x = 0; x < TILE; x++) {
        values[y * TILE + x] += gain * noise((x / TILE + 0.37) * cells, down, cells);
      }
    }
  }
  return values;
}

const tile = fractalTile();

/** Six octaves of noise at the cost of one, mostly within ±0.7. A unit is one large feature. */
export function fractal(x: number, y: number): number {
  const tileX = x * (TILE / FRACTAL_PERIOD);
  const tileY = y * (TILE / FRACTAL_PERIOD);
  const column = Math.floor(tileX);
  const row = Math.floor(tileY);
  const left = column & (TILE - 1);
  const right = (column + 1) & (TILE - 1);
  const top = (row & (TILE - 1)) * TILE;
  const bottom = ((row + 1) & (TILE - 1)) * TILE;
  const across = tileX - column;
  const upper = tile[top + left] + (tile[top + right] - tile[top + left]) * across;
  const lower = tile[bottom + left] + (tile[bottom + right] - tile[bottom + left]) * across;
  return upper + (lower - upper) * (tileY - row);
}

/** A place in `fractal`, so that each wash gets its own. */
export function fractalSeed(random: Random): number {
  return random.between(0, FRACTAL_PERIOD);
}

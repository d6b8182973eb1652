import type { Random } from '@mistleaf/almanac/chance/random';

import { type Deposit, scaled, veiled } from '../ink/deposit';
import type { Point } from '../ink/geometry';
import { inkOn, snowOn } from '../ink/marks';
import { type Mist, mistVeil } from '../ink/mist';
import { fractal } from '../ink/noise';
import { clamp, mix, smooth } from '../ink/numbers';
import { pulp } from '../ink/paper';
import { PAGE, softPlateOf } from '../ink/plate';
import type { Sheet } from '../ink/sheet';
import { dot } from '../ink/touches';
import { soak } from '../ink/wash';
import type { ElementBase } from '../scenes/element';

export interface PlantBase<Kind extends string> extends ElementBase<Kind> {
  /** Strength of ink, about 0.2 to 1.2. Unless given, it pales with distance. */
  tone?: number;
  mist?: Mist;
}

/** What one plant is painted with. */
export interface Hand {
  sheet: Sheet;
  random: Random;
  tone: number;
  /** Ink for lines, which snow leaves standing. */
  line: Deposit;
  /** Ink for washes, which snow mostly hides. */
  shade: Deposit;
  snow: Deposit;
  /** Puts any other deposit behind the plant's mist. */
  misted: (deposit: Deposit) => Deposit;
}

/** The strength of ink at the horizon, where 1 is that at our feet. */
const TONE_AT_HORIZON = 0.32;
/** The share of a wash's ink that still shows in snow. */
const SHADE_UNDER_SNOW = 0.55;

/** No brush is loaded evenly for long: marks come richer here and more watery there. */
const BRUSH_LOAD = softPlateOf(PAGE, (x, y) => Math.exp(0.8 * fractal(x / 70, y / 70)));

/** Makes marks uneven, as the load of the brush and the pulp of the paper do. */
export function mottled(deposit: Deposit): Deposit {
  return (index, amount) => deposit(index, amount * BRUSH_LOAD[index] * (1 + 0.16 * pulp[index]));
}

export function handFor(sheet: Sheet, plant: PlantBase<string>, random: Random): Hand {
  const veil = plant.mist && mistVeil(random.fork('mist'), PAGE, plant.mist);
  const misted = (deposit: Deposit): Deposit => (veil ? veiled(deposit, veil) : deposit);
  const tone = plant.tone ?? mix(1, TONE_AT_HORIZON, smooth(0.05, 0.8, plant.distance));
  return {
    sheet,
    random,
    tone,
    line: misted(mottled(inkOn(sheet))),
    shade: misted(mottled(inkOn(sheet, SHADE_UNDER_SNOW))),
    snow: misted(mottled(scaled(snowOn(sheet), tone * 0.85))),
    misted,
  };
}

/** The same hand with more water in the brush. */
export function thinned(hand: Hand, share: number): Hand {
  return { ...hand, tone: hand.tone * share, snow: scaled(hand.snow, Math.sqrt(share)) };
}

/** A share of the ink behind a crown. */
const MOST_INK_LIFTED = 0.45;

/** Pales whatever lies behind a crown, so that its twigs can be read against a dark hill. */
export function leaveAir(hand: Hand, points: readonly Point[], radius: number): void {
  const { ink, snowInk } = hand.sheet;
  const lift: Deposit = (index, amount) => {
    const kept = 1 - MOST_INK_LIFTED * clamp(amount);
    ink[index] *= kept;
    snowInk[index] *= kept;
  };
  soak(hand.misted(lift), { radius: Math.ceil(radius / 2), dampness: 2 }, (wet) => {
    for (const point of points) dot(hand.random, wet, point, { size: radius * 1.6, ink: 0.7 });
  });
}

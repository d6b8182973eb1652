import type { Random } from '@mistleaf/almanac/chance/random';

import { type Brush, stroke } from './brush';
import type { Deposit } from './deposit';
import { distanceBetween, type Point, toward, UP } from './geometry';
import { noise, noiseSeed } from './noise';
import { clamp, mix, smooth } from './numbers';
import { pulp, thirst, tooth } from './paper';
import { curve, shift } from './path';
import { boxAround, eachPixel } from './plate';
import { PRESSURE } from './pressure';

interface Dab extends Brush {
  angle: number;
  /** In pixels. */
  length: number;
}

/** A short, slightly bellied stroke about a point: a leaf, a petal, a level dot. */
export function dab(random: Random, deposit: Deposit, center: Point, touch: Dab): void {
  const { angle, length } = touch;
  const belly = toward(center, angle + UP, length * (0.08 + random.spread(0.07)));
  const path = [toward(center, angle, -length / 2), belly, toward(center, angle, length / 2)];
  stroke(random, deposit, curve(path, 0.25, 1), { pressure: PRESSURE.dab, ...touch });
}

interface Dot {
  /** Its width in pixels. */
  size: number;
  ink: number;
  angle?: number;
  /** Pixels of feathering. */
  wet?: number;
  /** Its length over its width. */
  stretch?: number;
}

/** One press of the brush's tip: an uneven blob, heavier at one end. Cheaper than a dab. */
export function dot(random: Random, deposit: Deposit, center: Point, touch: Dot): void {
  const { size, ink, angle = 0, wet = 0.5, stretch = 1.5 } = touch;
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  const radius = size / 2;
  const softness = 0.6 + wet * 0.5;
  const seed = noiseSeed(random);
  const reach = radius * Math.max(1, stretch) * 1.4 + wet * 2 + 1;
  eachPixel(boxAround([center], reach), (index, x, y) => {
    const along = ((x - center.x) * cosine + (y - center.y) * sine) / stretch;
    const weight = 1 + 0.3 * clamp(along / radius, -1, 1);
    const across = ((y - center.y) * cosine - (x - center.x) * sine) * weight;
    const edge = radius * (1 + 0.4 * noise((along / size) * 1.3 + seed, (across / size) * 1.3));
    const inset = edge - Math.sqrt(along * along + across * across) + thirst[index] * (0.4 + wet);
    if (inset > -softness) deposit(index, ink * weight * smooth(-softness, softness, inset), inset);
  });
}

interface AxeCut {
  /** The brush is set down on its side between these two points. */
  tip: Point;
  heel: Point;
  /** How far it is then dragged, in pixels each way. */
  drag: Point;
  ink: number;
  /** Dryness where it lands: 0.2 is full, and at 0.5 half the paper shows. */
  dry?: number;
}

/** The whole side of the brush set down, dragged and lifted: crisp at the head, frayed below. */
export function axeCut(random: Random, deposit: Deposit, cut: AxeCut): void {
  const { tip, heel, drag, ink, dry = 0.2 } = cut;
  const edge = { x: heel.x - tip.x, y: heel.y - tip.y };
  const area = edge.x * drag.y - edge.y * drag.x;
  if (Math.abs(area) < 4) return;
  const length = Math.hypot(drag.x, drag.y);
  const width = Math.abs(area) / length;
  const seed = noiseSeed(random);
  const bow = random.spread(0.25);
  const corners = [tip, heel, ...shift([tip, heel], drag.x, drag.y)];

  eachPixel(boxAround(corners, 4 + distanceBetween(tip, heel) * 0.6), (index, x, y) => {
    const offsetX = x - tip.x + thirst[index] * 0.9;
    const offsetY = y - tip.y + pulp[index] * 1.6;
    const along = (edge.x * offsetY - edge.y * offsetX) / area;
    const across = (offsetX * drag.y - offsetY * drag.x) / area + bow * along * along;
    if (across < 0 || across > 1 || along < 0 || along > 1) return;
    const bristle =
      0.5 +
      0.27 * noise(seed + across * width * 0.3, along * length * 0.02) +
      0.27 * noise(seed + across * width * 0.09, 50 + along * length * 0.011);
    const spent = along / (1 - 0.6 * across);
    const dryness = mix(dry, 0.75, spent * spent) + 0.22 * across ** 4;
    const contact = smooth(-0.07, 0.11, 0.55 * bristle + 0.225 + 0.17 * tooth[index] - dryness);
    const sides = smooth(0, 1.5, across * width) * smooth(0, 3, (1 - across) * width);
    const head = smooth(0, 1.6, along * length - (2 * across - 1) ** 4 * width * 0.18);
    const load = (1.3 - 0.8 * across) * (0.7 + 0.7 * Math.exp(-along * 6)) * (0.6 + 0.8 * bristle);
    deposit(index, ink * contact * sides * head * load);
  });
}

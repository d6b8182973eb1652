import type { Random } from '@mistleaf/almanac/chance/random';

import { type Facing, type Point, radiansOf, signOf } from '../../ink/geometry';
import { kinked, noiseSeed } from '../../ink/noise';
import { mix, smooth } from '../../ink/numbers';
import type { Sheet } from '../../ink/sheet';
import { DRAWING_SIZE, type Pose } from './drawing';
import type { Robe } from './washes';

/** What a scene may say of any figure. */
export interface Figure {
  /** Where its feet, its floor or its waterline is. */
  at: Point;
  /** Pixels for 100 units of its drawing. */
  size: number;
  facing?: Facing;
  /** In degrees, clockwise. */
  tilt?: number;
  /** The strength of its ink, where 1 is full. Unless given, it pales with distance. */
  tone?: number;
  robe?: Robe;
  /** Whether it has a lantern, which is lit at night. */
  lantern?: boolean;
}

/** The painter's hand, held over one drawing. */
export interface Hand {
  sheet: Sheet;
  random: Random;
  /** Where a point of the drawing lands on the page. */
  place: (point: Point) => Point;
  /** Pixels for one unit of the drawing. */
  scale: number;
  tone: number;
  robe: Robe;
  /** The names of parts that are not painted. */
  leftOut: string[];
}

/** How far the hand strays from a drawing. The parts stray together, so that they stay joined. */
const FREEDOM = { swayUnits: 0.9, swayLength: 19, stretch: 0.03, tiltDegrees: 0.7 };
/** The strength of ink at the horizon, where 1 is that at our feet. */
const TONE_AT_HORIZON = 0.35;

function swayed(hand: Hand): Hand {
  const seed = noiseSeed(hand.random);
  const { swayUnits, swayLength } = FREEDOM;
  const place = ({ x, y }: Point): Point =>
    hand.place({
      x: x + swayUnits * kinked(x / swayLength + seed, y / swayLength),
      y: y + swayUnits * kinked(x / swayLength, y / swayLength + seed) * 0.7,
    });
  return { ...hand, place };
}

/** The hand moved to a new origin within its drawing. */
export function posed(hand: Hand, origin: Point, { scale = 1, stretch = 1, tilt = 0 }: Pose): Hand {
  const cosine = scale * Math.cos(radiansOf(tilt));
  const sine = scale * Math.sin(radiansOf(tilt));
  const place = ({ x, y }: Point): Point =>
    hand.place({
      x: origin.x + x * stretch * cosine - y * sine,
      y: origin.y + x * stretch * sine + y * cosine,
    });
  return { ...hand, place, scale: hand.scale * scale };
}

export function handFor(sheet: Sheet, figure: Figure, random: Random): Hand {
  const overPage: Hand = {
    sheet,
    random,
    place: (point) => point,
    scale: 1,
    tone: figure.tone ?? mix(1, TONE_AT_HORIZON, smooth(0.3, 1, sheet.distance)),
    robe: figure.robe ?? 'white',
    leftOut: figure.lantern ? [] : ['lantern'],
  };
  const pose = {
    scale: figure.size / DRAWING_SIZE,
    stretch: signOf(figure.facing ?? 'right') * (1 + random.spread(FREEDOM.stretch)),
    tilt: (figure.tilt ?? 0) + random.spread(FREEDOM.tiltDegrees),
  };
  return swayed(posed(overPage, figure.at, pose));
}

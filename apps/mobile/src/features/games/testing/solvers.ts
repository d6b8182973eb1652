// Players for the tests. Each takes a dealt game and gives the moves that it would make.
import { randomStream } from '@mistleaf/almanac/chance/random';
import { TERM_LONGITUDES } from '@mistleaf/almanac/solarTerms/solarTerms';

import { indices, stepsBetween } from '../board/grid';
import { fiveStones } from '../fiveStones/fiveStones';
import { replyTo } from '../fiveStones/reply';
import { lanternsOut } from '../lanternsOut/lanternsOut';
import { DIRECTIONS, moonMerge } from '../moonMerge/moonMerge';
import { slidingLandscape } from '../slidingLandscape/slidingLandscape';
import { after, movesToTheEnd } from './playing';

export function solvePairs({ stampIds }) {
  return indices(stampIds.length).sort((one, other) => stampIds[one] - stampIds[other]);
}

/** Searches on from whichever tray looks nearest to whole. Gives no moves if there is no way. */
export function solveTray(dealt) {
  const byDistance = [[{ tray: dealt, moves: [] }]];
  const seen = new Set();
  const takeNearest = () => byDistance.find((ways) => ways?.length > 0)?.shift();
  for (let way = takeNearest(); way; way = takeNearest()) {
    if (slidingLandscape.endingOf(way.tray)) return way.moves;
    for (const cell of indices(9)) {
      const tray = slidingLandscape.play(way.tray, cell);
      if (seen.has(tray.tiles.join())) continue;
      seen.add(tray.tiles.join());
      const distance = tray.tiles.reduce((sum, tile, at) => sum + stepsBetween(tile, at, 3), 0);
      (byDistance[distance] ??= []).push({ tray, moves: [...way.moves, cell] });
    }
  }
  return [];
}

/** Starts with these taps in the top row, then taps under each lantern that is still lit. */
function chaseDown(street, topTaps) {
  const taps = [...topTaps];
  let now = after(lanternsOut, street, taps);
  for (const cell of indices(20)) {
    if (!now.lit[cell]) continue;
    taps.push(cell + 5);
    now = lanternsOut.play(now, cell + 5);
  }
  return lanternsOut.endingOf(now) ? [taps] : [];
}

/** The shortest answer. The top row's taps decide the rest, so it tries all 32 sets of them. */
export function solveStreet(street) {
  const topRows = indices(32).map((bits) => indices(5).filter((cell) => bits & (1 << cell)));
  const answers = topRows.flatMap((topTaps) => chaseDown(street, topTaps));
  return answers.sort((one, other) => one.length - other.length)[0] ?? [];
}

function fewestMoonsWithin(sky, slides) {
  if (slides === 0) return sky.moons.length;
  return Math.min(
    ...DIRECTIONS.map((way) => fewestMoonsWithin(moonMerge.play(sky, way), slides - 1)),
  );
}

/** Tries three slides ahead, and keeps the sky as empty as it can. */
export function solveSky(dealt) {
  return movesToTheEnd(moonMerge, dealt, (sky) => {
    const open = DIRECTIONS.filter((way) => moonMerge.play(sky, way) !== sky);
    const crowds = open.map((way) => fewestMoonsWithin(moonMerge.play(sky, way), 2));
    return [open[crowds.indexOf(Math.min(...crowds))]];
  });
}

/** Plays black as the phone would, which wins some matches and loses others. */
export function mirrorThePhone(dealt) {
  const random = randomStream('black');
  const opposite = { black: 'white', white: 'black' };
  return movesToTheEnd(fiveStones, dealt, ({ stones }) => {
    const swapped = stones.map((stone) => opposite[stone] ?? null);
    const point = replyTo(swapped, random);
    return [point, point];
  });
}

/** The shortest answer, as taps on posts: two to a move. */
export function solveYard({ stacks }) {
  const postOf = new Map(stacks.flatMap((stack, post) => stack.map((roof) => [roof, post])));

  function gather(roof, to) {
    if (roof === 0) return [];
    const from = postOf.get(roof);
    if (from === to) return gather(roof - 1, to);
    const spare = indices(3).find((post) => post !== from && post !== to);
    postOf.set(roof, to);
    return [...gather(roof - 1, spare), from, to, ...gather(roof - 1, to)];
  }

  return gather(5, 2);
}

export function solveYear({ hands }) {
  return hands.flatMap((hand) => TERM_LONGITUDES.filter((term) => hand.includes(term)));
}

import fc from 'fast-check';

/** Checks something of many deals, from seeds like those that a phone gives. */
export function forEveryDeal(rules, check, numRuns = 200) {
  const property = fc.property(fc.uuid(), (seed) => void check(rules.deal(seed)));
  fc.assert(property, { numRuns });
}

export function after(rules, state, moves) {
  return moves.reduce((now, move) => rules.play(now, move), state);
}

/** The moves of a whole game. `choose` gives the next few from any state. */
export function movesToTheEnd(rules, state, choose) {
  const moves = [];
  let now = state;
  while (!rules.endingOf(now)) {
    const next = choose(now);
    moves.push(...next);
    now = after(rules, now, next);
  }
  return moves;
}

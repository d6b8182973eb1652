/** A seeded stream of chance. */
export interface Random {
  between(low: number, high: number): number;
  /** Bell-shaped scatter about 0, never beyond three deviations. */
  spread(deviation: number): number;
  chance(odds: number): boolean;
  sign(): 1 | -1;
  pick<Item>(items: readonly Item[]): Item;
  /** A stream of its own for one part, the same however much of this one has been used. */
  fork(name: string | number): Random;
}

/** FNV-1a. */
function hashOf(text: string): number {
  let hash = 0x811c9dc5;
  for (let place = 0; place < text.length; place++) {
    hash = Math.imul(hash ^ text.charCodeAt(place), 0x01000193);
  }
  return hash;
}

export function randomStream(seed: string): Random {
  let state = hashOf(seed);

  /** Mulberry32. */
  function next(): number {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  }

  return {
    between: (low, high) => low + next() * (high - low),
    spread: (deviation) => (next() + next() + next() - 1.5) * 2 * deviation,
    chance: (odds) => next() < odds,
    sign: () => (next() < 0.5 ? -1 : 1),
    pick: (items) => items[Math.floor(next() * items.length)],
    fork: (name) => randomStream(`${seed}/${name}`),
  };
}

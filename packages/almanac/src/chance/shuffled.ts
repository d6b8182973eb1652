import type { Random } from './random';

/** Fisher–Yates, on a copy. */
export function shuffled<Item>(items: readonly Item[], random: Random): Item[] {
  const order = [...items];
  for (let last = order.length - 1; last > 0; last--) {
    const other = Math.floor(random.between(0, last + 1));
    [order[last], order[other]] = [order[other], order[last]];
  }
  return order;
}

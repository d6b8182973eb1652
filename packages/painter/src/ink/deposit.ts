import type { Plate } from './plate';

/** Receives a mark one pixel at a time. `inset` is the pixel's distance inside the mark's edge. */
export type Deposit = (index: number, amount: number, inset?: number) => void;

/** Adds marks to one plate. */
export function into(plate: Plate, strength = 1): Deposit {
  return (index, amount) => {
    plate[index] += amount * strength;
  };
}

/** Thins marks by a plate of 0 to 1: mist that the brush skips, or a form that it keeps within. */
export function veiled(deposit: Deposit, veil: Plate): Deposit {
  return (index, amount, inset) => {
    if (veil[index] > 0) deposit(index, amount * veil[index], inset);
  };
}

export function scaled(deposit: Deposit, strength: number): Deposit {
  return (index, amount, inset) => deposit(index, amount * strength, inset);
}

/** One mark that lands in several places. */
export function together(...deposits: Deposit[]): Deposit {
  return (index, amount, inset) => {
    for (const deposit of deposits) deposit(index, amount, inset);
  };
}

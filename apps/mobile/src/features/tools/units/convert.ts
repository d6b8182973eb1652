import type { Unit } from './units';

/** Past these digits a double's arithmetic is noise, which would make 32 °F a hair off 0 °C. */
const SURE_DIGITS = 14;
const SHOWN_DIGITS = 7;

export function convert(amount: number, from: Unit, to: Unit): number {
  const fromZero = ((amount + (from.zero ?? 0)) * from.size) / to.size;
  return Number(fromZero.toPrecision(SURE_DIGITS)) - (to.zero ?? 0);
}

export function isBelowAbsoluteZero(amount: number, { zero }: Unit): boolean {
  return zero !== undefined && amount < -zero;
}

/** As in "−12 345.68". Thousands are set apart by spaces, which no reader takes for a decimal mark. */
export function amountLabel(amount: number): string {
  if (amount === 0) return '0';
  const size = Math.abs(amount);
  const wholeDigits = Math.floor(Math.log10(size)) + 1;
  const [whole, fraction = ''] = size.toFixed(Math.max(0, SHOWN_DIGITS - wholeDigits)).split('.');
  const grouped = whole.length > 4 ? whole.replace(/\B(?=(?:\d{3})+$)/g, '\u00a0') : whole;
  return `${amount < 0 ? '−' : ''}${grouped}.${fraction}`.replace(/\.?0*$/, '');
}

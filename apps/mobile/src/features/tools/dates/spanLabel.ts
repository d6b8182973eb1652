import { en } from '../../../locales/en';

const UNITS = ['years', 'months', 'weeks', 'days'] as const;

/** As in "2 years, 3 days". A unit with nothing in it is left out. */
export function spanLabel(span: Partial<Record<(typeof UNITS)[number], number>>): string {
  const parts = UNITS.flatMap((unit) => (span[unit] ? [en.spans[unit](span[unit])] : []));
  return parts.length > 0 ? parts.join(', ') : en.spans.days(0);
}

import type { AgendaItem } from '@mistleaf/almanac/agenda/agendaItem';

/** The most that a cell shows, or a screen reader says, of one day. */
const MOST_PREVIEWED = 6;

export interface PlanPreview {
  first: AgendaItem[];
  /** How many the day has in all. */
  count: number;
}

export function previewOf(items: AgendaItem[]): PlanPreview {
  return { first: items.slice(0, MOST_PREVIEWED), count: items.length };
}

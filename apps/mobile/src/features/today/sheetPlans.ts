import type { AgendaItem } from '@mistleaf/almanac/agenda/agendaItem';
import type { Time } from '@mistleaf/almanac/days/wallClock';

/** The page has room for few plans, so it leaves out classes, and what has ended goes last. */
export function sheetPlans(agenda: AgendaItem[], now: Time): AgendaItem[] {
  const plans = agenda.filter(({ kind }) => kind !== 'class');
  // A plan that runs until midnight ends at 00:00, which sorts before its start.
  const hasEnded = ({ startTime, endTime }: AgendaItem): boolean =>
    endTime !== null && endTime < now && (startTime === null || startTime <= endTime);
  return [...plans.filter((plan) => !hasEnded(plan)), ...plans.filter(hasEnded)];
}

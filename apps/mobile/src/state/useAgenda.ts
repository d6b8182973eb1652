import { agendaFor } from '@mistleaf/almanac/agenda/agendaFor';
import type { AgendaItem, TodoItem } from '@mistleaf/almanac/agenda/agendaItem';
import type { Day } from '@mistleaf/almanac/days/day';
import type { DayRange } from '@mistleaf/almanac/days/ranges';
import { useMemo } from 'react';

import { setTodoDone } from './setTodoDone';
import { useLargeTable } from './useLargeTable';
import { usePhoneItems } from './usePhoneItems';
import { useSettings, useStores, useTable, useToday } from './useStores';

/** What is on each day of a range. */
export function useAgenda({ from, to }: DayRange): Map<Day, AgendaItem[]> {
  const events = useLargeTable('events');
  const todos = useLargeTable('todos');
  const timetables = useTable('timetables');
  const slots = useTable('slots');
  const phoneItems = usePhoneItems({ from, to });
  const { lunarCalendar } = useSettings();
  const today = useToday();

  return useMemo(() => {
    const plans = { events, todos, timetables, slots, phoneItems };
    return agendaFor(plans, { from, to }, { lunarCalendar, today });
  }, [events, todos, timetables, slots, phoneItems, from, to, lunarCalendar, today]);
}

export function useDayAgenda(day: Day): AgendaItem[] {
  return useAgenda({ from: day, to: day }).get(day) ?? [];
}

export function useTodoTick(): (item: TodoItem, done: boolean) => void {
  const stores = useStores();
  return ({ todo, dueDay }, done) => setTodoDone(stores, { id: todo.id, dueDay, done });
}

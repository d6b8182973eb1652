import type { Day } from '@mistleaf/almanac/days/day';
import { isWithin, type DayRange } from '@mistleaf/almanac/days/ranges';
import { useState } from 'react';

import { useFormats } from '../../locales/useFormats';
import type { CalendarView, TabRoutes } from '../../routes/routes';
import { useToday } from '../../state/useStores';
import { viewRangeOf, stepView, type Direction } from './viewRanges';

/** The month, week or year on show, and the ways to change it. */
export interface ShownRange {
  view: CalendarView;
  /** The day that stays in sight when the view changes. */
  day: Day;
  range: DayRange;
  show: (view: CalendarView, day: Day) => void;
  showToday: () => void;
  setView: (view: CalendarView) => void;
  step: (direction: Direction) => void;
}

export function useShownRange(params: TabRoutes['Calendar']): ShownRange {
  const today = useToday();
  const { weekStart } = useFormats();
  const [view, setView] = useState(params?.view ?? 'month');
  // Null while the calendar is on today, so that it follows when the day changes.
  const [awayOn, setAwayOn] = useState<Day | null>(null);
  const day = awayOn ?? today;

  // Each navigation brings a new object, even when it asks for the same view as the last one.
  const [seenParams, setSeenParams] = useState(params);
  if (params && params !== seenParams) {
    setSeenParams(params);
    show(params.view, today);
  }

  function show(newView: CalendarView, newDay: Day): void {
    setView(newView);
    setAwayOn(isWithin(today, viewRangeOf(newView, newDay, weekStart)) ? null : newDay);
  }

  return {
    view,
    day,
    range: viewRangeOf(view, day, weekStart),
    show,
    showToday: () => setAwayOn(null),
    setView,
    step: (direction) => show(view, stepView(view, day, direction)),
  };
}

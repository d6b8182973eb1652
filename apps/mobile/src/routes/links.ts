import { isDay, type Day } from '@mistleaf/almanac/days/day';
import { CommonActions, type NavigationAction } from '@react-navigation/native';

import type { Routes } from './routes';

const SCHEME = 'mistleaf://';

/** The links with which widgets and alerts open a screen. */
export const linkTo = {
  today: `${SCHEME}today`,
  month: `${SCHEME}month`,
  week: `${SCHEME}week`,
  timetables: `${SCHEME}timetables`,
  place: `${SCHEME}place`,
  quickAdd: `${SCHEME}quick-add`,
  day: (day: Day): string => `${SCHEME}day/${day}`,
  timetable: (id: string): string => `${SCHEME}timetable/${id}`,
};

function open<Name extends keyof Routes>(name: Name, params?: Routes[Name]): NavigationAction {
  return CommonActions.navigate(name, params, { pop: true });
}

/**
 * A day opens over an editor rather than closing it. An alert can be tapped while a picker is open,
 * and iOS would then fail to show the editor's question, and take no more touches.
 */
function openDay(day: Day): NavigationAction {
  return CommonActions.navigate('DayList', { day });
}

/** Any app can send a link, so one that we do not know does nothing. */
export function actionFor(link: string): NavigationAction | null {
  const detail = link.slice(link.lastIndexOf('/') + 1);
  switch (link) {
    case linkTo.today:
      return open('Tabs', { screen: 'Today' });
    case linkTo.month:
      return open('Tabs', { screen: 'Calendar', params: { view: 'month' } });
    case linkTo.week:
      return open('Tabs', { screen: 'Calendar', params: { view: 'week' } });
    case linkTo.timetables:
      return open('Tabs', { screen: 'Timetables' });
    case linkTo.place:
      return open('Place');
    case linkTo.quickAdd:
      return open('QuickAdd');
    case linkTo.day(detail):
      return isDay(detail) ? openDay(detail) : null;
    case linkTo.timetable(detail):
      return open('TimetableEditor', { timetableId: detail });
    default:
      return null;
  }
}

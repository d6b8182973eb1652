import { localDayOf } from '@mistleaf/almanac/days/day';
import { monthGridRange } from '@mistleaf/almanac/days/ranges';
import type { WidgetTaskHandlerProps } from 'react-native-android-widget';

import type { Stores } from '../state/stores';
import { keepWidgetsDrawn } from './redraws';
import { answerTap } from './taps';
import { drawWidget, WIDGET_KINDS } from './widgetKinds';

async function refreshSources(stores: Stores, widgetName: string): Promise<void> {
  const { reads } = WIDGET_KINDS[widgetName];
  const today = localDayOf(stores.services.clock.now());
  const shownDays = monthGridRange(today, stores.records.settings().weekStart);
  if (reads.includes('holidayYears')) await stores.refreshHolidays(shownDays);
  if (reads.includes('forecasts')) await stores.refreshWeather();
}

async function carryOut(stores: Stores, task: WidgetTaskHandlerProps): Promise<void> {
  const { widgetAction, widgetInfo } = task;
  if (widgetAction === 'WIDGET_DELETED') {
    return stores.records.remove('widgetChoices', `${widgetInfo.widgetId}`);
  }
  if (widgetAction === 'WIDGET_CLICK') answerTap(stores, task);
  // Drawn first from what is saved, so that a slow forecast never leaves the widget blank.
  task.renderWidget(drawWidget(stores, widgetInfo));
  await refreshSources(stores, widgetInfo.widgetName);
}

/** Call once at start-up, which for a widget's task may be with no screen at all. */
export function connectWidgets(stores: Stores): void {
  const { records, services } = stores;
  const redrawOutdated = keepWidgetsDrawn(stores);

  services.homeScreen.onTask(async (task) => {
    await records.load();
    if (records.getState().status !== 'ready') {
      return task.renderWidget(drawWidget(stores, task.widgetInfo));
    }
    await carryOut(stores, task);
    // The system may stop the app as soon as the task ends, so nothing is left for later.
    await records.save();
    await redrawOutdated();
  });
}

// The library numbers a widget's tap areas by the clock, so two of them can cancel each other.
// Each widget therefore has one tap area, its card. Every other tap is a whole row of a ListWidget.
import { DaySchema } from '@mistleaf/almanac/days/schemas';
import type { ClickActionProps, WidgetTaskHandlerProps } from 'react-native-android-widget';
import * as v from 'valibot';

import { setTodoDone } from '../state/setTodoDone';
import type { Stores } from '../state/stores';

/** Each names the state to reach, so a tap on a stale picture, or a second tap, does no harm. */
const RequestSchema = v.variant('kind', [
  v.object({
    kind: v.literal('setDone'),
    id: v.string(),
    dueDay: v.nullish(DaySchema, null),
    done: v.boolean(),
  }),
  v.object({ kind: v.literal('showTimetable'), timetableId: v.string() }),
]);

export function opens(link: string): ClickActionProps {
  return { clickAction: 'OPEN_URI', clickActionData: { uri: link } };
}

/** A tap that is answered on the home screen, without opening the app. */
export function requests(request: v.InferOutput<typeof RequestSchema>): ClickActionProps {
  return { clickAction: 'REQUEST', clickActionData: request };
}

export function answerTap(
  stores: Stores,
  { clickActionData, widgetInfo }: WidgetTaskHandlerProps,
): void {
  const { records } = stores;
  const { success, output: request } = v.safeParse(RequestSchema, clickActionData);
  if (!success) return;
  if (request.kind === 'setDone') return setTodoDone(stores, request);

  const { timetableId } = request;
  if (!records.rows('timetables').some(({ id }) => id === timetableId)) return;
  records.put('widgetChoices', { widgetId: widgetInfo.widgetId, timetableId });
}

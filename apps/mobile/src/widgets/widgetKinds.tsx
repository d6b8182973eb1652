import type { ReactElement } from 'react';
import type { WidgetInfo } from 'react-native-android-widget';

import { en } from '../locales/en';
import { linkTo } from '../routes/links';
import type { Stores } from '../state/stores';
import type { TableName } from '../state/tables';
import { MessageCard } from './parts/Message';
import { snapshotOf, type SnapshotProps } from './snapshot';
import { ClassesWidget } from './views/ClassesWidget';
import { DateWidget } from './views/DateWidget';
import { MonthWidget } from './views/MonthWidget';
import { PaintingWidget } from './views/PaintingWidget';
import { PlansWidget } from './views/PlansWidget';
import { SunWidget } from './views/SunWidget';
import { TimetableWidget } from './views/TimetableWidget';
import { WeekWidget } from './views/WeekWidget';

interface WidgetKind {
  View: (props: SnapshotProps) => ReactElement;
  /** A change to one of these tables redraws it. */
  reads: TableName[];
}

/** By the names in widgets.json. */
export const WIDGET_KINDS: Record<string, WidgetKind> = {
  DateWidget: { View: DateWidget, reads: ['settings', 'holidayYears'] },
  SunWidget: { View: SunWidget, reads: ['settings'] },
  PlansWidget: { View: PlansWidget, reads: ['settings', 'holidayYears', 'events', 'todos'] },
  PaintingWidget: { View: PaintingWidget, reads: ['settings', 'holidayYears', 'forecasts'] },
  MonthWidget: { View: MonthWidget, reads: ['settings', 'holidayYears', 'events', 'todos'] },
  WeekWidget: { View: WeekWidget, reads: ['settings', 'holidayYears', 'events', 'todos'] },
  ClassesWidget: { View: ClassesWidget, reads: ['settings', 'timetables', 'slots'] },
  TimetableWidget: {
    View: TimetableWidget,
    reads: ['settings', 'timetables', 'slots', 'widgetChoices'],
  },
};

export function drawWidget(stores: Stores, widget: WidgetInfo): ReactElement {
  const snapshot = snapshotOf(stores, widget);
  const { View } = WIDGET_KINDS[widget.widgetName];
  if (snapshot.status === 'ready') return <View snapshot={snapshot} />;

  const { title } = snapshot.status === 'newer' ? en.trouble.newer : en.trouble.unreadable;
  return (
    <MessageCard snapshot={snapshot} title={title} hint={en.widgets.openApp} link={linkTo.today} />
  );
}

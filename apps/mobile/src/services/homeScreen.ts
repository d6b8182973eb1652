import type { ReactElement } from 'react';
import type { WidgetInfo, WidgetTaskHandler } from 'react-native-android-widget';

export interface HomeScreen {
  /** Names the one function that is called when a widget is added, resized, due, tapped or removed. */
  onTask(handler: WidgetTaskHandler): void;
  /** Calls `draw` for each widget of this name that is placed, and shows what it returns. */
  redraw(widgetName: string, draw: (widget: WidgetInfo) => ReactElement): Promise<void>;
}

import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';

import type { HomeScreen } from '../services/homeScreen';

/** On iOS the library loads no native code: no task ever comes, and no widget is ever placed. */
export const phoneHomeScreen: HomeScreen = {
  onTask: registerWidgetTaskHandler,
  redraw: (widgetName, renderWidget) => requestWidgetUpdate({ widgetName, renderWidget }),
};

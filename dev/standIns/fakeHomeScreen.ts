import type { Size } from '@mistleaf/mobile/src/components/layout/useMeasuredSize';
import type { HomeScreen } from '@mistleaf/mobile/src/services/homeScreen';
import type {
  WidgetInfo,
  WidgetRepresentation,
  WidgetTaskHandler,
  WidgetTaskHandlerProps,
} from 'react-native-android-widget';

import { signal } from './signal';
import { nodesIn, textsIn, treeOf, type WidgetNode } from './widgetTree';

/** A widget on the home screen. Whatever starts a task resolves when that task has ended. */
export interface PlacedWidget {
  info: WidgetInfo;
  tree: WidgetNode;
  drawCount: number;
  /** The link that the last tap opened. */
  opened: string | null;
  texts: () => string[];
  show: (drawing: WidgetRepresentation) => void;
  onChange: (listener: () => void) => () => void;
  /** Plays the system: its timer, a resize or a removal. */
  send: (action: WidgetTaskHandlerProps['widgetAction'], tapped?: WidgetNode) => Promise<void>;
  press: (node: WidgetNode) => Promise<void>;
  /** Presses the innermost tap area that holds this text. */
  tap: (text: string) => Promise<void>;
}

interface FakeHomeScreen extends HomeScreen {
  place: (widgetName: string, size?: Size) => Promise<PlacedWidget>;
}

const SCREEN = { screenWidthDp: 390, screenHeightDp: 844, density: 3, densityDpi: 480 };

const UNDRAWN: WidgetNode = { type: 'FrameLayoutWidget', props: {}, children: [] };

function placedWidget(info: WidgetInfo, runTask: WidgetTaskHandler): PlacedWidget {
  const changes = signal<void>();
  const widget: PlacedWidget = {
    info,
    tree: UNDRAWN,
    drawCount: 0,
    opened: null,
    texts: () => textsIn(widget.tree),
    onChange: changes.listen,
    show(drawing) {
      widget.tree = treeOf('light' in drawing ? drawing.light : drawing);
      widget.drawCount += 1;
      changes.send();
    },
    send: (widgetAction, tapped) =>
      runTask({
        widgetInfo: info,
        widgetAction,
        clickAction: tapped?.props.clickAction,
        // On a phone the data comes back by way of JSON.
        clickActionData: JSON.parse(JSON.stringify(tapped?.props.clickActionData ?? {})),
        renderWidget: widget.show,
      }),
    async press(node) {
      if (node.props.clickAction !== 'OPEN_URI') return widget.send('WIDGET_CLICK', node);
      widget.opened = String(node.props.clickActionData?.uri);
      changes.send();
    },
    tap(text) {
      const areas = nodesIn(widget.tree).filter(({ props }) => props.clickAction);
      const area = areas.filter((node) => textsIn(node).includes(text)).at(-1);
      if (!area) throw new Error(`"${text}" is not among: ${widget.texts().join(' | ')}`);
      return widget.press(area);
    },
  };
  return widget;
}

/** A launcher. Its widgets outlive the app, and their tasks go to the handler named last. */
export function fakeHomeScreen(): FakeHomeScreen {
  const placed = new Map<number, PlacedWidget>();
  let handler: WidgetTaskHandler | null = null;
  let lastId = 0;

  async function runTask(task: WidgetTaskHandlerProps): Promise<void> {
    if (!handler) throw new Error('The app has named no task handler.');
    if (task.widgetAction === 'WIDGET_DELETED') placed.delete(task.widgetInfo.widgetId);
    await handler(task);
  }

  return {
    onTask(newHandler) {
      handler = newHandler;
    },
    async redraw(widgetName, draw) {
      for (const widget of placed.values()) {
        if (widget.info.widgetName === widgetName) widget.show(draw(widget.info));
      }
    },
    async place(widgetName, size = { width: 330, height: 300 }) {
      lastId += 1;
      const widget = placedWidget(
        { ...size, widgetName, widgetId: lastId, screenInfo: SCREEN },
        runTask,
      );
      placed.set(lastId, widget);
      await widget.send('WIDGET_ADDED');
      return widget;
    },
  };
}

import { FONT_FILES } from '@mistleaf/mobile/src/theme/fontFiles';
import { FONT } from '@mistleaf/mobile/src/theme/tokens';
import { useFonts } from 'expo-font';
import { useSyncExternalStore, type CSSProperties, type ReactElement } from 'react';

import type { PlacedWidget } from '../standIns/fakeHomeScreen';
import { AndroidView } from './AndroidView';

/** One kind of widget, placed at several sizes. The first is the size at which it is added. */
export interface Shelf {
  label: string;
  widgets: PlacedWidget[];
}

export function Gallery({ shelves }: { shelves: Shelf[] }): ReactElement | null {
  const [fontsLoaded] = useFonts(FONT_FILES);
  if (!fontsLoaded) return null;
  return (
    <main style={styles.wallpaper}>
      {shelves.map(({ label, widgets }) => (
        <section key={label}>
          <h2 style={styles.label}>{label}</h2>
          <div style={styles.shelf}>
            {widgets.map((widget) => (
              <Exhibit key={widget.info.widgetId} widget={widget} />
            ))}
          </div>
        </section>
      ))}
    </main>
  );
}

function Exhibit({ widget }: { widget: PlacedWidget }): ReactElement {
  const tree = useSyncExternalStore(widget.onChange, () => widget.tree);
  const opened = useSyncExternalStore(widget.onChange, () => widget.opened);
  const { widgetName, width, height } = widget.info;
  return (
    <figure style={{ margin: 0, width }}>
      <div data-testid={widgetName} style={{ position: 'relative', height, cursor: 'pointer' }}>
        <AndroidView node={tree} flow="STACKED" onPress={widget.press} />
      </div>
      <figcaption style={styles.caption}>
        {opened ? `Opens ${opened}` : `${width} × ${height}`}
      </figcaption>
    </figure>
  );
}

const styles = {
  wallpaper: {
    flex: 1,
    display: 'flex',
    flexWrap: 'wrap',
    alignContent: 'flex-start',
    gap: '8px 48px',
    padding: 16,
    overflow: 'auto',
    background: '#56626B',
    color: '#FFFFFF',
    fontFamily: FONT.regular,
  },
  label: { margin: '8px 0', fontSize: 14, lineHeight: '20px', fontWeight: 'normal' },
  shelf: { display: 'flex', flexWrap: 'wrap', gap: 16 },
  caption: { fontSize: 11, lineHeight: '20px', overflowWrap: 'anywhere' },
} satisfies Record<string, CSSProperties>;

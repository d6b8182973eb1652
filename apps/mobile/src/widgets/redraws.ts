import type { RecordsState } from '../state/records';
import type { Stores } from '../state/stores';
import { drawWidget, WIDGET_KINDS } from './widgetKinds';

/** Changes this close together share one redraw. */
const QUIET_MS = 1000;

const ALL_NAMES = Object.keys(WIDGET_KINDS);

function namesOutdatedBy(state: RecordsState, before: RecordsState): string[] {
  // The first load changes nothing: the widgets were drawn from the same saved data.
  if (before.status === 'loading') return [];
  if (state.saveFailed !== before.saveFailed) return ALL_NAMES;
  return ALL_NAMES.filter((name) =>
    WIDGET_KINDS[name].reads.some((table) => state.tables[table] !== before.tables[table]),
  );
}

/** Redraws widgets soon after their data changes. Returns a function that ends the wait. */
export function keepWidgetsDrawn(stores: Stores): () => Promise<void> {
  const { records, services } = stores;
  const outdated = new Set<string>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function redrawOutdated(): Promise<void> {
    clearTimeout(timer);
    const names = [...outdated];
    outdated.clear();
    await Promise.all(
      names.map((name) => services.homeScreen.redraw(name, (widget) => drawWidget(stores, widget))),
    );
  }

  records.subscribe((state, before) => {
    namesOutdatedBy(state, before).forEach((name) => outdated.add(name));
    clearTimeout(timer);
    if (outdated.size > 0) timer = setTimeout(redrawOutdated, QUIET_MS);
  });

  // The home screen is about to be seen, and Android stops an app's timers once it is behind.
  services.foreground.onChange((inFront) => {
    if (inFront || records.getState().status === 'loading') return;
    ALL_NAMES.forEach((name) => outdated.add(name));
    void redrawOutdated();
  });

  return redrawOutdated;
}

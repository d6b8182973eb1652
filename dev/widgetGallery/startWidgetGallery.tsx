import type { Size } from '@mistleaf/mobile/src/components/layout/useMeasuredSize';
import type { Services } from '@mistleaf/mobile/src/services/services';
import { createStores } from '@mistleaf/mobile/src/state/stores';
import { connectWidgets } from '@mistleaf/mobile/src/widgets/connectWidgets';
import nativeList from '@mistleaf/mobile/widgets.json';
import { registerRootComponent } from 'expo';

import { fakeHomeScreen } from '../standIns/fakeHomeScreen';
import { Gallery, type Shelf } from './Gallery';

type NativeWidget = (typeof nativeList.widgets)[number];

/** A launcher's grid on a usual phone, in dp. */
const CELL = { width: 88, height: 108, gap: 16, columns: 4 };

function sizeOfCells(columns: number, rows: number): Size {
  return { width: columns * CELL.width - CELL.gap, height: rows * CELL.height - CELL.gap };
}

/** As it is added, at its smallest, and across the screen a row shorter and a row taller. */
function sizesOf({ targetCellWidth, targetCellHeight, minWidth, minHeight }: NativeWidget): Size[] {
  return [
    sizeOfCells(targetCellWidth, targetCellHeight),
    { width: parseInt(minWidth), height: parseInt(minHeight) },
    sizeOfCells(CELL.columns, targetCellHeight - 1),
    sizeOfCells(CELL.columns, targetCellHeight + 1),
  ].filter(({ height }) => height >= parseInt(minHeight));
}

/** Plays the system's timer for one widget of each kind. `npm run bench:screens` reads the stamps. */
async function updateEachKind(shelves: Shelf[]): Promise<void> {
  console.timeStamp('start');
  for (const { widgets } of shelves) await widgets[0].send('WIDGET_UPDATE');
  console.timeStamp('end');
}

/** Shows every widget as it is with the app closed, drawn by the real task handler. */
export async function startWidgetGallery(services: Services): Promise<void> {
  const homeScreen = fakeHomeScreen();
  connectWidgets(createStores({ ...services, homeScreen }));
  const shelves = await Promise.all(
    nativeList.widgets.map(async (kind) => ({
      label: kind.label,
      widgets: await Promise.all(sizesOf(kind).map((size) => homeScreen.place(kind.name, size))),
    })),
  );
  await updateEachKind(shelves);
  registerRootComponent(function Root() {
    return <Gallery shelves={shelves} />;
  });
}

import { through } from '../../ink/path';
import { brushLine, hatch } from './brushwork';
import type { Drawing, Inset, Part } from './drawing';
import { type Hand, posed } from './hand';
import { layPatch } from './patch';
import { pathOf } from './trace';

/** A boat has one lantern, not one more for each passenger. */
function brushInset(hand: Hand, inset: Inset): void {
  const leftOut = [...hand.leftOut, 'lantern'];
  through(inset.at ?? '0,0').forEach((origin, copy) => {
    const dressed = {
      ...hand,
      leftOut,
      robe: inset.robe ?? hand.robe,
      random: hand.random.fork(copy),
    };
    brushDrawing(posed(dressed, origin, inset), inset.drawing);
  });
}

function brushPart(hand: Hand, part: Part): void {
  if ('drawing' in part) return brushInset(hand, part);
  if ('wash' in part) return layPatch(hand, part);
  if ('count' in part) return hatch(hand, part);
  for (const trace of part.strokes) brushLine(hand, pathOf(trace), part);
}

/** Brushes any drawing freehand. Each part has its own random stream. */
export function brushDrawing(hand: Hand, drawing: Drawing): void {
  for (const [name, part] of Object.entries(drawing)) {
    if (!hand.leftOut.includes(name)) brushPart({ ...hand, random: hand.random.fork(name) }, part);
  }
}

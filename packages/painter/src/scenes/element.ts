import type { Random } from '@mistleaf/almanac/chance/random';

import type { Sheet } from '../ink/sheet';

/** What every element of a scene has. */
export interface ElementBase<Kind extends string> {
  kind: Kind;
  /** Unique in its scene. It seeds the element's own random stream. */
  name: string;
  /** Another number gives the same element in other handwriting. */
  variant?: number;
  /** From 0 at our feet to 1 at the horizon. Fog spares up to 0.25, and takes most beyond 0.6. */
  distance: number;
}

export type Painter<Element> = (sheet: Sheet, element: Element, random: Random) => void;

/** The function that paints each kind of element. */
export type Painters<Element extends ElementBase<string>> = {
  [Kind in Element['kind']]: Painter<Element & { kind: Kind }>;
};

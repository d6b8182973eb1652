import type { Box } from '../../ink/plate';
import { paintScene } from '../../scenes/paintScene';
import type { SceneElement } from '../../scenes/scene';

export function painted(...elements: SceneElement[]) {
  return paintScene({ name: 'test', titleSide: 'left', moon: { x: 0, y: 0 }, elements });
}

/** The square that reaches `reach` pixels from a point. */
export function around(x: number, y: number, reach = 10): Box {
  return { left: x - reach, top: y - reach, right: x + reach, bottom: y + reach };
}

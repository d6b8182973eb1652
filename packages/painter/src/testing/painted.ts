import { landOn } from '../ink/marks';
import { through } from '../ink/path';
import { fillShape } from '../ink/shape';
import { newSheet, type Sheet } from '../ink/sheet';
import { paintScene } from '../scenes/paintScene';
import type { SceneElement } from '../scenes/scene';

export function paintedOver(sheet: Sheet, ...elements: SceneElement[]) {
  return paintScene({ name: 'test', elements }, sheet);
}

export function painted(...elements: SceneElement[]) {
  return paintedOver(newSheet(), ...elements);
}

/** A sheet with bare land at our feet, within an outline of x,y pairs. */
export function landWithin(outline: string) {
  const sheet = newSheet();
  fillShape(landOn(sheet), through(outline));
  return sheet;
}

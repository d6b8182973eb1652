import path from 'node:path';

import { PROJECT } from '../shipping/assets';

/** npm runs these commands in the painter's folder, but they are typed in the project's root. */
export function typedPath(file: string): string {
  return path.resolve(PROJECT, file);
}

export function countOf(option: string, text: string): number {
  if (!/^[1-9]\d*$/.test(text)) throw new Error(`--${option} takes a whole number, not "${text}"`);
  return Number(text);
}

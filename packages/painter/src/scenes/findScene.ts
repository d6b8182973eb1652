import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { type Painting, PAINTINGS } from '@mistleaf/almanac/paintings/catalogue';

import type { Scene } from './scene';

/** The paintings that a word stands for: a name, an id or a family. */
export function paintingsCalled(word: string): Painting[] {
  const found = PAINTINGS.filter(({ id, name, family }) =>
    [String(id), name, family].includes(word),
  );
  if (found.length === 0) throw new Error(`No painting or family is called "${word}"`);
  return found;
}

export function sceneFileOf({ family, name }: Painting): string {
  return path.join(path.dirname(fileURLToPath(import.meta.url)), family, `${name}.ts`);
}

export async function loadScene(file: string): Promise<Scene> {
  const { scene }: { scene?: Scene } = await import(pathToFileURL(file).href);
  if (!scene) throw new Error(`${file} does not export a scene`);
  return scene;
}

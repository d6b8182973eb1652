import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import type { ImageLayer } from '@mistleaf/almanac/paintings/layer';
import type { Layout } from '@mistleaf/almanac/paintings/layout';
import sharp from 'sharp';

import { sumOf } from '../ink/numbers';
import type { ImageFiles } from '../layers/encoding';
import { fromSharp, type Picture } from '../layers/picture';

export const PROJECT = fileURLToPath(new URL('../../../..', import.meta.url));
const ASSETS = path.join(PROJECT, 'apps/mobile/assets/paintings');

/** The folder of the images that all paintings use. Each painting's folder has its name. */
export const SHARED = 'shared';

const EXTENSION = '.webp';
const LAYOUT_DECIMALS = 5;

export function imagePath(folder: string, name: string): string {
  return path.join(ASSETS, folder, name + EXTENSION);
}

export function layerPath(paintingName: string, { set, name }: ImageLayer): string {
  return imagePath(set === 'own' ? paintingName : SHARED, name);
}

export function readImage(file: string): Promise<Picture> {
  return fromSharp(sharp(file));
}

function layoutPath(folder: string): string {
  return path.join(ASSETS, folder, 'layout.json');
}

export function imageNamesIn(folder: string): string[] {
  if (!existsSync(path.join(ASSETS, folder))) return [];
  return readdirSync(path.join(ASSETS, folder))
    .filter((file) => file.endsWith(EXTENSION))
    .map((file) => path.basename(file, EXTENSION))
    .sort();
}

/** Whoever reads the file meanwhile sees the old one or the new one, whole. */
export function writeAtomically(file: string, content: string | Buffer): void {
  const draft = `${file}.${process.pid}.draft`;
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(draft, content);
  renameSync(draft, file);
}

/** Replaces all the images in a folder. */
export function writeImages(folder: string, files: ImageFiles): void {
  for (const [name, file] of Object.entries(files)) writeAtomically(imagePath(folder, name), file);
  for (const name of imageNamesIn(folder)) {
    if (!(name in files)) rmSync(imagePath(folder, name));
  }
}

export function writeLayout(folder: string, layout: Layout): void {
  const rounded = (_: string, value: unknown): unknown =>
    typeof value === 'number' ? Number(value.toFixed(LAYOUT_DECIMALS)) : value;
  writeAtomically(layoutPath(folder), `${JSON.stringify(layout, rounded)}\n`);
}

/** A painting's layout, once it has been painted. */
export function readLayout(folder: string): Layout | undefined {
  if (!existsSync(layoutPath(folder))) return undefined;
  return JSON.parse(readFileSync(layoutPath(folder), 'utf8'));
}

export function bytesIn(folder: string): number {
  return sumOf(imageNamesIn(folder).map((name) => statSync(imagePath(folder, name)).size));
}

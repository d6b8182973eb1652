import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { PAINTINGS } from '@mistleaf/almanac/paintings/catalogue';
import type { Layout } from '@mistleaf/almanac/paintings/layout';

import { imageNamesIn, PROJECT, readLayout, SHARED, writeAtomically } from './assets';

const NOTICE = '// Written by `npm run paint`. Do not edit.';

/** A painting that is in the catalogue but not yet painted is a blank leaf. */
const BLANK_LAYOUT: Layout = { titleSide: 'right', moon: { x: 0.3, y: 0.25 }, frames: {} };

function requireLines(folder: string, indent: string): string[] {
  return imageNamesIn(folder).map(
    (name) => `${indent}${name}: require('../../assets/paintings/${folder}/${name}.webp'),`,
  );
}

function imagesManifest(): string[] {
  return [
    'export const ownImages: Record<string, () => Record<string, number>> = {',
    ...PAINTINGS.flatMap(({ name }) => [
      `  ${name}: () => ({`,
      ...requireLines(name, '    '),
      '  }),',
    ]),
    '};',
    '',
    'export const sharedImages: Record<string, number> = {',
    ...requireLines(SHARED, '  '),
    '};',
  ];
}

function layoutsManifest(): string[] {
  return [
    "import type { Layout } from '../layout';",
    '',
    '/** By painting id. */',
    'export const LAYOUTS: Record<number, Layout> = {',
    ...PAINTINGS.map(
      ({ id, name }) => `  ${id}: ${JSON.stringify(readLayout(name) ?? BLANK_LAYOUT)},`,
    ),
    '};',
  ];
}

/** Looks again after each write, since another run may have shipped a painting meanwhile. */
function keepCurrent(file: string, linesOf: () => string[]): void {
  const content = [NOTICE, ...linesOf(), ''].join('\n');
  if (existsSync(file) && readFileSync(file, 'utf8') === content) return;
  writeAtomically(file, content);
  keepCurrent(file, linesOf);
}

/** Rebuilds the two files through which the app finds the paintings, from what is on disk. */
export function writeManifests(): void {
  keepCurrent(path.join(PROJECT, 'apps/mobile/src/generated/paintingImages.ts'), imagesManifest);
  keepCurrent(
    path.join(PROJECT, 'packages/almanac/src/paintings/generated/layouts.ts'),
    layoutsManifest,
  );
}

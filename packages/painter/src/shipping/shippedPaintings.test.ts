import { existsSync } from 'node:fs';

import { type Painting, PAINTINGS } from '@mistleaf/almanac/paintings/catalogue';
import { inscriptionFor } from '@mistleaf/almanac/paintings/inscriptionFor';
import type { Layer } from '@mistleaf/almanac/paintings/layer';
import { layersFor } from '@mistleaf/almanac/paintings/layersFor';
import type { Look } from '@mistleaf/almanac/paintings/look';
import { moonImageOf } from '@mistleaf/almanac/paintings/moonImage';
import { smallLayersFor } from '@mistleaf/almanac/paintings/smallLayersFor';
import { EVERY_LOOK } from '@mistleaf/almanac/paintings/testing/everyLook';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { sumOf, times } from '../ink/numbers';
import { bytesIn, imagePath, layerPath, SHARED } from './assets';

const MEGABYTE = 1_000_000;

function filesOf({ name }: Painting, layers: Layer[]) {
  return [
    ...new Set(layers.flatMap((layer) => (layer.kind === 'image' ? layerPath(name, layer) : []))),
  ];
}

function fullLayers({ id }: Painting, look: Look) {
  return [...layersFor(id, look), ...inscriptionFor(id, look).layers];
}

describe.each(PAINTINGS)('$name', (painting) => {
  const everyLayer = EVERY_LOOK.flatMap((look) => [
    ...fullLayers(painting, look),
    ...smallLayersFor(painting.id, look),
  ]);
  const files = filesOf(painting, everyLayer);

  it('has every image of every look', () => {
    expect(files.filter((file) => !existsSync(file))).toEqual([]);
  });

  it('decodes to at most 40 MB in any look', async () => {
    const decoded: Record<string, number> = {};
    for (const file of files) {
      const { width, height } = await sharp(file).metadata();
      decoded[file] = width * height * 4;
    }
    const totals = EVERY_LOOK.map((look) =>
      sumOf(filesOf(painting, fullLayers(painting, look)).map((file) => decoded[file])),
    );
    expect(Math.max(...totals)).toBeLessThanOrEqual(40 * MEGABYTE);
  });
});

it('has a moon for every phase', () => {
  const files = times(361, (phase) => imagePath(SHARED, moonImageOf(phase)));
  expect(files.filter((file) => !existsSync(file))).toEqual([]);
});

it('ships all the paintings within 38 MB', () => {
  const folders = [SHARED, ...PAINTINGS.map(({ name }) => name)];
  expect(sumOf(folders.map(bytesIn))).toBeLessThanOrEqual(38 * MEGABYTE);
});

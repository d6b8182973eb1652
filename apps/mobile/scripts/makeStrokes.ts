// Cuts the sixty characters' strokes from hanzi-writer-data, with the licence that they carry.
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { PAINTINGS } from '@mistleaf/almanac/paintings/catalogue';

const GENERATED = path.join(__dirname, '../src/generated');

function readPublished(name: string): string {
  return readFileSync(require.resolve(`hanzi-writer-data/${name}`), 'utf8');
}

const entries = PAINTINGS.map(({ character: { glyph } }) => {
  const { strokes, medians } = JSON.parse(readPublished(`${glyph}.json`));
  return [glyph, { outlines: strokes, medians }];
});

writeFileSync(path.join(GENERATED, 'strokes.json'), JSON.stringify(Object.fromEntries(entries)));
writeFileSync(
  path.join(GENERATED, 'strokesLicence.json'),
  JSON.stringify({ text: readPublished('ARPHICPL.TXT') }),
);

// Cuts Noto Serif TC (10 MB) down to the Latin letters and the Chinese characters that we show.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { PAINTINGS } from '@mistleaf/almanac/paintings/catalogue';
import subsetFont from 'subset-font';

const SOURCE = '@expo-google-fonts/noto-serif-tc/600SemiBold/NotoSerifTC_600SemiBold.ttf';
const LOCALES = path.join(__dirname, '../src/locales');
const TARGET = path.join(__dirname, '../assets/fonts/MistleafSerif.ttf');

/** Printable ASCII, Latin-1 and Latin Extended-A. */
const LATIN = String.fromCodePoint(...Array.from({ length: 0x160 }, (_, at) => 0x20 + at));

/** What a phone keyboard puts into a card's greeting. */
const PUNCTUATION = '‘’“”–—…';

function allWording(): string {
  return readdirSync(LOCALES, { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith('.ts'))
    .map((name) => readFileSync(path.join(LOCALES, name), 'utf8'))
    .join('');
}

async function main(): Promise<void> {
  const text = LATIN + PUNCTUATION + allWording() + JSON.stringify(PAINTINGS);
  const font = await subsetFont(readFileSync(require.resolve(SOURCE)), text, {
    targetFormat: 'sfnt',
  });
  writeFileSync(TARGET, font);
}

void main();

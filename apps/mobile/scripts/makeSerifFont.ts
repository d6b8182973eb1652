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

/** In thousandths of an em. */
const LINE_TRIM = 218;

function allWording(): string {
  return readdirSync(LOCALES, { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith('.ts'))
    .map((name) => readFileSync(path.join(LOCALES, name), 'utf8'))
    .join('');
}

/**
 * iOS centres text only in a line at least as tall as the font's own, which is 1.44 em. In a shorter
 * one it lifts the text and cuts its top. So the same is taken off above and below, leaving 1 em.
 */
function shortenLine(font: Buffer): Buffer {
  // The first "hhea" is in the list of tables, with the table's offset 8 bytes on.
  const table = font.readUInt32BE(font.indexOf('hhea') + 8);
  const [ascentAt, descentAt] = [table + 4, table + 6];
  font.writeInt16BE(font.readInt16BE(ascentAt) - LINE_TRIM, ascentAt);
  font.writeInt16BE(font.readInt16BE(descentAt) + LINE_TRIM, descentAt);
  return font;
}

async function main(): Promise<void> {
  const text = LATIN + PUNCTUATION + allWording() + JSON.stringify(PAINTINGS);
  const source = shortenLine(readFileSync(require.resolve(SOURCE)));
  writeFileSync(TARGET, await subsetFont(source, text, { targetFormat: 'sfnt' }));
}

void main();

import { mkdirSync, writeFileSync } from 'node:fs';

/** Writes a source file, whose `path` is given from the package's `src` folder. */
export function writeGenerated(path: string, lines: string[]): void {
  const file = new URL(`../src/${path}`, import.meta.url);
  mkdirSync(new URL('.', file), { recursive: true });
  writeFileSync(file, `${lines.join('\n')}\n`);
}

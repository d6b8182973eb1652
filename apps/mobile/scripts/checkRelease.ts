// Checks the Android and iOS bundles that `expo export` has written to dist/.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const MOST_BYTECODE_MB = 6;
const MOST_ASSETS_MB = 45;

function filesIn(folder: string): string[] {
  const directory = path.join(__dirname, '../dist', folder);
  return readdirSync(directory).map((name) => path.join(directory, name));
}

function checkSize(what: string, files: string[], mostMegabytes: number): void {
  const megabytes = files.reduce((sum, file) => sum + statSync(file).size, 0) / 1e6;
  console.log(`${what}: ${megabytes.toFixed(2)} MB of ${mostMegabytes}`);
  assert.ok(megabytes <= mostMegabytes, `${what}: over budget`);
}

for (const platform of ['android', 'ios']) {
  const [bundle, sourceMap] = filesIn(`_expo/static/js/${platform}`).sort();
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMap, 'utf8'));
  const ours = sources.filter((source) => !source.includes('node_modules'));
  assert.ok(ours.some((source) => source.endsWith('phone/phoneServices.ts')));
  const strays = ours.filter((source) => /(^|\/)(dev|testing)\//.test(source));
  assert.deepEqual(strays, [], `The ${platform} bundle holds development files`);
  checkSize(`${platform} bytecode`, [bundle], MOST_BYTECODE_MB);
}
checkSize('assets', filesIn('assets'), MOST_ASSETS_MB);

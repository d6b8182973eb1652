import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';

import { PAINTINGS } from '@mistleaf/almanac/paintings/catalogue';

import { times } from '../ink/numbers';
import { paintingsCalled } from '../scenes/findScene';
import { SHARED } from '../shipping/assets';
import { countOf } from './options';

function foldersCalled(word: string): string[] {
  return word === SHARED ? [SHARED] : paintingsCalled(word).map(({ name }) => name);
}

/** Takes folders off the queue, and paints each in a process of its own. */
async function workThrough(queue: string[]): Promise<void> {
  for (let folder = queue.shift(); folder; folder = queue.shift()) {
    const [exitCode] = await once(
      fork(new URL('paintFolder.ts', import.meta.url), [folder]),
      'exit',
    );
    if (exitCode === 0) continue;
    console.error(`${folder} was not painted`);
    process.exitCode = 1;
  }
}

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { jobs: { type: 'string', default: String(availableParallelism()) } },
});
const everything = [SHARED, ...PAINTINGS.map(({ name }) => name)];
const queue =
  positionals.length > 0 ? [...new Set(positionals.flatMap(foldersCalled))] : everything;
await Promise.all(times(countOf('jobs', values.jobs), () => workThrough(queue)));

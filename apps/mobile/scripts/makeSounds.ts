// Synthesises the app's four sounds. ffmpeg, on the PATH, measures and encodes them.
import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { music } from './sounds/music';
import { rain } from './sounds/rain';
import { river } from './sounds/river';
import { tear } from './sounds/tear';
import { faded, RATE, type Track } from './sounds/track';

/** A little over Calm's minute, so that nothing loops and the fade has all but ended with it. */
const AMBIENCE_SECONDS = 61;
const FADES = { in: 2.5, out: 6 };
const LOUDNESS_LUFS = -23;

function ffmpeg({ left, right }: Track, output: string[]): string {
  const input = new Float32Array(2 * left.length).map((_, at) => (at % 2 ? right : left)[at >> 1]);
  const source = ['-f', 'f32le', '-ar', `${RATE}`, '-ac', '2', '-i', '-'];
  return execFileSync('ffmpeg', ['-v', 'error', '-y', ...source, ...output], {
    input,
    encoding: 'utf8',
  });
}

/** The integrated loudness, by EBU R 128. ffmpeg prints a running figure, and the last is the whole. */
function loudnessOf(track: Track): number {
  const meter = 'ebur128=metadata=1,ametadata=print:key=lavfi.r128.I:file=-';
  return Number(ffmpeg(track, ['-af', meter, '-f', 'null', '-']).split('=').at(-1));
}

function ship(name: string, track: Track): void {
  const file = path.join(__dirname, `../assets/sounds/${name}.mp3`);
  ffmpeg(track, ['-af', `volume=${LOUDNESS_LUFS - loudnessOf(track)}dB`, '-b:a', '96k', file]);
}

for (const [name, synthesise] of Object.entries({ river, rain, music })) {
  ship(name, faded(synthesise(AMBIENCE_SECONDS), FADES));
}
ship('tear', tear());

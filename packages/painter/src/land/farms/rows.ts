import { noise } from '../../ink/noise';
import { mix, times } from '../../ink/numbers';
import { type Path, pointAlong } from '../../ink/path';
import type { Random } from '../../ink/random';
import type { Lobe } from '../hills/lobe';

/** How far a level row bellies towards us, and swings round spurs, as shares of its width. */
const BELLY = 0.07;
const SWING = 0.055;

/** Level lines round a hill, about `spacing` pixels apart, from the top down. Each runs rightward. */
export function levelRows(random: Random, lobe: Lobe, spacing: number): Path[] {
  const seed = random.between(0, 200);
  const rows: Path[] = [];
  for (let drop = spacing * 0.4; drop < lobe.height;) {
    const level = lobe.top + drop;
    const [left, right] = lobe.flanks.map(
      (flank) =>
        (flank.find(({ y }) => y >= level) ?? pointAlong(flank, 1)).x +
        random.spread(spacing * 0.3),
    );
    const width = Math.min(right - left, 1000);
    const count = Math.ceil((right - left) / 8) + 4;
    const row = times(count + 1, (step) => {
      const around = (Math.PI * step) / count;
      const x = mix(left, right, (1 - Math.cos(around)) / 2);
      const spur =
        noise((x + level * 0.4) / 240 + seed, level / 420) +
        0.14 * noise(x / 90, level / 60 + seed);
      return { x, y: level + Math.sin(around) * width * (BELLY + SWING * spur) };
    });
    rows.push(row);
    drop += spacing * random.between(0.55, 1.2) * mix(0.7, 1.2, drop / lobe.height);
  }
  return rows;
}

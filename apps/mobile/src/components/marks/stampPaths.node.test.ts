import { STAMP_COUNT } from '@mistleaf/almanac/stamps/stamp';
import { expect, it } from 'vitest';

import { stamps } from '../../locales/en/stamps';
import { STAMP_PATHS } from './stampPaths';

it('has a carving of its own for every stamp id', () => {
  expect(new Set(STAMP_PATHS).size).toBe(STAMP_COUNT);
});

it('has a name of its own for every stamp id', () => {
  expect(new Set(stamps.names).size).toBe(STAMP_COUNT);
});

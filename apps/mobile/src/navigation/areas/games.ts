import type { ScreenTable } from '../screenTable';

export const games: ScreenTable = {};

import type { ScreenTable } from '../screenTable';

export const editors: ScreenTable = {};

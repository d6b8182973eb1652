import type { ScreenTable } from '../screenTable';

export const settings: ScreenTable = {};

import type { ScreenTable } from '../screenTable';

export const morning: ScreenTable = {};

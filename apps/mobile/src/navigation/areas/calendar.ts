import type { ScreenTable } from '../screenTable';

export const calendar: ScreenTable = {};

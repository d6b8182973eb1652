import type { ScreenTable } from '../screenTable';

export const timetables: ScreenTable = {};

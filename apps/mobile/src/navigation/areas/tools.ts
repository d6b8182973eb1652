import type { ScreenTable } from '../screenTable';

export const tools: ScreenTable = {};

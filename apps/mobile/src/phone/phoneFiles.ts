import type { Files } from '../services/files';

export const phoneFiles: Files = {};

import type { Stores } from '../state/stores';

export function connectWidgets(_stores: Stores): void {}

import type { AlertScheduler } from '../services/alertScheduler';

export const phoneAlerts: AlertScheduler = { onOpen: () => () => {} };

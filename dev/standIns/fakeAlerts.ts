import type { AlertScheduler } from '@mistleaf/mobile/src/services/alertScheduler';

export function fakeAlerts(): AlertScheduler {
  return { onOpen: () => () => {} };
}

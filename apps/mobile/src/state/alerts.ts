import type { Services } from '../services/services';
import type { Records } from './records';

export interface Alerts {
  /** Keeps the phone's alerts in step with the events, until the returned function is called. */
  run(): () => void;
}

export function createAlerts(_services: Services, _records: Records): Alerts {
  return { run: () => () => {} };
}

import type { ComponentType } from 'react';

import { calendar } from './areas/calendar';
import { editors } from './areas/editors';
import { games } from './areas/games';
import { morning } from './areas/morning';
import { settings } from './areas/settings';
import { timetables } from './areas/timetables';
import { today } from './areas/today';
import { tools } from './areas/tools';

export const SCREENS = {
  ...today,
  ...morning,
  ...calendar,
  ...editors,
  ...timetables,
  ...tools,
  ...games,
  ...settings,
} as Record<string, ComponentType>;

import type { ComponentType } from 'react';

import type { Routes, ScreenProps, TabProps, TabRoutes } from '../routes/routes';

export type ScreenTable = { [Name in keyof Routes]?: ComponentType<ScreenProps<Name>> } & {
  [Name in keyof TabRoutes]?: ComponentType<TabProps<Name>>;
};

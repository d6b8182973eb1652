import type { ComponentType } from 'react';

/** The one banner, at the foot of Calendar and Tools. It sets its own height. */
export type AdBanner = ComponentType;

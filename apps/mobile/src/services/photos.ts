import type { View } from 'react-native';

import type { Bytes } from './bytes';

export const JPEG_QUALITY = 0.85;

/** The images that the app keeps, each under a bare file name. */
export interface Photos {
  /** A JPEG of the view at its laid-out size. The view needs `collapsable={false}`. */
  capture(view: View): Promise<Bytes>;
  names(): Promise<string[]>;
  keep(name: string, bytes: Bytes): Promise<void>;
  read(name: string): Promise<Bytes>;
  remove(name: string): Promise<void>;
  /** For showing the photo now. Never save it: the app's folder can move. Null if it is lost. */
  uriOf(name: string): Promise<string | null>;
}

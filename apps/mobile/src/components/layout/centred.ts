import type { ViewStyle } from 'react-native';

import type { Size } from './useMeasuredSize';

/** Centres a view on its parent, even when it is the larger of the two. */
export function centred(inner: Size, outer: Size): ViewStyle {
  const left = (outer.width - inner.width) / 2;
  return { position: 'absolute', left, top: (outer.height - inner.height) / 2, ...inner };
}

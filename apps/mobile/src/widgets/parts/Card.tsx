import type { ReactElement, ReactNode } from 'react';
import { FlexWidget, type FlexWidgetStyle } from 'react-native-android-widget';

import type { SnapshotProps } from '../snapshot';
import { opens } from '../taps';
import { CARD_RADIUS, FILL } from './layout';

interface Props extends SnapshotProps {
  link: string;
  /** A widget is one picture, so this is all that a screen reader finds in it. */
  label: string;
  style?: FlexWidgetStyle;
  children: ReactNode;
}

/** The sheet that every widget is printed on. A tap on it opens the widget's screen. */
export function Card({ snapshot, link, label, style, children }: Props): ReactElement {
  const backgroundColor = snapshot.palette.surface;
  return (
    <FlexWidget
      {...opens(link)}
      accessibilityLabel={label}
      style={{ ...FILL, backgroundColor, borderRadius: CARD_RADIUS, overflow: 'hidden', ...style }}
    >
      {children}
    </FlexWidget>
  );
}

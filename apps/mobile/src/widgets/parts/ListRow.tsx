import type { ReactElement } from 'react';
import { FlexWidget, type ClickActionProps } from 'react-native-android-widget';

import type { Color } from '../../theme/color';
import { SIZE } from '../../theme/tokens';
import { CARD_MARGIN, CENTRED, ROW, SHARE_OF_ROW } from './layout';

export const ROW_HEIGHT = SIZE.denseTouch;

/** Each row is a picture that is written to disk at every redraw. */
export const MOST_ROWS = 20;

interface Props {
  tap: ClickActionProps;
  label: string;
  mark?: ReactElement;
  title: ReactElement;
  detail?: ReactElement | null;
  tag?: ReactElement | null;
}

export function ListRow({ tap, label, mark, title, detail, tag }: Props): ReactElement {
  return (
    <FlexWidget {...tap} accessibilityLabel={label} style={{ ...ROW, paddingRight: CARD_MARGIN }}>
      <FlexWidget style={{ ...CENTRED, width: 38, height: ROW_HEIGHT, paddingLeft: 6 }}>
        {mark}
      </FlexWidget>
      <FlexWidget style={SHARE_OF_ROW}>
        {title}
        {detail}
      </FlexWidget>
      {tag}
    </FlexWidget>
  );
}

export function PigmentBar({ color }: { color: Color }): ReactElement {
  return <FlexWidget style={{ width: 4, height: 26, borderRadius: 2, backgroundColor: color }} />;
}

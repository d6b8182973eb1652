import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';

import { SPACE } from '../../theme/tokens';
import type { SnapshotProps } from '../snapshot';
import { CARD_MARGIN, ROW, SHARE_OF_ROW } from './layout';
import { Label, Serif } from './lettering';

export const HEADING_HEIGHT = 36;

interface Props extends SnapshotProps {
  title: string;
  note: string;
}

export function Heading({ snapshot: { palette }, title, note }: Props): ReactElement {
  return (
    <FlexWidget
      style={{ ...ROW, height: HEADING_HEIGHT, paddingTop: 6, paddingHorizontal: CARD_MARGIN }}
    >
      <Serif text={title} color={palette.ink} size={16} />
      <FlexWidget style={{ ...SHARE_OF_ROW, alignItems: 'flex-end', paddingLeft: SPACE.s }}>
        <Label text={note} color={palette.softInk} size={11} />
      </FlexWidget>
    </FlexWidget>
  );
}

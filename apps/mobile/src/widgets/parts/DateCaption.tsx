import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';

import { dotted } from '../../locales/words/dotted';
import { SPACE } from '../../theme/tokens';
import type { SnapshotProps } from '../snapshot';
import { CENTRED, ROW, SHARE_OF_ROW } from './layout';
import { Label, Serif } from './lettering';
import { todayWords } from './todayWords';

export const DATE_STRIP_HEIGHT = 46;

/** From this width, the strip has room for the month and the solar term. */
const WIDE_STRIP = 250;

/** Today's date across a card. */
export function DateStrip({ snapshot }: SnapshotProps): ReactElement {
  const { numeral, month, weekday, lunar, occasion, color } = todayWords(snapshot);
  const isWide = snapshot.width >= WIDE_STRIP;
  return (
    <FlexWidget
      style={{ ...ROW, height: DATE_STRIP_HEIGHT, paddingLeft: SPACE.m, paddingRight: SPACE.xs }}
    >
      <Serif text={numeral} color={color} size={28} />
      <FlexWidget style={{ ...SHARE_OF_ROW, paddingLeft: SPACE.s }}>
        <Serif text={dotted(isWide && month, weekday)} color={color} size={12} />
        <Label
          text={dotted(lunar, isWide && occasion)}
          color={snapshot.palette.softInk}
          size={10}
        />
      </FlexWidget>
    </FlexWidget>
  );
}

/** From this height, the column has room for the solar term. */
const TALL_COLUMN = 150;

/** Today's date down one side of a card. */
export function DateColumn({ snapshot, width }: SnapshotProps & { width: number }): ReactElement {
  const { numeral, month, weekday, lunar, occasion, color } = todayWords(snapshot);
  const { ink, softInk } = snapshot.palette;
  return (
    <FlexWidget style={{ ...CENTRED, width, height: 'match_parent', paddingHorizontal: SPACE.xs }}>
      <Serif text={month} color={ink} size={13} />
      <Serif
        text={numeral}
        color={color}
        size={Math.min(width / 2, snapshot.height / 3)}
        line={1.05}
      />
      <Serif text={weekday} color={color} size={13} />
      <Label text={lunar} color={softInk} size={11} style={{ marginTop: 2 }} />
      {snapshot.height >= TALL_COLUMN ? (
        <Label
          text={occasion}
          color={softInk}
          size={11}
          lines={2}
          style={{ textAlign: 'center' }}
        />
      ) : null}
    </FlexWidget>
  );
}

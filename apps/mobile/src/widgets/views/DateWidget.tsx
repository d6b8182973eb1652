import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';

import { dateInChinese, yearInChinese } from '../../locales/words/lunarWords';
import { linkTo } from '../../routes/links';
import { MATERIALS } from '../../theme/materials';
import { SPACE } from '../../theme/tokens';
import { Card } from '../parts/Card';
import { CENTRED, ROW, SHARE_OF_COLUMN, SHARE_OF_ROW } from '../parts/layout';
import { Label, Serif, SerifColumn } from '../parts/lettering';
import { todayWords } from '../parts/todayWords';
import type { SnapshotProps } from '../snapshot';

/** From this size, the leaf has room for the Chinese columns and the solar term. */
const ROOMY = { width: 140, height: 170 };

/** The daily page in small: a leaf under its binding. */
export function DateWidget({ snapshot }: SnapshotProps): ReactElement {
  const { width, height, palette } = snapshot;
  const { numeral, month, weekday, lunarDate, lunar, occasion, color, spoken } =
    todayWords(snapshot);
  const isRoomy = width >= ROOMY.width && height >= ROOMY.height;
  const numeralSize = Math.min(width * 0.5, height * (isRoomy ? 0.4 : 0.34));
  const nameSize = Math.max(12, numeralSize / 5.5);
  const notes = { color: palette.softInk, size: Math.max(11, nameSize * 0.7) };

  const column = (text: string): ReactElement => (
    <FlexWidget style={{ ...SHARE_OF_ROW, ...CENTRED }}>
      <SerifColumn text={text} color={palette.ink} size={numeralSize / 6.5} />
    </FlexWidget>
  );
  return (
    <Card snapshot={snapshot} link={linkTo.today} label={spoken}>
      <Binding height={nameSize} />
      <FlexWidget style={{ ...SHARE_OF_COLUMN, ...CENTRED, paddingHorizontal: SPACE.xs }}>
        <Serif text={month} color={palette.ink} size={nameSize} />
        <FlexWidget style={{ ...ROW, ...CENTRED }}>
          {isRoomy && lunarDate ? column(yearInChinese(lunarDate.year)) : null}
          <Serif text={numeral} color={color} size={numeralSize} line={1} />
          {isRoomy && lunarDate ? column(dateInChinese(lunarDate)) : null}
        </FlexWidget>
        <Serif text={weekday} color={color} size={nameSize} />
        <Label text={lunar} {...notes} />
        {isRoomy ? <Label text={occasion} {...notes} /> : null}
      </FlexWidget>
    </Card>
  );
}

function Binding({ height }: { height: number }): ReactElement {
  const size = height / 3;
  const rivet = {
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: MATERIALS.brass,
  };
  return (
    <FlexWidget
      style={{ ...ROW, height, justifyContent: 'space-around', backgroundColor: MATERIALS.binding }}
    >
      <FlexWidget style={rivet} />
      <FlexWidget style={rivet} />
    </FlexWidget>
  );
}

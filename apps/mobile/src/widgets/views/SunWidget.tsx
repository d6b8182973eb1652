import { localTimeOf } from '@mistleaf/almanac/days/wallClock';
import { lightAt, sunTimesOn, type SunTimes } from '@mistleaf/almanac/sky/sun';
import type { ReactElement } from 'react';
import { FlexWidget, SvgWidget } from 'react-native-android-widget';

import type { Size } from '../../components/layout/useMeasuredSize';
import { en } from '../../locales/en';
import { dotted } from '../../locales/words/dotted';
import { sunLabel } from '../../locales/words/skyWords';
import { linkTo } from '../../routes/links';
import { SPACE } from '../../theme/tokens';
import { Card } from '../parts/Card';
import { CENTRED, ROW } from '../parts/layout';
import { Label, Serif } from '../parts/lettering';
import { MessageCard } from '../parts/Message';
import type { SnapshotProps } from '../snapshot';
import { sunPicture } from './sunPicture';

const words = en.widgets.sun;

/** What the place, the times and the margins take of the height. The picture has the rest. */
const WORDS_HEIGHT = 96;

/** Where the picture stands between the times, what they and the margins take of the width. */
const WORDS_WIDTH = 200;

const LEAST_PICTURE_HEIGHT = 30;

/** How wide both times are together, with a gap between, in multiples of their size. */
const TIMES_WIDTH = { 12: 10, 24: 6.5 };

/** The largest picture that fits, unless that is too small to read. */
function pictureSizeIn(roomAcross: number, roomDown: number): Size | null {
  const height = Math.min(roomDown, roomAcross * 0.6);
  return height < LEAST_PICTURE_HEIGHT ? null : { width: roomAcross, height };
}

/** How far a sun that is up has come. With no rise or no set to measure from, it stands at noon. */
function progressOf(sun: SunTimes, now: Date): number {
  if (sun.kind !== 'risesAndSets' || !sun.sunrise || !sun.sunset) return 0.5;
  const rise = sun.sunrise.getTime();
  return (now.getTime() - rise) / (sun.sunset.getTime() - rise);
}

export function SunWidget({ snapshot }: SnapshotProps): ReactElement {
  const { width, height, settings, today, now, formats, palette } = snapshot;
  const place = settings.location;
  if (!place) {
    return (
      <MessageCard
        snapshot={snapshot}
        title={words.noPlace}
        hint={words.setPlace}
        link={linkTo.place}
      />
    );
  }

  const sun = sunTimesOn(today, place);
  const progress = lightAt(now, place) === 'day' ? progressOf(sun, now) : null;
  const above = pictureSizeIn(width - 2 * SPACE.m, height - WORDS_HEIGHT);
  const between = above ? null : pictureSizeIn(width - WORDS_WIDTH, height - 2 * SPACE.m);
  const timesWidth = width - 2 * SPACE.m - (between?.width ?? 0);
  const timeProps = { snapshot, size: Math.min(24, timesWidth / TIMES_WIDTH[formats.clock]) };

  const picture = (size: Size): ReactElement => (
    <SvgWidget svg={sunPicture(size, progress, palette)} style={{ ...size, marginVertical: 6 }} />
  );
  const label = dotted(place.label, sunLabel(sun, formats));
  return (
    <Card
      snapshot={snapshot}
      link={linkTo.today}
      label={label}
      style={{ ...CENTRED, paddingHorizontal: SPACE.m }}
    >
      {above ? <Label text={place.label} color={palette.softInk} size={12} /> : null}
      {above ? picture(above) : null}
      {sun.kind === 'risesAndSets' ? (
        <FlexWidget style={{ ...ROW, justifyContent: 'space-between' }}>
          <SunTime {...timeProps} name={en.sky.sunrise} instant={sun.sunrise} side="flex-start" />
          {between ? picture(between) : null}
          <SunTime {...timeProps} name={en.sky.sunset} instant={sun.sunset} side="flex-end" />
        </FlexWidget>
      ) : (
        <Label text={sunLabel(sun, formats)} color={palette.ink} size={13} lines={2} />
      )}
    </Card>
  );
}

interface TimeProps extends SnapshotProps {
  size: number;
  name: string;
  instant: Date | null;
  side: 'flex-start' | 'flex-end';
}

function SunTime({
  snapshot: { formats, palette },
  name,
  instant,
  side,
  size,
}: TimeProps): ReactElement {
  const time = instant ? formats.time(localTimeOf(instant)) : words.none;
  return (
    <FlexWidget style={{ alignItems: side }}>
      <Label text={name} color={palette.softInk} size={11} />
      <Serif text={time} color={palette.ink} size={size} line={1.2} />
    </FlexWidget>
  );
}

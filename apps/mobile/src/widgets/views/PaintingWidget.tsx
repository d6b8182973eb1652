import { paintingIdOf } from '@mistleaf/almanac/dailyPage/dailyPage';
import { lookAt } from '@mistleaf/almanac/dailyPage/lookAt';
import type { ReactElement } from 'react';

import { hungSize } from '../../components/painting/canvasBox';
import { dotted } from '../../locales/words/dotted';
import { paintingLabel } from '../../locales/words/skyWords';
import { linkTo } from '../../routes/links';
import { outlookOf } from '../../state/weather';
import { Card } from '../parts/Card';
import { DATE_STRIP_HEIGHT, DateColumn, DateStrip } from '../parts/DateCaption';
import { todayWords } from '../parts/todayWords';
import type { SnapshotProps } from '../snapshot';
import { Landscape } from './Landscape';

const LEAST_COLUMN_WIDTH = 96;

/** The date is on a mount, never on the painting: below it, or beside it on a wide widget. */
export function PaintingWidget({ snapshot }: SnapshotProps): ReactElement {
  const { width, height, tables, settings, now, today } = snapshot;
  const { condition } = outlookOf(tables.forecasts, settings.location, today);
  const look = lookAt(now, settings.location, condition);
  const paintingId = paintingIdOf(today);

  const hung = hungSize({ width, height });
  const isWide = width - hung.width >= LEAST_COLUMN_WIDTH;
  const size = isWide ? hung : { width, height: height - DATE_STRIP_HEIGHT };
  return (
    <Card
      snapshot={snapshot}
      link={linkTo.today}
      label={dotted(paintingLabel(paintingId, look), todayWords(snapshot).spoken)}
      style={{ flexDirection: isWide ? 'row' : 'column' }}
    >
      <Landscape paintingId={paintingId} look={look} size={size} />
      {isWide ? (
        <DateColumn snapshot={snapshot} width={width - size.width} />
      ) : (
        <DateStrip snapshot={snapshot} />
      )}
    </Card>
  );
}

import type { AgendaItem } from '@mistleaf/almanac/agenda/agendaItem';
import type { ReactElement } from 'react';
import { FlexWidget, ListWidget } from 'react-native-android-widget';

import { en } from '../../locales/en';
import { dotted } from '../../locales/words/dotted';
import { linkTo } from '../../routes/links';
import { SPACE } from '../../theme/tokens';
import { Card } from '../parts/Card';
import { DateColumn, DateStrip } from '../parts/DateCaption';
import { EQUAL_COLUMN, SHARE_OF_COLUMN } from '../parts/layout';
import { Label } from '../parts/lettering';
import { ListRow, MOST_ROWS } from '../parts/ListRow';
import { Message } from '../parts/Message';
import { todayWords } from '../parts/todayWords';
import { plansIn, type SnapshotProps } from '../snapshot';
import { opens } from '../taps';
import { PlanRow } from './PlanRow';

/** From this width, the date stands beside the list instead of above it. */
const WIDE = 290;

export function PlansWidget({ snapshot }: SnapshotProps): ReactElement {
  const { today, palette, saveFailed } = snapshot;
  const plans = plansIn(snapshot, { from: today, to: today }).get(today) ?? [];
  const isEmpty = plans.length === 0;
  const isWide = snapshot.width >= WIDE;
  const place = isWide
    ? { ...EQUAL_COLUMN, marginVertical: SPACE.s, borderLeftWidth: 1 }
    : { ...SHARE_OF_COLUMN, marginBottom: SPACE.xs, borderTopWidth: 1 };
  return (
    <Card
      snapshot={snapshot}
      link={isEmpty ? linkTo.quickAdd : linkTo.day(today)}
      label={dotted(todayWords(snapshot).spoken, isEmpty && en.agenda.empty)}
      style={{ flexDirection: isWide ? 'row' : 'column' }}
    >
      {isWide ? <DateColumn snapshot={snapshot} width={108} /> : <DateStrip snapshot={snapshot} />}
      <FlexWidget style={{ ...place, alignItems: 'center', borderColor: palette.line }}>
        {saveFailed ? (
          <Label text={en.widgets.notSaved} color={palette.red} size={11} strong />
        ) : null}
        {isEmpty ? (
          <Message snapshot={snapshot} title={en.agenda.empty} hint={en.widgets.plans.add} />
        ) : (
          <PlanList snapshot={snapshot} plans={plans} />
        )}
      </FlexWidget>
    </Card>
  );
}

function PlanList({ snapshot, plans }: SnapshotProps & { plans: AgendaItem[] }): ReactElement {
  const more = en.agenda.more(plans.length - MOST_ROWS);
  return (
    <ListWidget>
      {plans.slice(0, MOST_ROWS).map((item) => (
        <PlanRow key={item.key} snapshot={snapshot} item={item} />
      ))}
      {plans.length > MOST_ROWS ? (
        <ListRow
          tap={opens(linkTo.day(snapshot.today))}
          label={more}
          title={<Label text={more} color={snapshot.palette.accent} size={13} strong scales />}
        />
      ) : null}
    </ListWidget>
  );
}

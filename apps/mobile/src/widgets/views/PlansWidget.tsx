import type { AgendaItem } from '@mistleaf/almanac/agenda/agendaItem';
import type { ReactElement } from 'react';
import { FlexWidget, ListWidget } from 'react-native-android-widget';

import { dotted } from '../../locales/dotted';
import { en } from '../../locales/en';
import { linkTo } from '../../routes/links';
import { SPACE } from '../../theme/tokens';
import { Card } from '../parts/Card';
import { DateColumn, DateStrip } from '../parts/DateCaption';
import { EQUAL_COLUMN, SHARE_OF_COLUMN } from '../parts/layout';
import { Label } from '../parts/lettering';
import { ListRow, MOST_ROWS } from '../parts/ListRow';
import { Message } from '../parts/Message';
import { todayWords } from '../parts/todayWords';
import { plansIn, type SceneProps } from '../scene';
import { opens } from '../taps';
import { PlanRow } from './PlanRow';

/** From this width, the date stands beside the list instead of above it. */
const WIDE = 290;

export function PlansWidget({ scene }: SceneProps): ReactElement {
  const { today, palette, saveFailed } = scene;
  const plans = plansIn(scene, { from: today, to: today }).get(today) ?? [];
  const isEmpty = plans.length === 0;
  const isWide = scene.width >= WIDE;
  const place = isWide
    ? { ...EQUAL_COLUMN, marginVertical: SPACE.s, borderLeftWidth: 1 }
    : { ...SHARE_OF_COLUMN, marginBottom: SPACE.xs, borderTopWidth: 1 };
  return (
    <Card
      scene={scene}
      link={isEmpty ? linkTo.quickAdd : linkTo.day(today)}
      label={dotted(todayWords(scene).spoken, isEmpty && en.agenda.empty)}
      style={{ flexDirection: isWide ? 'row' : 'column' }}
    >
      {isWide ? <DateColumn scene={scene} width={108} /> : <DateStrip scene={scene} />}
      <FlexWidget style={{ ...place, alignItems: 'center', borderColor: palette.line }}>
        {saveFailed ? (
          <Label text={en.widgets.notSaved} color={palette.red} size={11} strong />
        ) : null}
        {isEmpty ? (
          <Message scene={scene} title={en.agenda.empty} hint={en.widgets.plans.add} />
        ) : (
          <PlanList scene={scene} plans={plans} />
        )}
      </FlexWidget>
    </Card>
  );
}

function PlanList({ scene, plans }: SceneProps & { plans: AgendaItem[] }): ReactElement {
  const more = en.agenda.more(plans.length - MOST_ROWS);
  return (
    <ListWidget>
      {plans.slice(0, MOST_ROWS).map((item) => (
        <PlanRow key={item.key} scene={scene} item={item} />
      ))}
      {plans.length > MOST_ROWS ? (
        <ListRow
          tap={opens(linkTo.day(scene.today))}
          label={more}
          title={<Label text={more} color={scene.palette.accent} size={13} strong scales />}
        />
      ) : null}
    </ListWidget>
  );
}

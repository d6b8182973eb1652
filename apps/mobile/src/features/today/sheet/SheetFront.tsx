import type { AgendaItem } from '@mistleaf/almanac/agenda/agendaItem';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { Text } from '../../../components/text/Text';
import { en } from '../../../locales/en';
import { withOpacity } from '../../../theme/color';
import { SPACE } from '../../../theme/tokens';
import { themedStyles } from '../../../theme/usePalette';
import { CalmLink, MonthLink, PlansLink } from '../PageLink';
import { PlanList } from '../PlanList';
import type { DayFacts } from '../useDayFacts';
import { DateBlock } from './DateBlock';
import { DayCells } from './DayCells';
import { Grain, PrintedFrame } from './Paper';
import { SmallPrint } from './SmallPrint';

interface Props {
  facts: DayFacts;
  plans: AgendaItem[];
  numeralSize: number;
}

export function SheetFront({ facts, plans, numeralSize }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.sheet}>
      <Grain />
      <PrintedFrame>
        <ScrollView contentContainerStyle={styles.print}>
          <DateBlock facts={facts} numeralSize={numeralSize} />
          <SmallPrint facts={facts} />
          <DayCells facts={facts} />
          <PlanList day={facts.day} plans={plans} />
        </ScrollView>
        <View style={styles.foot}>
          <CalmLink />
          <MonthLink />
          {plans.length > 0 ? <PlansLink day={facts.day} count={plans.length} /> : null}
          <Text
            aria-hidden
            variant="small"
            tone="softInk"
            allowFontScaling={false}
            style={styles.hint}
          >
            {en.today.pullHint}
          </Text>
        </View>
      </PrintedFrame>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  // Thin paper: the painting shows through it very faintly.
  sheet: { flex: 1, backgroundColor: withOpacity(palette.surface, palette.dark ? 0.975 : 0.955) },
  print: { flexGrow: 1 },
  foot: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingLeft: SPACE.s,
    paddingRight: 42,
  },
  hint: { flex: 1, textAlign: 'right' },
}));

import type { AgendaItem } from '@mistleaf/almanac/agenda/agendaItem';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TightText } from '../../../components/text/TightText';
import { pigmentWash } from '../../../theme/pigmentWash';
import { usePalette } from '../../../theme/usePalette';
import { CELL } from './cellLayout';

interface Props {
  plans: AgendaItem[];
}

/** An event's title lies on a wash of its colour. A to-do's follows a small box. */
export function PlanTitles({ plans }: Props): ReactElement[] {
  const palette = usePalette();
  return plans.map((plan, place) => {
    const isTodo = plan.kind === 'todo';
    const done = isTodo && plan.done;
    const wash = { backgroundColor: pigmentWash(palette, plan.color) };
    return (
      <View key={place} style={[styles.line, !isTodo && wash]}>
        {isTodo ? <Dot plan={plan} /> : null}
        <TightText tone={done ? 'softInk' : 'ink'} style={[styles.title, done && styles.done]}>
          {plan.title}
        </TightText>
      </View>
    );
  });
}

export function PlanDots({ plans }: Props): ReactElement {
  return (
    <View style={styles.dots}>
      {plans.map((plan, place) => (
        <Dot key={place} plan={plan} />
      ))}
    </View>
  );
}

/** Round for an event. Square for a to-do, and hollow until it is done. */
function Dot({ plan }: { plan: AgendaItem }): ReactElement {
  const color = usePalette().pigments[plan.color];
  const isTodo = plan.kind === 'todo';
  const paint =
    isTodo && !plan.done ? { borderWidth: 1, borderColor: color } : { backgroundColor: color };
  return <View testID="plan-dot" style={[styles.dot, isTodo && styles.square, paint]} />;
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: CELL.gap,
    marginHorizontal: 1,
    marginBottom: 1,
    paddingLeft: CELL.gap,
    borderRadius: 2,
    overflow: 'hidden',
  },
  title: { flex: 1, fontSize: 9.5, lineHeight: CELL.line - 1, letterSpacing: -0.3 },
  done: { textDecorationLine: 'line-through' },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: CELL.gap },
  dot: { width: CELL.dot, height: CELL.dot, marginVertical: CELL.gap, borderRadius: CELL.dot },
  square: { borderRadius: 1 },
});

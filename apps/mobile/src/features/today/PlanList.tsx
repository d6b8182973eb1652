import type { AgendaItem } from '@mistleaf/almanac/agenda/agendaItem';
import type { Day } from '@mistleaf/almanac/days/day';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/controls/Button';
import { AgendaRow } from '../../components/rows/AgendaRow';
import { Text } from '../../components/text/Text';
import { en } from '../../locales/en';
import { useAppNavigation } from '../../routes/routes';
import { useTodoTick } from '../../state/useAgenda';
import { SPACE } from '../../theme/tokens';
import { PageLink } from './PageLink';

const MOST_LISTED = 12;

interface Props {
  day: Day;
  plans: AgendaItem[];
}

export function PlanList({ day, plans }: Props): ReactElement {
  const navigation = useAppNavigation();
  const tick = useTodoTick();

  if (plans.length === 0) {
    return (
      <View style={styles.empty}>
        <Text variant="caption" tone="softInk">
          {en.agenda.empty}
        </Text>
        <PageLink
          icon={Plus}
          tone="accent"
          label={en.quickAdd.title}
          onPress={() => navigation.navigate('QuickAdd')}
        />
      </View>
    );
  }

  return (
    <View>
      {plans.slice(0, MOST_LISTED).map((item) => (
        <AgendaRow key={item.key} item={item} onTick={tick} compact />
      ))}
      {plans.length > MOST_LISTED ? (
        <Button
          look="plain"
          label={en.agenda.more(plans.length - MOST_LISTED)}
          onPress={() => navigation.navigate('DayList', { day })}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACE.xs,
  },
});

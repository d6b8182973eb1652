import { partsOf } from '@mistleaf/almanac/days/day';
import { seriesOf } from '@mistleaf/almanac/events/occurrences';
import Cake from 'lucide-react-native/icons/cake';
import Flower from 'lucide-react-native/icons/flower';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tappable } from '../../../components/controls/Tappable';
import { Row, RowValue } from '../../../components/rows/Row';
import { Text } from '../../../components/text/Text';
import { en } from '../../../locales/en';
import { mediumDate, weekdayAndDate } from '../../../locales/words/dateWords';
import { dotted } from '../../../locales/words/dotted';
import { lunarLabel } from '../../../locales/words/lunarWords';
import { useAppNavigation } from '../../../routes/routes';
import { useToday } from '../../../state/useStores';
import type { Anniversary } from './anniversaries';

const words = en.tools.anniversaries;

export function AnniversaryRow({ event, day, daysToGo }: Anniversary): ReactElement {
  const navigation = useAppNavigation();
  const { lunar } = seriesOf(event);
  const isOver = daysToGo < 0;
  const isThisYear = partsOf(day).year === partsOf(useToday()).year;
  const date = dotted(
    isOver || !isThisYear ? mediumDate(day) : weekdayAndDate(day),
    lunar && lunarLabel(lunar),
  );
  return (
    <Tappable
      aria-label={dotted(event.title, date, isOver ? words.past : en.tools.daysToGo(daysToGo))}
      onPress={() => navigation.navigate('EventEditor', { eventId: event.id, day })}
    >
      <Row icon={event.kind === 'birthday' ? Cake : Flower} label={event.title} detail={date}>
        {isOver ? <RowValue>{words.past}</RowValue> : <Countdown days={daysToGo} />}
      </Row>
    </Tappable>
  );
}

function Countdown({ days }: { days: number }): ReactElement {
  if (days === 0) {
    return (
      <Text variant="heading" tone="accent">
        {en.dates.today}
      </Text>
    );
  }
  return (
    <View style={styles.countdown}>
      <Text variant="display">{days}</Text>
      <Text variant="small" tone="softInk">
        {en.spans.dayUnit(days)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ countdown: { alignItems: 'flex-end' } });

import { localDayOf, partsOf, type Day } from '@mistleaf/almanac/days/day';
import { isSouthern, oppositeTerm } from '@mistleaf/almanac/solarTerms/season';
import { solarTermsOf, termOn, type TermSpan } from '@mistleaf/almanac/solarTerms/solarTerms';
import House from 'lucide-react-native/icons/house';
import Soup from 'lucide-react-native/icons/soup';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { Seal } from '../../components/marks/Seal';
import { Inset, Page } from '../../components/page/Page';
import { Group } from '../../components/rows/Group';
import { LinkRow } from '../../components/rows/LinkRow';
import { Row } from '../../components/rows/Row';
import { Text } from '../../components/text/Text';
import { en } from '../../locales/en';
import { dateSpan } from '../../locales/words/dateWords';
import { dotted } from '../../locales/words/dotted';
import { TERM_NAMES } from '../../locales/words/termNames';
import { useSettings, useToday } from '../../state/useStores';
import { SPACE } from '../../theme/tokens';

function termsOfYear(day: Day): TermSpan[] {
  return solarTermsOf(partsOf(day).year).map(({ startsAt }) => termOn(localDayOf(startsAt)));
}

export function TermTipsScreen(): ReactElement {
  const today = useToday();
  const { location } = useSettings();
  const current = termOn(today);
  const [shown, setShown] = useState(current);
  const scroll = useRef<KeyboardAwareScrollViewRef>(null);
  const terms = termsOfYear(today);
  const name = TERM_NAMES[shown.longitude];
  const tips = en.termTips.byLongitude[shown.longitude];
  const opposite = terms.find(({ longitude }) => longitude === oppositeTerm(shown.longitude));
  const datesOf = (term: TermSpan): string =>
    dotted(dateSpan(term), term.from === current.from && en.termTips.now);

  function show(term: TermSpan): void {
    setShown(term);
    scroll.current?.scrollTo({ y: 0 });
  }

  return (
    <Page title={en.termTips.title} scrollRef={scroll}>
      <Inset>
        <View style={styles.head}>
          <Seal text={name.chinese} glyphSize={28} />
          <View style={styles.names}>
            <Text role="heading" variant="display">
              {name.english}
            </Text>
            <Text variant="caption" tone="softInk">
              {datesOf(shown)}
            </Text>
          </View>
        </View>
        <Text>{tips.marks}</Text>
      </Inset>
      {opposite && isSouthern(location) ? (
        <Group footnote={en.termTips.southern}>
          <LinkRow
            label={en.termTips.southernLink}
            value={TERM_NAMES[opposite.longitude].english}
            onPress={() => show(opposite)}
          />
        </Group>
      ) : null}
      <Group title={en.termTips.food}>
        {tips.food.map((tip) => (
          <Row key={tip} icon={Soup} label={tip} />
        ))}
      </Group>
      <Group title={en.termTips.home}>
        {tips.home.map((tip) => (
          <Row key={tip} icon={House} label={tip} />
        ))}
      </Group>
      <Group title={en.termTips.all(partsOf(today).year)}>
        {terms.map((term) => (
          <LinkRow
            key={term.longitude}
            label={TERM_NAMES[term.longitude].english}
            detail={datesOf(term)}
            value={TERM_NAMES[term.longitude].chinese}
            onPress={() => show(term)}
          />
        ))}
      </Group>
    </Page>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', gap: SPACE.l, paddingVertical: SPACE.xs },
  names: { flex: 1 },
});

import { partsOf, weekdayOf } from '@mistleaf/almanac/days/day';
import Plus from 'lucide-react-native/icons/plus';
import Soup from 'lucide-react-native/icons/soup';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tappable } from '../../../components/controls/Tappable';
import { Glyph } from '../../../components/marks/Glyph';
import { Icon } from '../../../components/marks/Icon';
import { Text } from '../../../components/text/Text';
import { TightText } from '../../../components/text/TightText';
import { en } from '../../../locales/en';
import { longDate, monthName, weekdayName } from '../../../locales/words/dateWords';
import { dotted } from '../../../locales/words/dotted';
import { lunarLabel } from '../../../locales/words/lunarWords';
import { termNameOn } from '../../../locales/words/termNames';
import { useAppNavigation } from '../../../routes/routes';
import { SIZE, SPACE, TIGHT_TEXT_SCALE } from '../../../theme/tokens';
import { usePalette } from '../../../theme/usePalette';
import { CalmLink, MonthLink, PageLink, PlansLink } from '../PageLink';
import type { DayFacts } from '../useDayFacts';
import { useWeatherWords } from '../useWeatherWords';

interface Props {
  facts: DayFacts;
  planCount: number;
  onHeight: (height: number) => void;
}

/** The mount below the painting, which keeps the sheet's facts and links in reach. */
export function Caption({ facts, planCount, onHeight }: Props): ReactElement {
  const palette = usePalette();
  const navigation = useAppNavigation();
  const { day, character } = facts;
  const traced = facts.page.characterDone;
  return (
    <View onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height)}>
      <View style={styles.facts}>
        <DateLines facts={facts} />
        <WeatherLines />
      </View>
      {facts.holiday ? (
        <Text variant="small" tone={facts.red ? 'red' : 'ink'} style={styles.holiday}>
          {facts.holiday}
        </Text>
      ) : null}
      <View style={styles.links}>
        <CalmLink />
        <PageLink
          label={traced ? en.today.traced : en.today.trace}
          onPress={() => navigation.navigate('Character', { day })}
        >
          <Glyph glyph={character.glyph} size={20} color={traced ? palette.red : palette.ink} />
        </PageLink>
        <PageLink
          icon={Soup}
          label={en.today.tips}
          onPress={() => navigation.navigate('TermTips')}
        />
        <MonthLink />
        {planCount > 0 ? (
          <PlansLink day={day} count={planCount} />
        ) : (
          <PageLink
            icon={Plus}
            label=""
            spoken={en.quickAdd.title}
            onPress={() => navigation.navigate('QuickAdd')}
          />
        )}
      </View>
    </View>
  );
}

function DateLines({ facts: { day, lunar, red } }: { facts: DayFacts }): ReactElement {
  const { month, dayOfMonth } = partsOf(day);
  return (
    <>
      <Text
        role="heading"
        aria-label={longDate(day)}
        variant="display"
        tone={red ? 'red' : 'ink'}
        allowFontScaling={false}
        style={styles.numeral}
      >
        {dayOfMonth}
      </Text>
      <View style={styles.date}>
        <Text variant="heading" maxFontSizeMultiplier={TIGHT_TEXT_SCALE} style={styles.names}>
          {dotted(monthName(month), weekdayName(weekdayOf(day)))}
        </Text>
        <Text variant="small" tone="softInk" maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
          {dotted(lunar && lunarLabel(lunar), termNameOn(day).english)}
        </Text>
      </View>
    </>
  );
}

function WeatherLines(): ReactElement {
  const navigation = useAppNavigation();
  const { icon, title, note, label } = useWeatherWords();
  return (
    <Tappable
      aria-label={label}
      onPress={() => navigation.navigate('Place')}
      style={styles.weather}
    >
      <View style={styles.reading}>
        <Icon shape={icon} size={SIZE.smallIcon} />
        <TightText variant="label" style={styles.weatherText}>
          {title}
        </TightText>
      </View>
      <Text
        variant="small"
        tone="softInk"
        maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
        style={styles.weatherText}
      >
        {note}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  facts: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.l,
    paddingTop: SPACE.s,
  },
  numeral: { fontSize: 44, lineHeight: 64, marginTop: -12, marginBottom: -6 },
  date: { flex: 1 },
  names: { fontSize: 15, lineHeight: 22 },
  weather: {
    maxWidth: '38%',
    minHeight: SIZE.denseTouch,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  reading: {
    maxWidth: '100%',
    minHeight: 22,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
  },
  weatherText: { flexShrink: 1, textAlign: 'right' },
  holiday: { paddingHorizontal: SPACE.l },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
});

import { partsOf } from '@mistleaf/almanac/days/day';
import type { EventDraft } from '@mistleaf/almanac/events/eventDraft';
import { lunarDateOf } from '@mistleaf/almanac/lunar/lunarDate';
import { isRepeating } from '@mistleaf/almanac/repeats/repeatRule';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { lacksWeekdays } from '../../components/editors/fieldRules';
import { Hairline } from '../../components/rows/Hairline';
import { Text } from '../../components/text/Text';
import { en } from '../../locales/en';
import { mediumDate } from '../../locales/words/dateWords';
import { lunarLabel } from '../../locales/words/lunarWords';
import { SPACE } from '../../theme/tokens';
import { previewDates, type EventEdit } from './eventEdit';

interface Props {
  draft: EventDraft;
  edit: EventEdit;
}

const SHORTEST_MONTH = 28;

const words = en.editors.nextDates;

/** The solar dates of a lunar or repeating event, so that a mistake shows before it is saved. */
export function NextDates({ draft, edit }: Props): ReactElement | null {
  const isLunar = draft.dateMode === 'lunar';
  if (!isLunar && !isRepeating(draft.repeat)) return null;
  const days = lacksWeekdays(draft.repeat) ? [] : previewDates(draft, edit);
  if (days.length === 0) return null;

  return (
    <View accessible style={styles.preview}>
      <Hairline />
      <Text variant="small" tone="softInk">
        {words.title}
      </Text>
      {days.map((day) => {
        const lunar = isLunar && lunarDateOf(day, edit.lunarCalendar);
        return (
          <View key={day} style={styles.date}>
            <Text>{mediumDate(day)}</Text>
            {lunar ? <Text tone="softInk">{lunarLabel(lunar)}</Text> : null}
          </View>
        );
      })}
      {ruleNotes(draft).map((note) => (
        <Text key={note} variant="small" tone="softInk">
          {note}
        </Text>
      ))}
    </View>
  );
}

/** What the rule does in a month or a year that lacks its date. */
function ruleNotes({ repeat, lunar, timing }: EventDraft): string[] {
  const { dayOfMonth } = partsOf(timing.start);
  const anniversary = repeat.type === 'lunarYearly' ? lunar : null;
  return [
    repeat.type === 'monthly' && dayOfMonth > SHORTEST_MONTH && words.shortMonths(dayOfMonth),
    anniversary?.leap && words.leapMonth(anniversary.month),
    anniversary?.day === 30 && words.dayThirty,
  ].filter((note) => typeof note === 'string');
}

const styles = StyleSheet.create({
  preview: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.m, gap: 6 },
  date: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});

import { daysBetween, type Day } from '@mistleaf/almanac/days/day';
import { stepMonth } from '@mistleaf/almanac/days/ranges';
import type { DateMode } from '@mistleaf/almanac/events/event';
import { useState, type ReactElement } from 'react';

import { DateModeRow } from '../../../components/editors/DateModeRow';
import { Page } from '../../../components/page/Page';
import { DayDialog } from '../../../components/pickers/DayDialog';
import { DateRow } from '../../../components/rows/DateRow';
import { Group } from '../../../components/rows/Group';
import { PickerRow } from '../../../components/rows/PickerRow';
import { en } from '../../../locales/en';
import { mediumDate } from '../../../locales/words/dateWords';
import { animalYear, dateIn } from '../../../locales/words/lunarWords';
import { useSettings, useToday } from '../../../state/useStores';
import { Answer } from '../Answer';
import { FactRow } from '../FactRow';
import { ageOn } from './age';
import { spanLabel } from './spanLabel';

/** The picker opens this far back, which is nearer to most births than today is. */
const LIKELY_AGE_MONTHS = 35 * 12;

const words = en.tools.age;

export function AgeCalculatorScreen(): ReactElement {
  const today = useToday();
  const { lunarCalendar } = useSettings();
  const [dateMode, setDateMode] = useState<DateMode>('solar');
  const [born, setBorn] = useState<Day>();
  const [day, setDay] = useState(today);
  const calendar = dateMode === 'lunar' ? lunarCalendar : null;

  return (
    <Page title={en.tools.names.AgeCalculator}>
      <Group footnote={born ? undefined : words.hint}>
        <DateModeRow value={dateMode} onChange={setDateMode} />
        <PickerRow
          label={words.born}
          value={born ? dateIn(calendar, born) : words.choose}
          renderDialog={(close) => (
            <DayDialog
              label={words.born}
              value={born ?? stepMonth(today, -LIKELY_AGE_MONTHS)}
              calendar={calendar}
              onChange={setBorn}
              onClose={close}
            />
          )}
        />
        <DateRow
          label={words.on}
          value={day}
          error={born && day < born ? words.notBorn : undefined}
          onChange={setDay}
        />
      </Group>
      {born && born <= day ? <AgeFacts born={born} day={day} /> : null}
    </Page>
  );
}

function AgeFacts({ born, day }: { born: Day; day: Day }): ReactElement {
  const { lunarCalendar } = useSettings();
  const isToday = day === useToday();
  const age = ageOn(day, born, lunarCalendar);

  function birthdayRow(label: string, birthday: Day): ReactElement {
    const toGo = isToday ? en.tools.daysToGo(daysBetween(day, birthday)) : undefined;
    return <FactRow label={label} detail={toGo} value={mediumDate(birthday)} />;
  }

  return (
    <Group footnote={words.countingAgeNote}>
      <Answer text={words.old(en.spans.years(age.span.years))} note={spanLabel(age.span)} />
      <FactRow label={words.inDays} value={spanLabel({ days: age.days })} />
      {age.nextBirthday ? birthdayRow(words.nextBirthday, age.nextBirthday) : null}
      {age.nextLunarBirthday ? birthdayRow(words.nextLunarBirthday, age.nextLunarBirthday) : null}
      {age.lunarBirthYear ? (
        <FactRow label={words.zodiac} value={animalYear(age.lunarBirthYear, lunarCalendar)} />
      ) : null}
      {age.countingAge ? <FactRow label={words.countingAge} value={`${age.countingAge}`} /> : null}
    </Group>
  );
}

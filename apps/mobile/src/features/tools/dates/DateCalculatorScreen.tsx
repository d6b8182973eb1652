import { daysBetween, earlierOf, laterOf, type Day } from '@mistleaf/almanac/days/day';
import { lunarDateOf } from '@mistleaf/almanac/lunar/lunarDate';
import { useState, type ReactElement } from 'react';

import { optionsOf } from '../../../components/controls/fieldProps';
import { Segmented } from '../../../components/controls/Segmented';
import { Inset, Page } from '../../../components/page/Page';
import { ChoiceRow } from '../../../components/rows/ChoiceRow';
import { DateRow } from '../../../components/rows/DateRow';
import { Group } from '../../../components/rows/Group';
import { TextRow } from '../../../components/rows/TextRow';
import { en } from '../../../locales/en';
import { mediumDate } from '../../../locales/words/dateWords';
import { lunarLabel } from '../../../locales/words/lunarWords';
import { useSettings, useToday } from '../../../state/useStores';
import { Answer } from '../Answer';
import { FactRow } from '../FactRow';
import { readWholeNumber } from '../readNumber';
import { calendarSpan, countFrom } from './dateMaths';
import { spanLabel } from './spanLabel';

const words = en.tools.dateCalculator;

const MODES = optionsOf(['difference', 'count'], words.modes);
const DIRECTIONS = optionsOf(['later', 'earlier'], words.directions);

interface SumProps {
  from: Day;
  onChangeFrom: (day: Day) => void;
}

export function DateCalculatorScreen(): ReactElement {
  const [mode, setMode] = useState(MODES[0].value);
  const [from, setFrom] = useState(useToday());
  const Sum = mode === 'difference' ? Difference : Count;
  return (
    <Page title={en.tools.names.DateCalculator}>
      <Inset>
        <Segmented label={words.mode} options={MODES} value={mode} onChange={setMode} />
      </Inset>
      <Sum from={from} onChangeFrom={setFrom} />
    </Page>
  );
}

function Difference({ from, onChangeFrom }: SumProps): ReactElement {
  const [to, setTo] = useState(useToday());
  const [first, last] = [earlierOf(from, to), laterOf(from, to)];
  const days = daysBetween(first, last);
  const inWeeks = { weeks: Math.floor(days / 7), days: days % 7 };
  return (
    <>
      <Group>
        <DateRow label={words.from} value={from} onChange={onChangeFrom} />
        <DateRow label={words.to} value={to} onChange={setTo} />
      </Group>
      <Group>
        <Answer text={spanLabel({ days })} />
        <FactRow label={words.inWeeks} value={spanLabel(inWeeks)} />
        <FactRow label={words.inMonths} value={spanLabel(calendarSpan(first, last))} />
        <FactRow label={words.bothEnds} value={spanLabel({ days: days + 1 })} />
      </Group>
    </>
  );
}

function Count({ from, onChangeFrom }: SumProps): ReactElement {
  const { lunarCalendar } = useSettings();
  const [direction, setDirection] = useState(DIRECTIONS[0].value);
  const [typed, setTyped] = useState('100');
  const { value = 0, fault } = readWholeNumber(typed);
  const day = fault ? null : countFrom(from, direction === 'later' ? value : -value);
  const lunar = day && lunarDateOf(day, lunarCalendar);
  return (
    <>
      <Group>
        <DateRow label={words.from} value={from} onChange={onChangeFrom} />
        <ChoiceRow
          label={words.direction}
          options={DIRECTIONS}
          value={direction}
          onChange={setDirection}
        />
        <TextRow
          label={words.days}
          value={typed}
          error={day ? undefined : (fault ?? words.tooFar)}
          onChange={setTyped}
          inputMode="numeric"
          enterKeyHint="done"
          selectTextOnFocus
        />
      </Group>
      {day ? (
        <Group>
          <Answer text={mediumDate(day)} note={lunar ? lunarLabel(lunar) : undefined} />
        </Group>
      ) : null}
    </>
  );
}

import { partsOf, type Day } from '@mistleaf/almanac/days/day';
import { DATE_MODES, type DateMode } from '@mistleaf/almanac/events/event';
import type { LunarCalendar, LunarDate } from '@mistleaf/almanac/lunar/lunarCalendar';
import { lunarDateOf, solarDayOf } from '@mistleaf/almanac/lunar/lunarDate';
import { useState, type ReactElement } from 'react';

import { optionsOf } from '../../../components/controls/fieldProps';
import { Segmented } from '../../../components/controls/Segmented';
import { Notice } from '../../../components/page/Notice';
import { Inset, Page } from '../../../components/page/Page';
import { DateRow } from '../../../components/rows/DateRow';
import { Group } from '../../../components/rows/Group';
import { en } from '../../../locales/en';
import { mediumDate } from '../../../locales/words/dateWords';
import { dotted } from '../../../locales/words/dotted';
import {
  animalYear,
  dateIn,
  dateInChinese,
  yearInChinese,
} from '../../../locales/words/lunarWords';
import { useSettings, useToday } from '../../../state/useStores';
import { Answer } from '../Answer';
import { LunarFields } from './LunarFields';
import { whyMissing } from './whyMissing';

const words = en.tools.converter;

interface DirectionProps {
  /** The last day that was converted. It carries over when the direction changes. */
  day: Day;
  calendar: LunarCalendar;
  onChange: (day: Day) => void;
}

export function LunarConverterScreen(): ReactElement {
  const { lunarCalendar } = useSettings();
  const [from, setFrom] = useState<DateMode>('solar');
  const [day, setDay] = useState(useToday());
  const Direction = from === 'solar' ? SolarToLunar : LunarToSolar;
  return (
    <Page title={words.title}>
      <Inset>
        <Segmented
          label={words.direction}
          options={optionsOf(DATE_MODES, words.directions)}
          value={from}
          onChange={setFrom}
        />
      </Inset>
      <Direction day={day} calendar={lunarCalendar} onChange={setDay} />
    </Page>
  );
}

function SolarToLunar({ day, calendar, onChange }: DirectionProps): ReactElement {
  const lunar = lunarDateOf(day, calendar);
  return (
    <>
      <Group>
        <DateRow label={words.solarDate} value={day} onChange={onChange} />
      </Group>
      {lunar ? (
        <Converted text={dateIn(calendar, day)} lunar={lunar} calendar={calendar} />
      ) : (
        <Notice message={en.editors.errors.noLunarDate} />
      )}
    </>
  );
}

function LunarToSolar({ day, calendar, onChange }: DirectionProps): ReactElement {
  const newYear = { year: partsOf(day).year, month: 1, day: 1, leap: false };
  const [lunar, setLunar] = useState(lunarDateOf(day, calendar) ?? newYear);
  const solar = solarDayOf(lunar, calendar);

  function change(date: LunarDate): void {
    setLunar(date);
    onChange(solarDayOf(date, calendar) ?? day);
  }

  return (
    <>
      <Group>
        <LunarFields value={lunar} onChange={change} />
      </Group>
      {solar ? (
        <Converted text={mediumDate(solar)} lunar={lunar} calendar={calendar} />
      ) : (
        <Notice message={whyMissing(lunar, calendar)} />
      )}
    </>
  );
}

interface ConvertedProps {
  text: string;
  lunar: LunarDate;
  calendar: LunarCalendar;
}

function Converted({ text, lunar, calendar }: ConvertedProps): ReactElement {
  return (
    <Group footnote={words.calendars[calendar]}>
      <Answer
        overline={dotted(yearInChinese(lunar.year), dateInChinese(lunar))}
        text={text}
        note={animalYear(lunar.year, calendar)}
      />
    </Group>
  );
}

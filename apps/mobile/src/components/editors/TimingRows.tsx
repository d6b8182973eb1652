import { movedTo } from '@mistleaf/almanac/days/timing';
import {
  withAllDay,
  withEndDay,
  withEndTime,
  withStartTime,
  type TimingDraft,
} from '@mistleaf/almanac/events/timingDraft';
import type { LunarCalendar } from '@mistleaf/almanac/lunar/lunarCalendar';
import type { ReactElement } from 'react';

import { en } from '../../locales/en';
import type { ValueProps } from '../controls/fieldProps';
import { SwitchRow } from '../rows/SwitchRow';
import { timingFault } from './fieldRules';
import { MomentRow } from './MomentRow';

interface Props extends ValueProps<TimingDraft> {
  /** Null for the solar calendar. */
  calendar: LunarCalendar | null;
}

/** All-day, start and end. An end before the start is marked as soon as it is picked. */
export function TimingRows({ value, onChange, calendar }: Props): ReactElement {
  const words = en.editors.timing;
  return (
    <>
      <SwitchRow
        label={en.agenda.allDay}
        value={value.allDay}
        onChange={(allDay) => onChange(withAllDay(value, allDay))}
      />
      <MomentRow
        labels={words.start}
        value={value.start}
        calendar={calendar}
        onChangeDay={(day) => onChange(movedTo(value, day))}
        onChangeTime={(time) => onChange(withStartTime(value, time))}
      />
      <MomentRow
        labels={words.end}
        value={value.end}
        calendar={calendar}
        error={timingFault(value)}
        onChangeDay={(day) => onChange(withEndDay(value, day))}
        onChangeTime={(time) => onChange(withEndTime(value, time))}
      />
    </>
  );
}

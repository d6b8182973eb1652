import { SUNDAY } from '@mistleaf/almanac/days/day';
import { weekdaysFrom } from '@mistleaf/almanac/days/ranges';
import { REGIONS } from '@mistleaf/almanac/holidays/regions';
import { LUNAR_CALENDARS } from '@mistleaf/almanac/lunar/lunarCalendar';
import { NO_REGION } from '@mistleaf/almanac/settings/settings';
import type { ReactElement } from 'react';

import { optionsOf } from '../../components/controls/fieldProps';
import { ChoiceRow } from '../../components/rows/ChoiceRow';
import { Group } from '../../components/rows/Group';
import { en } from '../../locales/en';
import { weekdayName } from '../../locales/words/dateWords';
import { useRecords, useSettings } from '../../state/useStores';

const words = en.settings;

const OPTIONS = {
  clock: optionsOf([12, 24] as const, words.clocks),
  weekStart: weekdaysFrom(SUNDAY).map((value) => ({ value, label: weekdayName(value) })),
  region: [
    { value: NO_REGION, label: words.noRegion },
    ...REGIONS.map(({ code, name }) => ({ value: code, label: name })),
  ],
  lunarCalendar: optionsOf(LUNAR_CALENDARS, words.lunarCalendars),
};

export function CalendarGroup(): ReactElement {
  const { changeSettings } = useRecords();
  const settings = useSettings();
  return (
    <Group title={words.calendar} footnote={words.lunarNote}>
      <ChoiceRow
        label={words.clock}
        options={OPTIONS.clock}
        value={settings.clock}
        onChange={(clock) => changeSettings({ clock })}
      />
      <ChoiceRow
        label={words.weekStart}
        options={OPTIONS.weekStart}
        value={settings.weekStart}
        onChange={(weekStart) => changeSettings({ weekStart })}
      />
      <ChoiceRow
        label={words.region}
        options={OPTIONS.region}
        value={settings.region}
        onChange={(region) => changeSettings({ region })}
      />
      <ChoiceRow
        label={words.lunarCalendar}
        options={OPTIONS.lunarCalendar}
        value={settings.lunarCalendar}
        onChange={(lunarCalendar) => changeSettings({ lunarCalendar })}
      />
    </Group>
  );
}

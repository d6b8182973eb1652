import type { ReactElement } from 'react';

import { optionsOf } from '../../components/controls/fieldProps';
import { Page } from '../../components/page/Page';
import { ChoiceRow } from '../../components/rows/ChoiceRow';
import { Group } from '../../components/rows/Group';
import { LinkRow } from '../../components/rows/LinkRow';
import { en } from '../../locales/en';
import type { TabProps } from '../../routes/routes';
import { useRecords, useSettings } from '../../state/useStores';
import { CalendarGroup } from './CalendarGroup';
import { DataGroup } from './DataGroup';
import { OverlayGroup } from './OverlayGroup';
import { ThemeSwatches } from './ThemeSwatches';

const words = en.settings;

const TEMPERATURE_UNITS = optionsOf(['celsius', 'fahrenheit'] as const, words.temperatureUnits);

export function SettingsScreen({ navigation }: TabProps<'Settings'>): ReactElement {
  const { changeSettings } = useRecords();
  const settings = useSettings();
  return (
    <Page title={en.common.tabs.Settings} left={null}>
      <Group title={words.theme}>
        <ThemeSwatches value={settings.theme} onChange={(theme) => changeSettings({ theme })} />
      </Group>
      <CalendarGroup />
      <OverlayGroup />
      <Group title={words.sky}>
        <LinkRow
          label={en.place.title}
          value={settings.location?.label ?? words.noPlace}
          onPress={() => navigation.navigate('Place')}
        />
        <ChoiceRow
          label={words.temperature}
          options={TEMPERATURE_UNITS}
          value={settings.temperatureUnit}
          onChange={(temperatureUnit) => changeSettings({ temperatureUnit })}
        />
      </Group>
      <DataGroup />
      <Group>
        <LinkRow label={words.about.title} onPress={() => navigation.navigate('About')} />
      </Group>
    </Page>
  );
}

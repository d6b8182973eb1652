import type { Look } from '@mistleaf/almanac/paintings/look';
import { LIGHTS } from '@mistleaf/almanac/sky/light';
import { SEASONS } from '@mistleaf/almanac/solarTerms/season';
import { CONDITIONS } from '@mistleaf/almanac/weather/weatherDay';
import type { ReactElement } from 'react';

import { en } from '../../locales/en';
import { optionsOf, type ValueProps } from '../controls/fieldProps';
import { Segmented } from '../controls/Segmented';

export function LookChoices({ value, onChange }: ValueProps<Look>): ReactElement {
  return (
    <>
      <Segmented
        label={en.album.season}
        options={optionsOf(SEASONS, en.sky.seasons)}
        value={value.season}
        onChange={(season) => onChange({ ...value, season })}
      />
      <Segmented
        label={en.album.weather}
        options={optionsOf(CONDITIONS, en.sky.conditions)}
        value={value.condition}
        onChange={(condition) => onChange({ ...value, condition })}
      />
      <Segmented
        label={en.album.light}
        options={optionsOf(LIGHTS, en.sky.lights)}
        value={value.light}
        onChange={(light) => onChange({ ...value, light })}
      />
    </>
  );
}

import type { Day } from '@mistleaf/almanac/days/day';
import {
  choiceOf,
  usualEnd,
  withChoice,
  type RepeatChoice,
} from '@mistleaf/almanac/repeats/repeatChoice';
import {
  isRepeating,
  LONGEST_INTERVAL,
  type RepeatingRule,
  type RepeatRule,
} from '@mistleaf/almanac/repeats/repeatRule';
import type { ReactElement } from 'react';

import { en } from '../../locales/en';
import { optionsOf, type ValueProps } from '../controls/fieldProps';
import { ChoiceRow } from '../rows/ChoiceRow';
import { DateRow } from '../rows/DateRow';
import { StepperRow } from '../rows/StepperRow';
import { SwitchRow } from '../rows/SwitchRow';
import { lacksWeekdays } from './fieldRules';
import { WeekdaysRow } from './WeekdaysRow';

interface Props extends ValueProps<RepeatRule> {
  choices: readonly RepeatChoice[];
  firstDay: Day;
  error?: string;
}

const words = en.editors.repeat;

export function RepeatRows(props: Props): ReactElement {
  const { value, onChange, choices, firstDay } = props;
  return (
    <>
      <ChoiceRow
        label={words.label}
        options={optionsOf(choices, words.choices)}
        value={choiceOf(value)}
        onChange={(choice) => onChange(withChoice(value, choice, firstDay))}
      />
      {isRepeating(value) ? <RuleRows {...props} value={value} /> : null}
    </>
  );
}

function RuleRows(props: Props & { value: RepeatingRule }): ReactElement {
  const { value, onChange, firstDay, error } = props;
  return (
    <>
      {value.type === 'weekdays' || value.weekdays.length > 0 ? (
        <WeekdaysRow
          label={words.weekdays}
          value={value.weekdays}
          error={lacksWeekdays(value) ? error : undefined}
          onChange={(weekdays) => onChange({ ...value, type: 'weekdays', weekdays })}
        />
      ) : null}
      {choiceOf(value) === 'daily' ? null : (
        <StepperRow
          label={words.interval}
          name={words.intervalName}
          value={value.interval}
          text={words.intervals[value.type](value.interval)}
          least={1}
          most={LONGEST_INTERVAL}
          onChange={(interval) => onChange({ ...value, interval })}
        />
      )}
      <SwitchRow
        label={words.hasEnd}
        value={Boolean(value.until)}
        onChange={(ends) => onChange({ ...value, until: ends ? usualEnd(value, firstDay) : null })}
      />
      {value.until ? (
        <DateRow
          label={words.until}
          value={value.until}
          error={lacksWeekdays(value) ? undefined : error}
          onChange={(until) => onChange({ ...value, until })}
        />
      ) : null}
    </>
  );
}

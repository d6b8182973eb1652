import {
  alertDraftOf,
  alertFrom,
  leadChoices,
  type AlertDraft,
} from '@mistleaf/almanac/alerts/alertDraft';
import type { ReactElement } from 'react';

import type { FieldProps } from '../../components/controls/fieldProps';
import { ChoiceRow } from '../../components/rows/ChoiceRow';
import { SwitchRow } from '../../components/rows/SwitchRow';
import { en } from '../../locales/en';
import { useFormats } from '../../locales/useFormats';
import { allDayLeadLabel, timedLeadLabel } from '../../locales/words/alertWords';

interface Props extends FieldProps<AlertDraft> {
  allDay: boolean;
}

export function AlertRows({ label, value, onChange, allDay }: Props): ReactElement {
  const formats = useFormats();
  const lead = alertFrom(value, allDay).minutesBefore;
  const options = leadChoices(lead, allDay).map((minutes) => ({
    value: minutes,
    label: allDay ? allDayLeadLabel(minutes, formats) : timedLeadLabel(minutes),
  }));
  return (
    <>
      <SwitchRow label={label} value={value.on} onChange={(on) => onChange({ ...value, on })} />
      {value.on ? (
        <ChoiceRow
          label={en.alerts.lead(label)}
          options={options}
          value={lead}
          onChange={(minutesBefore) => onChange(alertDraftOf({ on: true, minutesBefore }, allDay))}
        />
      ) : null}
    </>
  );
}

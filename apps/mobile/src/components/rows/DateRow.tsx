import type { Day } from '@mistleaf/almanac/days/day';
import type { ReactElement } from 'react';

import { mediumDate } from '../../locales/words/dateWords';
import type { FieldProps } from '../controls/fieldProps';
import { DateDialog } from '../pickers/DateDialog';
import { PickerRow } from './PickerRow';
import type { RowProps } from './Row';

export function DateRow({ value, onChange, ...row }: RowProps & FieldProps<Day>): ReactElement {
  return (
    <PickerRow
      {...row}
      value={mediumDate(value)}
      renderDialog={(close) => (
        <DateDialog label={row.label} value={value} onChange={onChange} onClose={close} />
      )}
    />
  );
}

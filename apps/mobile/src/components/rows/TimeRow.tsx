import type { Time } from '@mistleaf/almanac/days/wallClock';
import type { ReactElement } from 'react';

import { useFormats } from '../../locales/useFormats';
import type { FieldProps } from '../choice';
import { TimeDialog } from '../pickers/TimeDialog';
import { PickerRow } from './PickerRow';
import type { RowProps } from './Row';

export function TimeRow({ value, onChange, ...row }: RowProps & FieldProps<Time>): ReactElement {
  const formats = useFormats();
  return (
    <PickerRow
      {...row}
      value={formats.time(value)}
      renderDialog={(close) => (
        <TimeDialog label={row.label} value={value} onChange={onChange} onClose={close} />
      )}
    />
  );
}

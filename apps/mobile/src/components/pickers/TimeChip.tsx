import type { Time } from '@mistleaf/almanac/days/wallClock';
import type { ReactElement } from 'react';

import { useFormats } from '../../locales/useFormats';
import type { FieldProps } from '../controls/fieldProps';
import { PickerChip } from './PickerChip';
import { TimeDialog } from './TimeDialog';

interface Props extends FieldProps<Time> {
  leastWidth?: number;
}

export function TimeChip({ leastWidth, ...field }: Props): ReactElement {
  const formats = useFormats();
  return (
    <PickerChip
      label={field.label}
      value={formats.time(field.value)}
      leastWidth={leastWidth}
      renderDialog={(close) => <TimeDialog {...field} onClose={close} />}
    />
  );
}

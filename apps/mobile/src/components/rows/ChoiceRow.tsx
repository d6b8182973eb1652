import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import type { ChoiceProps } from '../choice';
import { Dialog } from '../dialogs/Dialog';
import { OptionRow } from './OptionRow';
import { PickerRow } from './PickerRow';
import type { RowProps } from './Row';

export function ChoiceRow<Value>({
  options,
  value,
  onChange,
  ...row
}: RowProps & ChoiceProps<Value>): ReactElement {
  return (
    <PickerRow
      {...row}
      value={options.find((option) => option.value === value)?.label ?? ''}
      renderDialog={(close) => (
        <Dialog title={row.label} onClose={close}>
          <ScrollView>
            {options.map((option) => (
              <OptionRow
                key={option.label}
                label={option.label}
                chosen={option.value === value}
                onPress={() => {
                  close();
                  onChange(option.value);
                }}
              />
            ))}
          </ScrollView>
        </Dialog>
      )}
    />
  );
}

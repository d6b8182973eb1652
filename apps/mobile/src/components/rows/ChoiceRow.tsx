import { useRef, type ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { SIZE } from '../../theme/tokens';
import type { ChoiceProps } from '../controls/fieldProps';
import { Dialog } from '../dialogs/Dialog';
import { OptionRow } from './OptionRow';
import { PickerRow } from './PickerRow';
import type { RowProps } from './Row';

/** A long list opens with this many rows above the chosen one. */
const ROWS_ABOVE = 2.5;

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
        <ChoiceDialog
          label={row.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={close}
        />
      )}
    />
  );
}

interface DialogProps<Value> extends ChoiceProps<Value> {
  onClose: () => void;
}

function ChoiceDialog<Value>({
  label,
  options,
  value,
  onChange,
  onClose,
}: DialogProps<Value>): ReactElement {
  const list = useRef<ScrollView>(null);
  const chosenAt = options.findIndex((option) => option.value === value);

  function showChosen(): void {
    list.current?.scrollTo({ y: Math.max(0, chosenAt - ROWS_ABOVE) * SIZE.row, animated: false });
  }

  function choose(chosen: Value): void {
    onClose();
    onChange(chosen);
  }

  return (
    <Dialog title={label} onClose={onClose}>
      <ScrollView ref={list} onContentSizeChange={showChosen}>
        {options.map((option, at) => (
          <OptionRow
            key={option.label}
            label={option.label}
            chosen={at === chosenAt}
            onPress={() => choose(option.value)}
          />
        ))}
      </ScrollView>
    </Dialog>
  );
}

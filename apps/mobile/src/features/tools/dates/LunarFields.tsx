import type { LunarDate } from '@mistleaf/almanac/lunar/lunarCalendar';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { FieldProps, ValueProps } from '../../../components/controls/fieldProps';
import { Dialog } from '../../../components/dialogs/Dialog';
import { CellGrid } from '../../../components/pickers/CellGrid';
import { PickerCell } from '../../../components/pickers/PickerCell';
import { YearList } from '../../../components/pickers/YearList';
import { PickerRow } from '../../../components/rows/PickerRow';
import { SwitchRow } from '../../../components/rows/SwitchRow';
import { en } from '../../../locales/en';
import { SPACE } from '../../../theme/tokens';

const words = en.tools.converter;

/** Each part is set on its own, so that a date can be looked up even if it does not exist. */
export function LunarFields({ value, onChange }: ValueProps<LunarDate>): ReactElement {
  return (
    <>
      <NumberRow
        label={words.year}
        value={value.year}
        onChange={(year) => onChange({ ...value, year })}
        renderPicker={(field) => <YearList {...field} />}
      />
      <NumberRow
        label={words.month}
        value={value.month}
        onChange={(month) => onChange({ ...value, month })}
        renderPicker={(field) => <NumberGrid {...field} count={12} />}
      />
      <NumberRow
        label={words.day}
        value={value.day}
        onChange={(day) => onChange({ ...value, day })}
        renderPicker={(field) => <NumberGrid {...field} count={30} />}
      />
      <SwitchRow
        label={words.leap}
        value={value.leap}
        onChange={(leap) => onChange({ ...value, leap })}
      />
    </>
  );
}

interface NumberRowProps extends FieldProps<number> {
  renderPicker: (field: ValueProps<number>) => ReactElement;
}

function NumberRow({ label, value, onChange, renderPicker }: NumberRowProps): ReactElement {
  function renderDialog(close: () => void): ReactElement {
    function pick(number: number): void {
      close();
      onChange(number);
    }
    return (
      <Dialog title={label} onClose={close}>
        {renderPicker({ value, onChange: pick })}
      </Dialog>
    );
  }
  return <PickerRow label={label} value={`${value}`} renderDialog={renderDialog} />;
}

function NumberGrid({
  value,
  onChange,
  count,
}: ValueProps<number> & { count: number }): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.grid}>
      <CellGrid columns={6}>
        {Array.from({ length: count }, (_, index) => index + 1).map((number) => (
          <PickerCell
            key={number}
            text={`${number}`}
            chosen={number === value}
            onPress={() => onChange(number)}
          />
        ))}
      </CellGrid>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ grid: { paddingHorizontal: SPACE.s, paddingBottom: SPACE.s } });

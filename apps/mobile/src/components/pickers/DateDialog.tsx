import { makeDay, partsOf, type Day } from '@mistleaf/almanac/days/day';
import { monthGrid, stepMonth } from '@mistleaf/almanac/days/ranges';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useFormats } from '../../locales/useFormats';
import { longDate, monthAndYear } from '../../locales/words/dateWords';
import type { FieldProps } from '../controls/fieldProps';
import { WeekdayHeads } from '../days/WeekdayHeads';
import { Dialog } from '../dialogs/Dialog';
import { CellRow } from './CellRow';
import { MonthBar } from './MonthBar';
import { MonthChooser } from './MonthChooser';
import { CELL_HEIGHT, PickerCell } from './PickerCell';

interface Props extends FieldProps<Day> {
  onClose: () => void;
}

export function DateDialog({ label, value, onChange, onClose }: Props): ReactElement {
  const { weekStart } = useFormats();
  const [shown, setShown] = useState(value);
  const [choosingMonth, setChoosingMonth] = useState(false);

  function showMonth(year: number, month: number): void {
    setShown(makeDay(year, month, 1));
    setChoosingMonth(false);
  }

  function pick(day: Day): void {
    onClose();
    onChange(day);
  }

  if (choosingMonth) {
    return (
      <Dialog title={label} onClose={onClose}>
        <MonthChooser around={shown} onChoose={showMonth} />
      </Dialog>
    );
  }

  return (
    <Dialog title={label} onClose={onClose}>
      <MonthBar
        name={monthAndYear(shown)}
        previous={stepMonth(shown, -1)}
        next={stepMonth(shown, 1)}
        onStep={setShown}
        onPressName={() => setChoosingMonth(true)}
      />
      <WeekdayHeads />
      <ScrollView contentContainerStyle={styles.sixWeeks}>
        {monthGrid(shown, weekStart).map((week) => (
          <CellRow key={week[0]}>
            {week.map((day) => (
              <PickerCell
                key={day}
                text={`${partsOf(day).dayOfMonth}`}
                label={longDate(day)}
                chosen={day === value}
                faint={partsOf(day).month !== partsOf(shown).month}
                onPress={() => pick(day)}
              />
            ))}
          </CellRow>
        ))}
      </ScrollView>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  // Keeps the arrows still as the months change.
  sixWeeks: { height: 6 * CELL_HEIGHT },
});

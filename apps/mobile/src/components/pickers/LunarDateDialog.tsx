import type { Day } from '@mistleaf/almanac/days/day';
import type { LunarCalendar } from '@mistleaf/almanac/lunar/lunarCalendar';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { en } from '../../locales/en';
import { dateSpan } from '../../locales/words/dateWords';
import { dotted } from '../../locales/words/dotted';
import { animalYear } from '../../locales/words/lunarWords';
import { SPACE } from '../../theme/tokens';
import type { FieldProps } from '../controls/fieldProps';
import { Dialog } from '../dialogs/Dialog';
import { Text } from '../text/Text';
import { CellGrid } from './CellGrid';
import { LunarMonthChooser } from './LunarMonthChooser';
import { lunarMonthAround, monthsBeside, type ShownMonth } from './lunarMonths';
import { MonthBar } from './MonthBar';
import { PickerCell } from './PickerCell';

interface Props extends FieldProps<Day> {
  firstMonth: ShownMonth;
  calendar: LunarCalendar;
  onClose: () => void;
}

/** Picks a day by its lunar year, month and day. It offers only dates that exist. */
export function LunarDateDialog(props: Props): ReactElement {
  const { label, value, onChange, firstMonth, calendar, onClose } = props;
  const [shown, setShown] = useState(firstMonth);
  const [choosingMonth, setChoosingMonth] = useState(false);
  const { previous, next } = monthsBeside(shown, calendar);
  const solarSpan = dateSpan({ from: shown.days[0], to: shown.days[shown.days.length - 1] });
  const words = en.editors.lunar;

  function show(month: ShownMonth | null): void {
    if (month) setShown(month);
    setChoosingMonth(false);
  }

  function pick(day: Day): void {
    onClose();
    onChange(day);
  }

  if (choosingMonth) {
    return (
      <Dialog title={label} onClose={onClose}>
        <LunarMonthChooser
          firstYear={shown.year}
          calendar={calendar}
          onChoose={(firstDay) => show(lunarMonthAround(firstDay, calendar))}
        />
      </Dialog>
    );
  }

  return (
    <Dialog title={label} onClose={onClose}>
      <MonthBar
        name={words.inYear(words.month(shown.month, shown.leap), shown.year)}
        previous={previous}
        next={next}
        onStep={setShown}
        onPressName={() => setChoosingMonth(true)}
      />
      <Text variant="small" tone="softInk" centered>
        {dotted(animalYear(shown.year, calendar), solarSpan)}
      </Text>
      <ScrollView contentContainerStyle={styles.days}>
        <CellGrid columns={5}>
          {shown.days.map((day, index) => (
            <PickerCell
              key={day}
              text={`${index + 1}`}
              label={words.day(index + 1)}
              chosen={day === value}
              onPress={() => pick(day)}
            />
          ))}
        </CellGrid>
      </ScrollView>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  days: { padding: SPACE.s },
});

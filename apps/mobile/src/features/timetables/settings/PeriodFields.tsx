import { nextPeriod } from '@mistleaf/almanac/timetables/periods';
import type { ClassSlot, Period } from '@mistleaf/almanac/timetables/timetable';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { Tappable } from '../../../components/controls/Tappable';
import { useAsk } from '../../../components/dialogs/useAsk';
import { Group } from '../../../components/rows/Group';
import { Row } from '../../../components/rows/Row';
import { en } from '../../../locales/en';
import { deletionWithClasses } from '../deleting';
import { periodFault } from '../faults';
import { PeriodRow } from './PeriodRow';

interface Props {
  periods: Period[];
  onChange: (periods: Period[]) => void;
  error: string | undefined;
  slots: ClassSlot[];
  formerPeriods: Period[];
}

/** Periods may overlap while the day is being rearranged. Only Save refuses that. */
export function PeriodFields({
  periods,
  onChange,
  error,
  slots,
  formerPeriods,
}: Props): ReactElement {
  const ask = useAsk();

  function replace(changed: Period): void {
    onChange(periods.map((period) => (period.index === changed.index ? changed : period)));
  }

  async function remove({ index }: Period, number: number): Promise<void> {
    const classCount = slots.filter(({ periodIndex }) => periodIndex === index).length;
    const question = deletionWithClasses(en.timetables.deleting.period(number), classCount);
    if (classCount > 0 && !(await ask(question))) return;
    onChange(periods.filter((period) => period.index !== index));
  }

  return (
    <Group title={en.timetables.settings.periods}>
      {periods.map((period, at) => (
        <PeriodRow
          key={period.index}
          period={period}
          number={at + 1}
          error={periodFault(period, periods)}
          onChange={replace}
          onRemove={() => remove(period, at + 1)}
        />
      ))}
      <Tappable onPress={() => onChange([...periods, nextPeriod(periods, formerPeriods)])}>
        <Row icon={Plus} label={en.timetables.settings.addPeriod} error={error} />
      </Tappable>
    </Group>
  );
}

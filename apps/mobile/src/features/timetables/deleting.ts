import { slotsOf } from '@mistleaf/almanac/timetables/classes';
import type { Timetable } from '@mistleaf/almanac/timetables/timetable';

import { useAsk, type Question } from '../../components/dialogs/useAsk';
import { en } from '../../locales/en';
import { keyOf } from '../../state/tables';
import { useRecords } from '../../state/useStores';

const words = en.timetables.deleting;

export function deleteQuestion(title: string, classCount: number): Question<boolean> {
  return {
    title,
    message: classCount > 0 ? words.withClasses(classCount) : undefined,
    answers: [{ label: en.common.delete, value: true, destructive: true }],
  };
}

/** Asks, then deletes a timetable and all that points to it. Resolves with whether it did. */
export function useDeleteTimetable(): (timetable: Timetable) => Promise<boolean> {
  const records = useRecords();
  const ask = useAsk();

  return async (timetable) => {
    const slots = slotsOf(timetable, records.rows('slots'));
    if (!(await ask(deleteQuestion(words.timetable(timetable.name), slots.length)))) return false;

    const choices = records.rows('widgetChoices').filter((row) => row.timetableId === timetable.id);
    records.remove('widgetChoices', ...choices.map((row) => keyOf('widgetChoices', row)));
    records.remove('slots', ...slots.map(({ id }) => id));
    records.remove('timetables', timetable.id);
    return true;
  };
}

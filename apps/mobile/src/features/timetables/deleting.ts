import { slotsOf } from '@mistleaf/almanac/timetables/classes';
import type { Timetable } from '@mistleaf/almanac/timetables/timetable';

import { deletionQuestion } from '../../components/dialogs/deletionQuestion';
import { useAsk, type Question } from '../../components/dialogs/useAsk';
import { en } from '../../locales/en';
import { keyOf } from '../../state/tables';
import { useRecords } from '../../state/useStores';

const words = en.timetables.deleting;

export function deletionWithClasses(title: string, classCount: number): Question<boolean> {
  return deletionQuestion(title, classCount > 0 ? words.withClasses(classCount) : undefined);
}

/** Asks, then deletes a timetable and all that points to it. Resolves with whether it did. */
export function useDeleteTimetable(): (timetable: Timetable) => Promise<boolean> {
  const records = useRecords();
  const ask = useAsk();

  return async (timetable) => {
    const slots = slotsOf(timetable, records.rows('slots'));
    if (!(await ask(deletionWithClasses(words.timetable(timetable.name), slots.length))))
      return false;

    const choices = records.rows('widgetChoices').filter((row) => row.timetableId === timetable.id);
    records.remove('widgetChoices', ...choices.map((row) => keyOf('widgetChoices', row)));
    records.remove('slots', ...slots.map(({ id }) => id));
    records.remove('timetables', timetable.id);
    return true;
  };
}

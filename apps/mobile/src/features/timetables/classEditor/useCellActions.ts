import {
  clearCell,
  fillCell,
  type CellContents,
  type ClassDetails,
  type SlotChanges,
  type WeekScope,
} from '@mistleaf/almanac/timetables/cellChanges';
import type { Timetable } from '@mistleaf/almanac/timetables/timetable';

import { useAsk } from '../../../components/dialogs/useAsk';
import { en } from '../../../locales/en';
import { useStores } from '../../../state/useStores';

const words = en.timetables.class;

export type ClassDraft = ClassDetails & { inOtherWeek: boolean };

interface CellActions {
  /** Then a save or a delete asks which weeks it is for. */
  isInBothWeeks: boolean;
  save: (draft: ClassDraft) => Promise<void>;
  remove: () => Promise<void>;
}

export function useCellActions(
  { twoWeek }: Timetable,
  contents: CellContents,
  finish: (action: () => void) => void,
): CellActions {
  const { records, services } = useStores();
  const ask = useAsk();
  const weeksAgree = contents.shown === contents.other;
  const isInBothWeeks = twoWeek && weeksAgree && contents.shown !== undefined;

  async function chooseScope(title: string, destructive: boolean): Promise<WeekScope | null> {
    // With two-week mode off, a week B that differs is out of sight, and is left as it is.
    if (!isInBothWeeks) return !twoWeek && weeksAgree ? 'bothWeeks' : 'thisWeek';
    return ask<WeekScope>({
      title,
      answers: [
        { label: words.weekOnly(contents.week), value: 'thisWeek', destructive },
        { label: words.bothWeeks, value: 'bothWeeks', destructive },
      ],
    });
  }

  function apply({ save, remove }: SlotChanges): void {
    finish(() => {
      records.put('slots', ...save);
      records.remove('slots', ...remove);
    });
  }

  return {
    isInBothWeeks,
    async save({ subject, room, teacher, color, inOtherWeek }) {
      const details = {
        subject: subject.trim(),
        room: room.trim(),
        teacher: teacher.trim(),
        color,
      };
      const scope = inOtherWeek ? 'bothWeeks' : await chooseScope(words.changeWhich, false);
      if (scope) apply(fillCell(contents, details, scope, services.newId()));
    },
    async remove() {
      const scope = await chooseScope(words.deleteWhich, true);
      if (scope) apply(clearCell(contents, scope));
    },
  };
}

import type { Timing } from '@mistleaf/almanac/days/timing';
import { timingDraftOf, type TimingDraft } from '@mistleaf/almanac/events/timingDraft';
import { parseQuickAdd, type QuickAdd } from '@mistleaf/almanac/quickAdd/parseQuickAdd';

import { timingFault, titleFault, type Faults } from '../../components/editors/fieldRules';

export interface QuickDraft {
  text: string;
  /** What the text says. `title` and `timing` differ from it once the user has adjusted them. */
  reading: QuickAdd;
  title: string;
  timing: TimingDraft;
}

export function quickDraftOf(text: string, now: Date): QuickDraft {
  const reading = parseQuickAdd(text, now);
  return { text, reading, title: reading.title, timing: timingDraftOf(reading) };
}

/** An adjusted field stays as it was set, until the text says something new about it. */
export function withText(draft: QuickDraft, text: string, now: Date): QuickDraft {
  const fresh = quickDraftOf(text, now);
  if (text.trim() === '') return fresh;
  return {
    ...fresh,
    title: fresh.reading.title === draft.reading.title ? draft.title : fresh.title,
    timing: sameTiming(fresh.reading, draft.reading) ? draft.timing : fresh.timing,
  };
}

function sameTiming(one: Timing, other: Timing): boolean {
  return one.start === other.start && one.end === other.end;
}

export function quickFaults({ title, timing }: QuickDraft): Faults<QuickDraft> {
  return { title: titleFault(title), timing: timingFault(timing) };
}

import { dayPart } from '@mistleaf/almanac/days/wallClock';
import type { CalendarEvent } from '@mistleaf/almanac/events/event';
import type { EventDraft } from '@mistleaf/almanac/events/eventDraft';
import type { SeriesScope } from '@mistleaf/almanac/events/seriesChange';
import { isRepeating } from '@mistleaf/almanac/repeats/repeatRule';
import { ruleMoved, samePattern } from '@mistleaf/almanac/repeats/rulePattern';

import { optionsOf } from '../../components/controls/fieldProps';
import type { Answer, Question } from '../../components/dialogs/useAsk';
import { en } from '../../locales/en';
import { shortDate } from '../../locales/words/dateWords';
import { hasDates, type EventEdit } from './eventEdit';

type RuleChange = 'sameRule' | 'newEnd' | 'newPattern' | 'noRepeat';

const words = en.editors.event;

const SCOPES: SeriesScope[] = ['one', 'following', 'all'];

/** The scopes in which a change takes away dates that the user may not have in mind. */
const COSTLY_SCOPES: Record<RuleChange, SeriesScope[]> = {
  sameRule: [],
  newEnd: [],
  newPattern: ['all'],
  noRepeat: ['following', 'all'],
};

function scopeAnswers(destructive: SeriesScope[]): Answer<SeriesScope>[] {
  return optionsOf(SCOPES, words.scopes).map((scope) => ({
    ...scope,
    destructive: destructive.includes(scope.value),
  }));
}

/** A rule that has only followed its date to another day is the same rule. */
function ruleChangeOf({ repeat, timing }: EventDraft, opened: EventDraft): RuleChange {
  if (!isRepeating(repeat)) return 'noRepeat';
  const moved = ruleMoved(opened.repeat, dayPart(opened.timing.start), dayPart(timing.start));
  if (!samePattern(repeat, moved)) return 'newPattern';
  return repeat.until === opened.repeat.until ? 'sameRule' : 'newEnd';
}

export function editQuestion(
  draft: EventDraft,
  opened: EventDraft,
  edit: EventEdit,
): Question<SeriesScope> {
  const { until } = draft.repeat;
  if (until && !hasDates(draft, edit, 'following')) {
    return {
      title: words.endQuestion(shortDate(until)),
      message: words.endNote,
      answers: [{ label: words.end, value: 'all', destructive: true }],
    };
  }
  const change = ruleChangeOf(draft, opened);
  return {
    title: words.editScope,
    message: words.scopeNotes[change],
    answers: scopeAnswers(COSTLY_SCOPES[change]),
  };
}

export function deleteQuestion(event: CalendarEvent): Question<SeriesScope> {
  if (isRepeating(event.repeat)) {
    const message = en.editors.splitOffNote;
    return { title: words.deleteScope, message, answers: scopeAnswers(SCOPES) };
  }
  return {
    title: words.deleteQuestion,
    answers: [{ label: en.common.delete, value: 'all', destructive: true }],
  };
}

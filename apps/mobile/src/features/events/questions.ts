import type { CalendarEvent } from '@mistleaf/almanac/events/event';
import type { SeriesScope } from '@mistleaf/almanac/events/seriesChange';
import { isRepeating } from '@mistleaf/almanac/repeats/repeatRule';

import { optionsOf } from '../../components/choice';
import type { Question } from '../../components/dialogs/useAsk';
import { en } from '../../locales/en';

const words = en.editors.event;

const SCOPES = optionsOf<SeriesScope>(['one', 'following', 'all'], words.scopes);

export const EDIT_QUESTION: Question<SeriesScope> = { title: words.editScope, answers: SCOPES };

export function deleteQuestion(event: CalendarEvent): Question<SeriesScope> {
  if (isRepeating(event.repeat)) {
    const answers = SCOPES.map((scope) => ({ ...scope, destructive: true }));
    return { title: words.deleteScope, answers };
  }
  return {
    title: words.deleteQuestion,
    answers: [{ label: en.common.delete, value: 'all', destructive: true }],
  };
}

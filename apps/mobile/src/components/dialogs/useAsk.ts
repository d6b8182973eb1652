import { createContext, use } from 'react';

import type { Option } from '../controls/fieldProps';

export interface Answer<Value> extends Option<Value> {
  destructive?: boolean;
}

export interface Question<Value> {
  title: string;
  message?: string;
  /** With none, the dialog only tells something. */
  answers: Answer<Value>[];
  closeLabel?: string;
}

/** Shows a dialog. Resolves with the answer's value, or with null if it is closed. */
export type Ask = <Value>(question: Question<Value>) => Promise<Value | null>;

export const AskContext = createContext<Ask | null>(null);

export function useAsk(): Ask {
  const ask = use(AskContext);
  if (!ask) throw new Error('Questions are shown by <QuestionHost>.');
  return ask;
}

import { en } from '../../locales/en';
import type { Question } from './useAsk';

export function deletionQuestion(title: string, message?: string): Question<boolean> {
  return { title, message, answers: [{ label: en.common.delete, value: true, destructive: true }] };
}

import { foldText } from '../search/foldText';

/** The words of a name, in the letters a–z and digits only. */
export function plainWords(text: string): string[] {
  return foldText(text).match(/[a-z0-9]+/g) ?? [];
}

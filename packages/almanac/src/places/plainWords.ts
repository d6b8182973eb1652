import { foldText } from '../search/foldText';

/** The words of a name, in the letters a–z, digits, Chinese characters and Hangul only. */
export function plainWords(text: string): string[] {
  return foldText(text).match(/[a-z0-9\u4e00-\u9fff\uac00-\ud7a3]+/g) ?? [];
}

import entries from './catalogue.json';

export interface Character {
  glyph: string;
  pinyin: string;
  meaning: string;
}

export interface Painting {
  id: number;
  /** Names the painting's scene file and its folder of images. */
  name: string;
  family: string;
  title: { chinese: string; english: string };
  /** The painting's subject, which is that day's character. */
  character: Character;
}

/** In order of id. The ids take the twelve families in turn, so neighbouring days differ. */
export const PAINTINGS: readonly Painting[] = entries;

export const PAINTING_COUNT = PAINTINGS.length;

export function paintingOf(id: number): Painting {
  return PAINTINGS[id - 1];
}

interface TermTip {
  /** A sentence on what the term marks. */
  marks: string;
  food: string[];
  home: string[];
}

/** By the sun's longitude in degrees. */
export type TermTips = Record<number, TermTip>;

export const SPACE = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { small: 4, large: 8 } as const;

export const SIZE = {
  touch: 48,
  /** The least that a thumb needs, for targets that crowd together. */
  denseTouch: 44,
  row: 56,
  tallRow: 72,
  groupGap: 10,
  icon: 22,
  smallIcon: 16,
  /** On a tablet, content keeps to a column this wide. */
  column: 720,
} as const;

/** Each weight is its own family, because Android does not pick a bundled font by weight. */
export const FONT = {
  regular: 'Inter_400Regular',
  strong: 'Inter_600SemiBold',
  serif: 'MistleafSerif',
} as const;

/** A phone cuts text off at its box, and the serif's descenders need a line of 1.4 times its size. */
export const TYPE = {
  display: { fontFamily: FONT.serif, fontSize: 26, lineHeight: 37 },
  heading: { fontFamily: FONT.serif, fontSize: 20, lineHeight: 28 },
  title: { fontFamily: FONT.strong, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: FONT.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: FONT.strong, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONT.regular, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: FONT.regular, fontSize: 12, lineHeight: 16 },
} as const;

/** How far the phone's text size may enlarge text whose box cannot grow, such as a grid cell. */
export const TIGHT_TEXT_SCALE = 1.2;

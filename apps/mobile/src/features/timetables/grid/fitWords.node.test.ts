import { expect, it } from 'vitest';

import { fitWords } from './fitWords';

const PHONE_CELL = 60;

it.each(['Art', 'Design and craft', '中華人民共和國近代史綱要'])('leaves "%s" to wrap', (text) => {
  expect(fitWords(text, PHONE_CELL)).toMatchObject({ fontSize: 11, mayWrap: true });
});

it.each(['Mathematics', 'Further Mathematics'])('shrinks "%s" to keep it whole', (text) => {
  expect(fitWords(text, PHONE_CELL).fontSize).toBeLessThan(10);
});

it('does not let large text undo the shrinking', () => {
  expect(fitWords('Mathematics', PHONE_CELL).mostScale).toBe(1);
});

it('keeps to one line a word that no readable size would fit', () => {
  expect(fitWords('Sozialwissenschaften', PHONE_CELL).mayWrap).toBe(false);
});

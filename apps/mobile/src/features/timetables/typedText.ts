import { characterCount, fitsIn, TITLE_LIMIT } from '@mistleaf/almanac/records/fields';
import * as v from 'valibot';

import { en } from '../../locales/en';

/** A name, subject, room or teacher as it is typed. */
export const TypedTextSchema = v.pipe(
  v.string(),
  v.trim(),
  v.check(
    (text) => fitsIn(TITLE_LIMIT, text),
    ({ input }) => en.editors.errors.tooLong(TITLE_LIMIT, characterCount(input) - TITLE_LIMIT),
  ),
);

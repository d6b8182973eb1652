import { characterCount } from '@mistleaf/almanac/records/fields';
import * as v from 'valibot';

import { en } from '../../locales/en';

export const SHORTEST_PASSWORD = 6;

/** Spaces count, at the ends too. */
const TypedSchema = v.pipe(v.string(), v.normalize('NFC'));

export const NewPasswordSchema = v.pipe(
  v.object({
    password: v.pipe(
      TypedSchema,
      v.check(
        (password) => characterCount(password) >= SHORTEST_PASSWORD,
        en.backup.password.tooShort(SHORTEST_PASSWORD),
      ),
    ),
    again: TypedSchema,
  }),
  v.forward(
    v.check(({ password, again }) => password === again, en.backup.password.different),
    ['again'],
  ),
);

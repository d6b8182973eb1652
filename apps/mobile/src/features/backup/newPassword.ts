import { characterCount } from '@mistleaf/almanac/records/fields';

import type { Faults } from '../../components/editors/faults';
import { en } from '../../locales/en';

export const SHORTEST_PASSWORD = 6;

interface NewPassword {
  password: string;
  again: string;
}

/** Spaces count, at the ends too. */
export function passwordFaults(typed: NewPassword): Faults<NewPassword> {
  const { tooShort, different } = en.backup.password;
  const password = typed.password.normalize('NFC');
  if (characterCount(password) < SHORTEST_PASSWORD)
    return { password: tooShort(SHORTEST_PASSWORD) };
  return password === typed.again.normalize('NFC') ? {} : { again: different };
}

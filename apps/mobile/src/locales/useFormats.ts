import { MONDAY } from '@mistleaf/almanac/days/day';
import { createContext, use } from 'react';

import { formatsFor, type Formats } from './formats';

export const FormatsContext = createContext(
  formatsFor({ clock: 24, weekStart: MONDAY, temperatureUnit: 'celsius' }),
);

export function useFormats(): Formats {
  return use(FormatsContext);
}

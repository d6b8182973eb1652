import { createContext, use } from 'react';

import { formatsFor, type Formats } from './formats';

export const FormatsContext = createContext(
  formatsFor({ clock: 24, weekStart: 1, temperatureUnit: 'celsius' }),
);

export function useFormats(): Formats {
  return use(FormatsContext);
}

import * as v from 'valibot';

/** Records keep a colour by name, so that each theme can show it in a shade that reads. */
export const PIGMENTS = [
  'indigo',
  'vermilion',
  'ochre',
  'pine',
  'teal',
  'plum',
  'rose',
  'slate',
] as const;

export const PigmentSchema = v.picklist(PIGMENTS);

export type Pigment = v.InferOutput<typeof PigmentSchema>;

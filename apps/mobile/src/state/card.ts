import { PaintingIdSchema } from '@mistleaf/almanac/dailyPage/dailyPage';
import { InstantSchema } from '@mistleaf/almanac/days/schemas';
import { IdSchema, ShortTextSchema } from '@mistleaf/almanac/records/fields';
import * as v from 'valibot';

/** A bare file name. The app's folder can move, and a path could point outside it. */
export const PhotoNameSchema = v.pipe(v.string(), v.regex(/^[\w-]{1,64}\.jpg$/));

export function photoNameFrom(id: string): string {
  return `${id}.jpg`;
}

/** A saved New Year card. */
export const CardSchema = v.object({
  id: IdSchema,
  paintingId: PaintingIdSchema,
  text: ShortTextSchema,
  photo: PhotoNameSchema,
  createdAt: InstantSchema,
});

export type Card = v.InferOutput<typeof CardSchema>;

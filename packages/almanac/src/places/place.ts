import * as v from 'valibot';

export const PlaceSchema = v.object({
  lat: v.pipe(v.number(), v.minValue(-90), v.maxValue(90)),
  lon: v.pipe(v.number(), v.minValue(-180), v.maxValue(180)),
  label: v.string(),
});

export type Place = v.InferOutput<typeof PlaceSchema>;

export type Coordinates = Pick<Place, 'lat' | 'lon'>;

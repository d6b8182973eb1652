/** Dawn and dusk are night with a tint: the sun is below the horizon by 6° or less. */
export const LIGHTS = ['dawn', 'day', 'dusk', 'night'] as const;

export type Light = (typeof LIGHTS)[number];

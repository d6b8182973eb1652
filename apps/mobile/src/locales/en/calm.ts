export const calm = {};

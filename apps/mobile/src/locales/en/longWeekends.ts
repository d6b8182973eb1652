export const longWeekends = {};

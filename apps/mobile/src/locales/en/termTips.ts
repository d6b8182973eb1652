export const termTips = {};

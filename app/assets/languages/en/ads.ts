export const ads = {};

export const calculators = {};

import type {calculators as english} from '../en/calculators';

export const calculators: typeof english = {};

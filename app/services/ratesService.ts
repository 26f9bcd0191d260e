import {getJson, paths} from './backend';

export const ratesService = {
  getRates: (year?: number) => getJson(paths.rates, {year}),
};

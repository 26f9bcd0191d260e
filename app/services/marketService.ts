import {getJson, paths} from './backend';

export const marketService = {
  getRegions: (parent?: string) => getJson(paths.regions, {parent}),
  searchRegions: (q: string) => getJson(paths.regions, {q}),
  getCategories: () => getJson(paths.categories),
  getMarket: (dongCode: string) => getJson(paths.market(dongCode)),
  getDistrict: (code: string) => getJson(paths.district(code)),
};

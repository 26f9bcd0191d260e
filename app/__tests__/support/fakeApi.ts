import {AxiosError} from 'axios';
import type {Api} from '../../services/api';

export const httpError = (status: number) =>
  Object.assign(new AxiosError(`HTTP ${status}`), {
    response: {status, data: {message: 'Refused'}},
  });

function found(value) {
  if (value === undefined) {
    throw httpError(404);
  }
  return value;
}

/**
 * The backend, from fixtures. Change `data` as a test goes; set `network.down`
 * or `network.delayMs` for a failing or slow one. Each method is a jest.fn.
 */
export function createFakeApi(fixtures = {}) {
  const data = {
    regions: [],
    categories: [],
    snapshots: [],
    districts: {},
    tips: [],
    qa: [],
    rates: [],
    ads: [],
    ...fixtures,
  };
  const network = {down: false, delayMs: 0};
  const call = answer =>
    jest.fn(async (...args) => {
      if (network.delayMs > 0) {
        await new Promise(resolve => setTimeout(resolve, network.delayMs));
      }
      if (network.down) {
        throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
      }
      return answer(...args);
    });

  const api = {
    getRegions: call((parent = null) =>
      data.regions.filter(region => region.parentCode === parent),
    ),
    searchRegions: call(query =>
      data.regions.filter(region => region.path && region.name.includes(query)),
    ),
    getCategories: call(() => data.categories),
    getMarket: call(code =>
      found(data.snapshots.find(snapshot => snapshot.dongCode === code)),
    ),
    getDistrict: call(code => found(data.districts[code])),
    getTips: call(() => data.tips),
    getTip: call(id => found(data.tips.find(tip => tip.id === id))),
    getQaList: call(() => data.qa),
    getQaEntry: call(id => found(data.qa.find(entry => entry.id === id))),
    getRates: call(year =>
      found(data.rates.find(rates => !year || rates.year === year)),
    ),
    registerInstall: call(() => undefined),
    reportCrash: call(() => undefined),
    nextAd: call(() => data.ads.shift() ?? null),
    countAdTap: call(() => undefined),
    reportAd: call(() => undefined),
  } satisfies Api;
  return {...api, data, network};
}

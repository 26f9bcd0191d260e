import {adService} from './adService';
import {contentService} from './contentService';
import {installService} from './installService';
import {marketService} from './marketService';
import {ratesService} from './ratesService';

/** Every call that the app makes. Tests put a fake in its place. */
export const backendApi = {
  ...marketService,
  ...contentService,
  ...ratesService,
  ...installService,
  ...adService,
};
export type Api = typeof backendApi;

import {adSchema, type Ad} from '@sba/core';
import {http, paths} from './backend';

export const adService = {
  async nextAd(deviceId: string, hiddenAdIds: string[]): Promise<Ad | null> {
    const answer = await http.post(paths.nextAd, {deviceId, hiddenAdIds});
    return answer.status === 204 ? null : adSchema.parse(answer.data);
  },
  async countAdTap(adId: string, deviceId: string): Promise<void> {
    await http.post(paths.adTaps(adId), {deviceId});
  },
  async reportAd(adId: string, deviceId: string): Promise<void> {
    await http.post(paths.adReports(adId), {deviceId});
  },
};

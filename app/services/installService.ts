import type {CrashReport} from '@sba/core';
import {http, paths} from './backend';

export const installService = {
  async registerInstall(deviceId: string): Promise<void> {
    await http.post(paths.installs, {deviceId});
  },
  async reportCrash(report: CrashReport): Promise<void> {
    await http.post(paths.crashes, report);
  },
};

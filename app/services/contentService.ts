import {getJson, paths} from './backend';

export const contentService = {
  getTips: () => getJson(paths.tips),
  getTip: (id: string) => getJson(paths.tip(id)),
  getQaList: () => getJson(paths.qaList),
  getQaEntry: (id: string) => getJson(paths.qaEntry(id)),
};

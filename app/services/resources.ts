import {
  categorySchema,
  districtSchema,
  marketSnapshotSchema,
  qaEntrySchema,
  regionSchema,
  tipCardSchema,
} from '@sba/core';
import * as z from 'zod';
import type {Api} from './api';

export interface Resource<Data> {
  /** Checks the server's answer, and the cached copy when it is read back. */
  schema: z.ZodType<Data>;
  load: (api: Api, id: string) => Promise<unknown>;
  /** How long the phone keeps it. `always` is for sets that cannot grow far. */
  kept: 'always' | 'recent' | 'never';
  /** A screen that comes into view asks again after this long. */
  freshSeconds: number;
}

const resource = <Data>(definition: Resource<Data>): Resource<Data> =>
  definition;

/** What screens can read from the backend, through useResource. */
export const resources = {
  regions: resource({
    schema: z.array(regionSchema),
    load: (api, parent) => api.getRegions(parent || undefined),
    kept: 'always',
    freshSeconds: 60,
  }),
  regionSearch: resource({
    schema: z.array(regionSchema),
    load: (api, query) => api.searchRegions(query),
    kept: 'never',
    freshSeconds: 60,
  }),
  categories: resource({
    schema: z.array(categorySchema),
    load: api => api.getCategories(),
    kept: 'always',
    freshSeconds: 60,
  }),
  market: resource({
    schema: marketSnapshotSchema,
    load: (api, dongCode) => api.getMarket(dongCode),
    kept: 'recent',
    freshSeconds: 0,
  }),
  district: resource({
    schema: districtSchema,
    load: (api, code) => api.getDistrict(code),
    kept: 'recent',
    freshSeconds: 60,
  }),
  tips: resource({
    schema: z.array(tipCardSchema),
    load: api => api.getTips(),
    kept: 'always',
    freshSeconds: 0,
  }),
  tip: resource({
    schema: tipCardSchema,
    load: (api, id) => api.getTip(id),
    kept: 'never',
    freshSeconds: 0,
  }),
  qaList: resource({
    schema: z.array(qaEntrySchema),
    load: api => api.getQaList(),
    kept: 'always',
    freshSeconds: 0,
  }),
  qaEntry: resource({
    schema: qaEntrySchema,
    load: (api, id) => api.getQaEntry(id),
    kept: 'never',
    freshSeconds: 0,
  }),
};

export type ResourceName = keyof typeof resources;
export type ResourceData<Name extends ResourceName> = z.infer<
  (typeof resources)[Name]['schema']
>;

export interface ResourceRef {
  name: ResourceName;
  id: string;
}

export const resourceKey = ({name, id}: ResourceRef): string => `${name}/${id}`;

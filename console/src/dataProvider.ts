import {compareNames, proseMatcher} from '@sba/core';
import type {DataProvider, GetListParams, RaRecord} from 'react-admin';
import {request} from './request';

const SEARCHED_FIELDS = ['title', 'question', 'lines', 'cautions'];

function compare(a: unknown, b: unknown): number {
  return typeof a === 'number' && typeof b === 'number'
    ? a - b
    : compareNames(String(a ?? ''), String(b ?? ''));
}

/** The lists are short, so they come whole and are cut into pages here. */
function arrange<Row extends RaRecord>(
  rows: Row[],
  {filter, sort, pagination}: GetListParams,
): {data: Row[]; total: number} {
  const matches = proseMatcher(filter?.q ?? '');
  const kept = rows.filter(row =>
    matches(SEARCHED_FIELDS.flatMap(field => row[field] ?? [])),
  );
  if (sort) {
    const direction = sort.order === 'ASC' ? 1 : -1;
    kept.sort((a, b) => direction * compare(a[sort.field], b[sort.field]));
  }
  const {page, perPage} = pagination ?? {page: 1, perPage: kept.length};
  return {
    data: kept.slice((page - 1) * perPage, page * perPage),
    total: kept.length,
  };
}

const pathOf = (resource: string, id: RaRecord['id']): string =>
  `${resource}/${encodeURIComponent(id)}`;

const notOffered = (): Promise<never> =>
  Promise.reject(new Error('The console works on one record at a time.'));

export const dataProvider: DataProvider = {
  getList: async (resource, params) =>
    arrange(await request('GET', resource), params),
  getOne: async (resource, {id}) => ({
    data: await request('GET', pathOf(resource, id)),
  }),
  create: async (resource, {data}) => ({
    data: await request('POST', resource, data),
  }),
  update: async (resource, {id, data}) => ({
    data: await request('PUT', pathOf(resource, id), data),
  }),
  delete: async (resource, {id, previousData}) => ({
    data: await request(
      'DELETE',
      `${pathOf(resource, id)}?version=${previousData?.version}`,
    ),
  }),
  getMany: notOffered,
  getManyReference: notOffered,
  updateMany: notOffered,
  deleteMany: notOffered,
};

import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {compareNames} from '@sba/core';
import * as z from 'zod';
import type {LocalRecord} from '../../models/LocalRecord';
import type {RecordFormat} from '../../services/recordFormat';

const newestFirst = (a: LocalRecord, b: LocalRecord): number =>
  compareNames(b.createdAt, a.createdAt) || compareNames(a.id, b.id);

/** A list of the user's records, newest first. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- the slice's type is the toolkit's to infer
export function createRecordList<Item extends LocalRecord>(
  name: string,
  itemSchema: z.ZodType<Item>,
) {
  const slice = createSlice({
    name,
    initialState: {items: [] as Item[]},
    reducers: {
      /** Adds, replaces or restores a record; its age gives its place. */
      put(state, {payload}: PayloadAction<Item>) {
        const others = (state.items as Item[]).filter(
          item => item.id !== payload.id,
        );
        return {...state, items: [...others, payload].sort(newestFirst)};
      },
      remove(state, {payload: id}: PayloadAction<string>) {
        state.items = state.items.filter(item => item.id !== id);
      },
    },
  });
  const format: RecordFormat = {
    version: 1,
    schema: z.object({items: z.array(itemSchema)}),
  };
  return {...slice, format};
}

import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {categorySchema, type Category} from '@sba/core';
import * as z from 'zod';
import {placeSchema} from '../../models/Place';

const schema = z.object({
  trade: categorySchema.nullable(),
  recent: z.array(placeSchema),
  compared: z.array(placeSchema),
});
const initialState: z.infer<typeof schema> = {
  trade: null,
  recent: [],
  compared: [],
};

export const marketChoices = {
  ...createSlice({
    name: 'marketChoices',
    initialState,
    reducers: {
      chooseTrade(state, {payload}: PayloadAction<Category | null>) {
        state.trade = payload;
      },
    },
  }),
  format: {version: 1, schema},
};

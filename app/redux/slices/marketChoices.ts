import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {categorySchema, MAX_COMPARED, type Category} from '@sba/core';
import * as z from 'zod';
import {placeSchema, type Place} from '../../models/Place';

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

const MAX_RECENT = 5;

const without = (places: Place[], dongCode: string): Place[] =>
  places.filter(place => place.dongCode !== dongCode);

export const marketChoices = {
  ...createSlice({
    name: 'marketChoices',
    initialState,
    reducers: {
      chooseTrade(state, {payload}: PayloadAction<Category | null>) {
        state.trade = payload;
      },
      visit(state, {payload}: PayloadAction<Place>) {
        state.recent = [
          payload,
          ...without(state.recent, payload.dongCode),
        ].slice(0, MAX_RECENT);
      },
      compare({compared}, {payload}: PayloadAction<Place>) {
        const isNew = compared.every(
          place => place.dongCode !== payload.dongCode,
        );
        if (isNew && compared.length < MAX_COMPARED) {
          compared.push(payload);
        }
      },
      stopComparing(state, {payload: dongCode}: PayloadAction<string>) {
        state.compared = without(state.compared, dongCode);
      },
    },
  }),
  format: {version: 1, schema},
};

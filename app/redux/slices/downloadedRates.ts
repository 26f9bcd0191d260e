import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {ratesConfigSchema, withRates, type RatesConfig} from '@sba/core';
import * as z from 'zod';

const schema = z.object({sets: z.array(ratesConfigSchema)});
const initialState: z.infer<typeof schema> = {sets: []};

export const downloadedRates = {
  ...createSlice({
    name: 'downloadedRates',
    initialState,
    reducers: {
      received(state, {payload}: PayloadAction<RatesConfig>) {
        state.sets = withRates(state.sets, payload);
      },
    },
  }),
  format: {version: 1, schema},
};

import {createSlice} from '@reduxjs/toolkit';
import {ratesConfigSchema} from '@sba/core';
import * as z from 'zod';

const schema = z.object({sets: z.array(ratesConfigSchema)});
const initialState: z.infer<typeof schema> = {sets: []};

export const downloadedRates = {
  ...createSlice({name: 'downloadedRates', initialState, reducers: {}}),
  format: {version: 1, schema},
};

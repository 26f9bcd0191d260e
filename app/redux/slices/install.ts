import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {MAX_HIDDEN_ADS} from '@sba/core';
import {v4 as uuid} from 'uuid';
import * as z from 'zod';

const schema = z.object({
  deviceId: z.uuid(),
  registered: z.boolean(),
  hiddenAdIds: z.array(z.string()),
});

export const install = {
  ...createSlice({
    name: 'install',
    initialState: (): z.infer<typeof schema> => ({
      deviceId: uuid(),
      registered: false,
      hiddenAdIds: [],
    }),
    reducers: {
      markRegistered(state) {
        state.registered = true;
      },
      hideAd(state, {payload: adId}: PayloadAction<string>) {
        state.hiddenAdIds = [...state.hiddenAdIds, adId].slice(-MAX_HIDDEN_ADS);
      },
    },
  }),
  format: {version: 1, schema},
};

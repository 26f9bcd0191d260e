import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {BuildProgress} from '@sba/core';

const initialState: Record<string, BuildProgress | undefined> = {};

/** How far the server is with each resource that it is still building. */
export const buildProgress = createSlice({
  name: 'buildProgress',
  initialState,
  reducers: {
    report(
      state,
      {payload}: PayloadAction<{key: string; progress?: BuildProgress}>,
    ) {
      state[payload.key] = payload.progress;
    },
  },
});

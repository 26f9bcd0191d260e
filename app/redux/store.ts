import {combineReducers, configureStore, type Reducer} from '@reduxjs/toolkit';
import {districtCodeOf} from '@sba/core';
import {persistReducer, persistStore} from 'redux-persist';
import type {Api} from '../services/api';
import {Cache} from '../services/cache';
import type {RecordFormat} from '../services/recordFormat';
import {RecordStorage} from '../services/recordStorage';
import {resourceKey} from '../services/resources';
import {bookmarks} from './slices/bookmarks';
import {buildProgress} from './slices/buildProgress';
import {calcRecords} from './slices/calcRecords';
import {downloadedRates} from './slices/downloadedRates';
import {install} from './slices/install';
import {marketChoices} from './slices/marketChoices';
import {resourceQueries} from './slices/resourceQueries';
import {savedRegions} from './slices/savedRegions';

/** What thunks and queries get as their extra argument. */
export interface StoreServices {
  api: Api;
  cache: Cache;
  records: RecordStorage;
}

/** Each slice has its own storage key, so that one fault cannot reach the rest. */
function stored<State>(
  slice: {name: string; reducer: Reducer<State>; format: RecordFormat},
  records: RecordStorage,
): Reducer<State> {
  const config = {
    key: slice.name,
    keyPrefix: 'records:',
    version: slice.format.version,
    storage: records.engineFor(slice.format),
    serialize: false,
    deserialize: false,
    // By default a slow read is given up, and then written over.
    timeout: 0,
  };
  return persistReducer(config, slice.reducer) as unknown as Reducer<State>;
}

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- the state's type is inferred from it
export function createAppStore(api: Api) {
  const cache: Cache = new Cache(pinnedKeys);
  const records = new RecordStorage(cache);
  const services: StoreServices = {api, cache, records};
  const store = configureStore({
    reducer: combineReducers({
      savedRegions: stored(savedRegions, records),
      calcRecords: stored(calcRecords, records),
      bookmarks: stored(bookmarks, records),
      marketChoices: stored(marketChoices, records),
      downloadedRates: stored(downloadedRates, records),
      install: stored(install, records),
      buildProgress: buildProgress.reducer,
      resourceQueries: resourceQueries.reducer,
    }),
    middleware: defaults =>
      defaults({
        thunk: {extraArgument: services},
        // Both walk every cached answer on every action.
        serializableCheck: false,
        immutableCheck: false,
      }).concat(resourceQueries.middleware),
  });
  const persistor = persistStore(store);

  function pinnedKeys(): Set<string> | null {
    if (!persistor.getState().bootstrapped || !records.openedWhole) {
      return null;
    }
    const state = store.getState();
    return new Set(
      [...state.savedRegions.items, ...state.marketChoices.compared].flatMap(
        ({dongCode}) => [
          resourceKey({name: 'market', id: dongCode}),
          resourceKey({name: 'district', id: districtCodeOf(dongCode)}),
        ],
      ),
    );
  }

  return {store, persistor, ...services};
}

export type AppStore = ReturnType<typeof createAppStore>;
export type AppState = ReturnType<AppStore['store']['getState']>;
export type AppDispatch = AppStore['store']['dispatch'];

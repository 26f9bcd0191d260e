import {createApi, fakeBaseQuery} from '@reduxjs/toolkit/query/react';
import {buildProgressSchema, type BuildProgress} from '@sba/core';
import {isGone} from '../../services/backend';
import {
  resourceKey,
  resources,
  type Resource,
  type ResourceRef,
} from '../../services/resources';
import type {StoreServices} from '../store';
import {buildProgress} from './buildProgress';

/** `gone` is the backend's 404. Every other failure is `unreachable`. */
export type Failure = 'gone' | 'unreachable';

const BUILD_PATIENCE_MS = 60_000;
const ASK_AGAIN_MS = 1500;

/** Asks again for as long as the server answers that it is building. */
async function untilBuilt(
  ask: () => Promise<unknown>,
  onProgress: (progress: BuildProgress) => void,
  signal: AbortSignal,
): Promise<unknown> {
  const deadline = Date.now() + BUILD_PATIENCE_MS;
  while (Date.now() < deadline && !signal.aborted) {
    const answer = await ask();
    const building = buildProgressSchema.safeParse(answer);
    if (!building.success) {
      return answer;
    }
    onProgress(building.data);
    await new Promise<void>(resolve => setTimeout(resolve, ASK_AGAIN_MS));
  }
  throw new Error('The build took too long');
}

export const resourceQueries = createApi({
  reducerPath: 'resourceQueries',
  baseQuery: fakeBaseQuery<Failure>(),
  refetchOnFocus: true,
  endpoints: build => ({
    cached: build.query<unknown, ResourceRef>({
      async queryFn(ref, {extra}) {
        const {schema, kept}: Resource<unknown> = resources[ref.name];
        const {cache} = extra as StoreServices;
        return {
          data:
            kept === 'never'
              ? null
              : await cache.read({key: resourceKey(ref), kept}, schema),
        };
      },
    }),
    fetched: build.query<unknown, ResourceRef>({
      async queryFn(ref, {extra, dispatch, signal}) {
        const {schema, kept, load}: Resource<unknown> = resources[ref.name];
        const {api, cache} = extra as StoreServices;
        const key = resourceKey(ref);
        const report = (progress?: BuildProgress): void => {
          dispatch(buildProgress.actions.report({key, progress}));
        };
        try {
          const data = schema.parse(
            await untilBuilt(() => load(api, ref.id), report, signal),
          );
          if (kept !== 'never') {
            void cache.write({key, kept}, data);
          }
          return {data};
        } catch (error) {
          return {error: isGone(error) ? 'gone' : 'unreachable'};
        } finally {
          report();
        }
      },
    }),
  }),
});

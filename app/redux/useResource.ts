import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {copyWithStructuralSharing, skipToken} from '@reduxjs/toolkit/query';
import type {BuildProgress} from '@sba/core';
import {useCallback, useMemo, useState} from 'react';
import {
  resourceKey,
  resources,
  type ResourceData,
  type ResourceName,
} from '../services/resources';
import {useAppDispatch, useAppSelector} from './hooks';
import {resourceQueries, type Failure} from './slices/resourceQueries';

export interface ResourceState<Data> {
  /** The server's latest answer, or else the phone's copy. */
  data: Data | undefined;
  /** Why the last request failed. It stays until one succeeds. */
  failure: Failure | undefined;
  /** There is nothing to show, and no request under way that might bring it. */
  failed: boolean;
  loading: boolean;
  /** Set while the server is building it. */
  progress: BuildProgress | undefined;
  reload: () => void;
}

const {cached, fetched} = resourceQueries.endpoints;

/**
 * Shows the phone's copy at once, and asks the server whenever the screen or
 * the app comes into view. A null id asks for nothing.
 */
export function useResource<Name extends ResourceName>(
  name: Name,
  id: string | null = '',
): ResourceState<ResourceData<Name>> {
  const dispatch = useAppDispatch();
  const ref = useMemo(() => (id === null ? null : {name, id}), [name, id]);
  const copy = cached.useQuery(ref ?? skipToken, {refetchOnFocus: false});
  const [wasInView, setWasInView] = useState(useNavigation().isFocused);
  const answer = fetched.useQuery((wasInView && ref) || skipToken);
  const progress = useAppSelector(state =>
    ref ? state.buildProgress[resourceKey(ref)] : undefined,
  );

  const ask = useCallback(
    (forceRefetch: number | true) => {
      if (ref) {
        void dispatch(fetched.initiate(ref, {subscribe: false, forceRefetch}));
      }
    },
    [dispatch, ref],
  );
  useFocusEffect(
    useCallback(() => {
      setWasInView(true);
      ask(resources[name].freshSeconds || true);
    }, [ask, name]),
  );
  const reload = useCallback(() => ask(true), [ask]);

  // What the answer repeats of the copy stays the same object, and is not redrawn.
  const data = useMemo(
    () =>
      copyWithStructuralSharing(
        copy.currentData,
        answer.currentData ?? copy.currentData ?? undefined,
      ) as ResourceData<Name> | undefined,
    [copy.currentData, answer.currentData],
  );
  const loading = answer.isFetching || copy.isFetching;
  // Until the copy is read, a failure would flash an error over good data.
  const failure =
    ref && !copy.isFetching ? (answer.error as Failure | undefined) : undefined;
  const failed = !data && !loading && failure !== undefined;
  return {data, failure, failed, loading, progress, reload};
}

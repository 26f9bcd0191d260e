import {
  districtCodeOf,
  districtContext,
  type DistrictContext,
  type MarketSnapshot,
} from '@sba/core';
import {useDeferredValue, useMemo} from 'react';
import {useResource, type ResourceState} from './useResource';

export interface MarketState extends ResourceState<MarketSnapshot> {
  /** Arrives after the report, or never; the report is whole without it. */
  context: DistrictContext | null;
}

/** A dong's report and its place in its district. Null asks for nothing. */
export function useMarket(dongCode: string | null): MarketState {
  const report = useResource('market', dongCode);
  const snapshot = report.data;
  // Deferred, so that reading the district never holds up the report's paint.
  const districtCode = useDeferredValue(
    snapshot?.totalStores ? districtCodeOf(snapshot.dongCode) : null,
  );
  const {data: district} = useResource('district', districtCode);
  const context = useMemo(
    () => (snapshot && district ? districtContext(snapshot, district) : null),
    [snapshot, district],
  );
  return {...report, context};
}

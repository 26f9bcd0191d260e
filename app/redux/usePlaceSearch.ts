import {useEffect, useMemo, useState} from 'react';
import type {Place} from '../models/Place';
import {useResource} from './useResource';

const TYPING_PAUSE_MS = 150;

export interface PlaceSearch {
  /** Absent until the first answer, and after a failure. */
  places: Place[] | undefined;
  failed: boolean;
  reload: () => void;
}

/** The query as it was when typing last paused; it starts and ends at once. */
function usePausedQuery(query: string): string {
  const [paused, setPaused] = useState(query);
  if (!paused !== !query) {
    setPaused(query);
  }
  useEffect(() => {
    const timer = setTimeout(() => setPaused(query), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [query]);
  return paused;
}

/** The dongs that the backend finds by name. An empty query asks for nothing. */
export function usePlaceSearch(query: string): PlaceSearch {
  const asked = usePausedQuery(query);
  const {data, failed, reload} = useResource('regionSearch', asked || null);
  // The last matches stay up until the next arrive, so the list never blinks.
  const [shown, setShown] = useState(data);
  if (data !== shown && (data || failed || !asked)) {
    setShown(data);
  }
  const places = useMemo(
    () =>
      shown?.map(({code, name, path}) => ({
        dongCode: code,
        label: path ?? name,
      })),
    [shown],
  );
  return {places, failed, reload};
}

import {
  BUNDLED_RATES,
  koreanYear,
  ratesConfigSchema,
  withRates,
  type RatesConfig,
} from '@sba/core';
import {useEffect, useMemo} from 'react';
import {useAppInFront} from '../components/useAppInFront';
import {useAppSelector, useServices} from './hooks';
import {downloadedRates} from './slices/downloadedRates';

/** The bundled sets, with each download that is no older in its year's place. */
export function useKnownRates(): RatesConfig[] {
  const sets = useAppSelector(state => state.downloadedRates.sets);
  return useMemo(() => sets.reduce(withRates, BUNDLED_RATES), [sets]);
}

/** Asks for last year's, this year's and next year's rates while in front. */
export function useRatesRefresh(): void {
  const {api, store} = useServices();
  const inFront = useAppInFront();
  useEffect(() => {
    async function refresh(year: number): Promise<void> {
      const answer = await api.getRates(year).catch(() => undefined);
      const {data} = ratesConfigSchema.safeParse(answer);
      if (data?.year === year) {
        store.dispatch(downloadedRates.actions.received(data));
      }
    }
    if (inFront) {
      const year = koreanYear(Date.now());
      [year - 1, year, year + 1].forEach(refresh);
    }
  }, [api, store, inFront]);
}

import type {Ad} from '@sba/core';
import {useEffect, useState} from 'react';
import {useServices} from '../redux/hooks';
import {useAppInFront} from './useAppInFront';

const ROTATION_MS = 60_000;

/** The ad to show, changed once a minute at most and only while it is seen. */
export function useRotatingAd(visible: boolean): [Ad | null, () => void] {
  const {api, store} = useServices();
  const watched = useAppInFront() && visible;
  const [turn, setTurn] = useState<{ad: Ad | null; endsAt: number}>({
    ad: null,
    endsAt: 0,
  });

  useEffect(() => {
    if (!watched) {
      return;
    }
    const timer = setTimeout(
      async () => {
        // Booked before asking, so that a slow answer is not asked for twice.
        setTurn(last => ({...last, endsAt: Date.now() + ROTATION_MS}));
        const {deviceId, hiddenAdIds} = store.getState().install;
        const ad = await api.nextAd(deviceId, hiddenAdIds).catch(() => null);
        setTurn({ad, endsAt: Date.now() + ROTATION_MS});
      },
      Math.max(0, turn.endsAt - Date.now()),
    );
    return () => clearTimeout(timer);
  }, [api, store, watched, turn.endsAt]);

  return [turn.ad, () => setTurn(last => ({...last, ad: null}))];
}

import {CommonActions, useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import type {TabName} from '../models/Routes';

const PAUSE_MS = 200;

/**
 * Draws these tabs out of sight after the first screen, one at a time, so that
 * a tap only has to show them. They ask the backend for nothing until then.
 */
export function useTabsDrawnAhead(tabs: readonly TabName[]): void {
  const navigation = useNavigation();
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function drawInTurn([next, ...rest]: readonly TabName[]): void {
      if (next) {
        timer = setTimeout(() => {
          navigation.dispatch(CommonActions.preload(next));
          drawInTurn(rest);
        }, PAUSE_MS);
      }
    }
    drawInTurn(tabs);
    return () => clearTimeout(timer);
  }, [navigation, tabs]);
}

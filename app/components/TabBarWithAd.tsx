import {
  BottomTabBar,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {getFocusedRouteNameFromRoute} from '@react-navigation/native';
import {useEffect, useState, type ReactElement} from 'react';
import {Keyboard} from 'react-native';
import type {AdSlot} from './AdSlot';

interface Props extends BottomTabBarProps {
  Slot: AdSlot;
  adFreeScreens: readonly string[];
}

function useKeyboardShown(): boolean {
  const [shown, setShown] = useState(false);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener('keyboardWillShow', () => setShown(true)),
      Keyboard.addListener('keyboardDidShow', () => setShown(true)),
      Keyboard.addListener('keyboardDidHide', () => setShown(false)),
    ];
    return () => listeners.forEach(listener => listener.remove());
  }, []);
  return shown;
}

/** One slot for the whole app, so that changing tabs does not change the ad. */
export function TabBarWithAd({
  Slot,
  adFreeScreens,
  ...bar
}: Props): ReactElement {
  const keyboardShown = useKeyboardShown();
  const tab = bar.state.routes[bar.state.index];
  const screen = (tab && getFocusedRouteNameFromRoute(tab)) ?? '';
  return (
    <>
      <Slot visible={!keyboardShown && !adFreeScreens.includes(screen)} />
      <BottomTabBar {...bar} />
    </>
  );
}

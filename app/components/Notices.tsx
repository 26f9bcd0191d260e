import {useIsFocused} from '@react-navigation/native';
import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {StyleSheet} from 'react-native';
import {Snackbar} from 'react-native-paper';
import {TOUCH_SIZE, useLargeText} from './theme';

export interface Notice {
  message: string;
  action?: {label: string; onPress: () => void};
  durationMs?: number;
}
type Notify = (notice: Notice | null) => void;

const DEFAULT_DURATION_MS = 3000;

const NoticeContext = createContext<Notice | null>(null);
const NotifyContext = createContext<Notify>(() => undefined);

/** Shows a snackbar in place of the last one; null takes it away. */
export const useNotify = (): Notify => useContext(NotifyContext);

export function NoticeProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [notice, setNotice] = useState<Notice | null>(null);
  useEffect(() => {
    if (notice) {
      const {durationMs = DEFAULT_DURATION_MS} = notice;
      const timer = setTimeout(() => setNotice(null), durationMs);
      return () => clearTimeout(timer);
    }
  }, [notice]);
  return (
    <NotifyContext value={setNotice}>
      <NoticeContext value={notice}>{children}</NoticeContext>
    </NotifyContext>
  );
}

/** Sits at the foot of each tab's stack, and so above the ad slot. */
export function NoticeBar(): ReactElement | null {
  const notice = useContext(NoticeContext);
  const notify = useNotify();
  const largeText = useLargeText();
  if (!useIsFocused() || !notice) {
    return null;
  }
  const {action} = notice;
  return (
    <Snackbar
      visible
      duration={Infinity}
      wrapperStyle={styles.wrapper}
      style={largeText && styles.stacked}
      contentStyle={largeText && styles.stackedText}
      // Paper dismisses after the action, which would wipe a notice it raises.
      onDismiss={() => undefined}
      action={
        action && {
          label: action.label,
          contentStyle: styles.action,
          onPress() {
            notify(null);
            action.onPress();
          },
        }
      }>
      {notice.message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  // The tab bar below already clears the home bar.
  wrapper: {paddingBottom: 0},
  stacked: {flexDirection: 'column'},
  stackedText: {flex: undefined},
  action: {minHeight: TOUCH_SIZE},
});

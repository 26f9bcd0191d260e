import type {ReactElement, Ref} from 'react';
import {ScrollView, StyleSheet, type ScrollViewProps} from 'react-native';
import {space} from './theme';

/** A screen's scrolling column. Lists spread `pageProps` to match it. */
export function Page(
  props: ScrollViewProps & {ref?: Ref<ScrollView>},
): ReactElement {
  return <ScrollView {...pageProps} {...props} />;
}

const styles = StyleSheet.create({
  column: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 640,
    alignSelf: 'center',
    padding: space.md,
    gap: space.md,
  },
});

export const pageProps = {
  contentContainerStyle: styles.column,
  keyboardShouldPersistTaps: 'handled',
} as const;

import {useNavigation} from '@react-navigation/native';
import {useLayoutEffect, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

/** Puts IconActions at the right of the screen's header. */
export function useHeaderActions(actions: ReactNode): void {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    navigation.setOptions({headerRight: inRow(actions)});
  }, [navigation, actions]);
}

const inRow = (actions: ReactNode) => (): ReactNode => (
  <View style={styles.row}>{actions}</View>
);

const styles = StyleSheet.create({row: {flexDirection: 'row'}});

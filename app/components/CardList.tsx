import {useState, type ReactElement, type ReactNode} from 'react';
import {FlatList, StyleSheet, View, type ListRenderItem} from 'react-native';
import {pageProps} from './Page';
import {space} from './theme';

interface Props<Item> {
  items: Item[];
  renderItem: ListRenderItem<Item>;
  /** Scrolls with the rows, so that large text leaves them room. */
  header: ReactNode;
  empty: ReactElement;
  /** What a pull reloads. */
  source?: {loading: boolean; reload: () => void};
}

// Rows are not drawn again while `renderItem` stays the same.
// FlatList's types lack the prop.
const KEEP_ROWS = {strictMode: true};

/** A screen's long list of ListCards. */
export function CardList<Item extends {id: string}>({
  items,
  renderItem,
  header,
  empty,
  source,
}: Props<Item>): ReactElement {
  // Only a pull shows the spinner, not the reload on coming into view.
  const [pull, setPull] = useState<'none' | 'asked' | 'loading'>('none');
  if (pull === 'asked' && source?.loading) {
    setPull('loading');
  } else if (pull === 'loading' && !source?.loading) {
    setPull('none');
  }
  return (
    <FlatList
      testID="card-list"
      {...pageProps}
      contentContainerStyle={[pageProps.contentContainerStyle, styles.list]}
      data={items}
      renderItem={renderItem}
      {...KEEP_ROWS}
      initialNumToRender={8}
      maxToRenderPerBatch={4}
      windowSize={5}
      ListHeaderComponent={
        header ? <View style={styles.header}>{header}</View> : null
      }
      ListEmptyComponent={empty}
      refreshing={pull !== 'none'}
      onRefresh={
        source &&
        (() => {
          setPull('asked');
          source.reload();
        })
      }
    />
  );
}

const styles = StyleSheet.create({
  list: {gap: 12},
  header: {gap: space.sm},
});

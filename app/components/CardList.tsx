import {memo, useState, type ReactElement, type ReactNode} from 'react';
import {FlatList, StyleSheet, View, type CellRendererProps} from 'react-native';
import {pageProps} from './Page';
import {space} from './theme';

/** While it stays the same function, a row is drawn only once. */
export type RenderRow<Item> = (item: Item) => ReactElement;

interface Props<Item> {
  items: Item[];
  keyOf: (item: Item) => string;
  renderRow: RenderRow<Item>;
  /** Scrolls with the rows, so that large text leaves them room. */
  header: ReactNode;
  empty?: ReactElement;
  footer?: ReactElement;
  /** What a pull reloads. */
  source?: {loading: boolean; reload: () => void};
}

function PlainRow<Item>({
  item,
  render,
}: {
  item: Item;
  render: RenderRow<Item>;
}): ReactElement {
  return render(item);
}
const Row = memo(PlainRow) as typeof PlainRow;

function Cell({onLayout, ...props}: CellRendererProps<unknown>): ReactElement {
  return (
    <View
      {...props}
      style={styles.row}
      // A browser measures a hidden screen's rows as empty, and the list would
      // lose its place.
      onLayout={event => event.nativeEvent.layout.height && onLayout?.(event)}
    />
  );
}

/** A screen's long list of ListCards, drawn only near the part in view. */
export function CardList<Item>({
  items,
  keyOf,
  renderRow,
  header,
  empty,
  footer,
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
      keyExtractor={keyOf}
      renderItem={({item}) => <Row item={item} render={renderRow} />}
      CellRendererComponent={Cell}
      initialNumToRender={7}
      maxToRenderPerBatch={3}
      windowSize={3}
      ListHeaderComponent={
        header ? <View style={styles.header}>{header}</View> : null
      }
      ListEmptyComponent={empty}
      ListFooterComponent={footer}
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
  // If the edge of FlatList's window falls into a gap, it draws every row.
  list: {gap: 0},
  row: {paddingBottom: 12},
  header: {gap: 12, paddingBottom: space.md},
});

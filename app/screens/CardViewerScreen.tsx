import type {TipCard} from '@sba/core';
import {useRef, useState, type ReactElement} from 'react';
import {
  AccessibilityInfo,
  StyleSheet,
  useWindowDimensions,
  View,
  type FlatList as NativeFlatList,
} from 'react-native';
import {FlatList} from 'react-native-gesture-handler';
import {AppText} from '../components/AppText';
import {ContentDetail} from '../components/ContentDetail';
import {Page} from '../components/Page';
import {PageDots} from '../components/PageDots';
import {space, useLargeText} from '../components/theme';
import {TipPicture} from '../components/TipPicture';
import type {ScreenProps} from '../models/Routes';

export function CardViewerScreen({
  route,
}: ScreenProps<'CardViewer'>): ReactElement {
  return (
    <ContentDetail type="tip" id={route.params.tipId}>
      {tip => <Pager key={tip.id} tip={tip} />}
    </ContentDetail>
  );
}

function Pager({tip: {title, cards}}: {tip: TipCard}): ReactElement {
  const {width, height} = useWindowDimensions();
  const pager = useRef<NativeFlatList>(null);
  const [scrolledTo, setScrolledTo] = useState(0);
  const index = Math.max(0, Math.min(scrolledTo, cards.length - 1));
  // The picture leaves room for the start of the text on a short screen.
  const largeText = useLargeText();
  const pictureShare = largeText || height < 700 ? 0.25 : 0.42;
  const pictureSize = Math.min(width - 2 * space.md, height * pictureShare);

  function turnTo(next: number): void {
    pager.current?.scrollToIndex({index: next});
    AccessibilityInfo.announceForAccessibility(cards[next]?.text ?? '');
  }

  return (
    <View style={styles.fill}>
      <FlatList
        // A new width moves every page, so the pager starts again at its card.
        key={width}
        initialScrollIndex={index}
        ref={pager}
        testID="pager"
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        data={cards}
        initialNumToRender={cards.length}
        getItemLayout={(_, page) => ({
          index: page,
          length: width,
          offset: width * page,
        })}
        // A browser never sends onMomentumScrollEnd.
        scrollEventThrottle={16}
        onScroll={({nativeEvent}) =>
          setScrolledTo(Math.round(nativeEvent.contentOffset.x / width))
        }
        renderItem={({item, index: page}) => (
          <Page aria-hidden={page !== index} style={{width}}>
            <AppText
              role="heading"
              variant={largeText ? 'smallStrong' : 'heading'}>
              {title}
            </AppText>
            <TipPicture url={item.imageUrl} size={pictureSize} />
            <AppText>{item.text}</AppText>
          </Page>
        )}
      />
      <PageDots index={index} total={cards.length} onTurn={turnTo} />
    </View>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});

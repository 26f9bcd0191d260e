import {startTransition, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../components/AppText';
import {Callout} from '../components/Callout';
import {CardList} from '../components/CardList';
import type {IconName} from '../components/Icon';
import {pageProps} from '../components/Page';
import {Segments} from '../components/Segments';
import {StateMessage} from '../components/StateMessage';
import {useLargeText} from '../components/theme';
import {useSavedRow, type SavedItem} from '../components/useSavedRow';
import type {BookmarkType} from '../models/Bookmark';
import {useAppSelector, useServices} from '../redux/hooks';
import {useResource} from '../redux/useResource';

const SEGMENTS = {
  regions: {slice: 'savedRegions', icon: 'storefront-outline'},
  calculations: {slice: 'calcRecords', icon: 'calculator-variant-outline'},
  bookmarks: {slice: 'bookmarks', icon: 'bookmark-outline'},
} as const satisfies Record<string, {slice: string; icon: IconName}>;
type Segment = keyof typeof SEGMENTS;

export function SavedScreen(): ReactElement {
  const {t} = useTranslation(['content', 'common']);
  const {records} = useServices();
  const renderRow = useSavedRow();
  // Large segments scroll away with the rows, to leave them room.
  const largeText = useLargeText();
  const [segment, setSegment] = useState<Segment>('regions');
  const items: SavedItem[] = useAppSelector(
    state => state[SEGMENTS[segment].slice].items,
  );

  // The backend's answers mark the bookmarks whose items are gone.
  const idIfShown = (type: BookmarkType): '' | null =>
    items.some(item => 'targetType' in item && item.targetType === type)
      ? ''
      : null;
  const tips = useResource('tips', idIfShown('tip'));
  const qaList = useResource('qaList', idIfShown('qa'));
  const bookmarked = {
    loading: tips.loading || qaList.loading,
    reload() {
      tips.reload();
      qaList.reload();
    },
  };

  const segments = (
    <Segments
      label={t('saved.kind')}
      options={(Object.keys(SEGMENTS) as Segment[]).map(value => ({
        value,
        label: t(`saved.segments.${value}`),
      }))}
      value={segment}
      onChange={chosen => startTransition(() => setSegment(chosen))}
    />
  );

  return (
    <>
      {!largeText && <View style={styles.segments}>{segments}</View>}
      <CardList
        // A list that is kept would draw as many rows as the last segment had.
        key={largeText ? '' : segment}
        items={items}
        source={
          segment === 'bookmarks' && items.length > 0 ? bookmarked : undefined
        }
        header={
          <>
            {largeText && segments}
            {!records.openedWhole && (
              <Callout tone="warning" text={t('common:storage.readFailed')} />
            )}
            {items.length > 0 && (
              <AppText variant="small" color="muted" style={styles.hint}>
                {t('saved.swipeHint')}
              </AppText>
            )}
          </>
        }
        keyOf={item => item.id}
        renderRow={renderRow}
        empty={
          <StateMessage
            icon={SEGMENTS[segment].icon}
            title={t('saved.empty')}
            hint={t(`saved.emptyHints.${segment}`)}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  segments: {...pageProps.contentContainerStyle, flexGrow: 0, paddingBottom: 0},
  hint: {textAlign: 'right'},
});

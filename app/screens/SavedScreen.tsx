import {koreanDate} from '@sba/core';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../components/AppText';
import {Callout} from '../components/Callout';
import {CardList} from '../components/CardList';
import {DeletableCard} from '../components/DeletableCard';
import type {IconName} from '../components/Icon';
import {pageProps} from '../components/Page';
import {Segments} from '../components/Segments';
import {StateMessage} from '../components/StateMessage';
import {useLargeText} from '../components/theme';
import {useCalcSummary} from '../components/useCalcSummary';
import type {Bookmark, BookmarkType} from '../models/Bookmark';
import type {CalcRecord} from '../models/CalcRecord';
import type {ScreenProps} from '../models/Routes';
import type {SavedRegion} from '../models/SavedRegion';
import {useAppSelector, useServices} from '../redux/hooks';
import {bookmarks} from '../redux/slices/bookmarks';
import {calcRecords} from '../redux/slices/calcRecords';
import {savedRegions} from '../redux/slices/savedRegions';
import {useDelete} from '../redux/useDelete';
import {useResource} from '../redux/useResource';

const SEGMENTS = {
  regions: {slice: 'savedRegions', icon: 'storefront-outline'},
  calculations: {slice: 'calcRecords', icon: 'calculator-variant-outline'},
  bookmarks: {slice: 'bookmarks', icon: 'bookmark-outline'},
} as const satisfies Record<string, {slice: string; icon: IconName}>;
type Segment = keyof typeof SEGMENTS;
type SavedItem = SavedRegion | CalcRecord | Bookmark;

export function SavedScreen({navigation}: ScreenProps<'Saved'>): ReactElement {
  const {t} = useTranslation(['content', 'common']);
  const {records} = useServices();
  const deleteRecord = useDelete();
  const summarize = useCalcSummary();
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

  function savedOn(time: string): string {
    const moment = Date.parse(time);
    return Number.isNaN(moment)
      ? ''
      : t('saved.savedOn', {date: koreanDate(moment)});
  }
  const regionRow = (region: SavedRegion): ReactElement => (
    <DeletableCard
      title={region.label}
      detail={savedOn(region.createdAt)}
      onPress={() =>
        navigation.navigate('Report', {
          dongCode: region.dongCode,
          label: region.label,
        })
      }
      onDelete={() => deleteRecord(savedRegions.actions, region)}
    />
  );
  const calculationRow = (record: CalcRecord): ReactElement => (
    <DeletableCard
      title={record.label}
      detail={`${summarize(record)}\n${savedOn(record.updatedAt)}`}
      onPress={() =>
        navigation.navigate(
          record.kind === 'pay' ? 'PayCalculator' : 'VatSimulator',
          {recordId: record.id},
        )
      }
      onDelete={() => deleteRecord(calcRecords.actions, record)}
    />
  );
  const bookmarkRow = (bookmark: Bookmark): ReactElement => (
    <DeletableCard
      title={bookmark.title}
      detail={t(
        bookmark.gone ? 'gone.title' : `bookmark.kinds.${bookmark.targetType}`,
      )}
      onPress={() =>
        bookmark.targetType === 'tip'
          ? navigation.navigate('CardViewer', {tipId: bookmark.targetId})
          : navigation.navigate('QaDetail', {qaId: bookmark.targetId})
      }
      onDelete={() => deleteRecord(bookmarks.actions, bookmark)}
    />
  );

  const segments = (
    <Segments
      label={t('saved.kind')}
      options={(Object.keys(SEGMENTS) as Segment[]).map(value => ({
        value,
        label: t(`saved.segments.${value}`),
      }))}
      value={segment}
      onChange={setSegment}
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
        renderRow={item => {
          if ('targetType' in item) {
            return bookmarkRow(item);
          }
          return 'kind' in item ? calculationRow(item) : regionRow(item);
        }}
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

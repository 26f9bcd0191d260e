import {tradeSearch, type Category} from '@sba/core';
import {memo, useCallback, useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {ActionButton} from '../components/ActionButton';
import {Callout} from '../components/Callout';
import {ListCard} from '../components/ListCard';
import {LoadFailed} from '../components/MarketStates';
import {Page, pageProps} from '../components/Page';
import {SearchField} from '../components/SearchField';
import {Spinner, StateMessage} from '../components/StateMessage';
import {space} from '../components/theme';
import type {ScreenProps} from '../models/Routes';
import {useAppSelector} from '../redux/hooks';
import {marketChoices} from '../redux/slices/marketChoices';
import {useResource} from '../redux/useResource';
import {useSave} from '../redux/useSave';

const TradeRow = memo(
  ({type, onChoose}: {type: Category; onChoose: (type: Category) => void}) => (
    <ListCard
      title={type.subName}
      detail={type.mainName}
      onPress={() => onChoose(type)}
    />
  ),
);

export function TradePickerScreen({
  navigation,
}: ScreenProps<'TradePicker'>): ReactElement {
  const {t} = useTranslation('market');
  const save = useSave();
  const trade = useAppSelector(state => state.marketChoices.trade);
  const {data, failure, loading, reload} = useResource('categories');
  const [query, setQuery] = useState('');
  const search = useMemo(() => tradeSearch(data ?? []), [data]);
  const choose = useCallback(
    (type: Category | null) => {
      void save(marketChoices.actions.chooseTrade(type));
      navigation.goBack();
    },
    [save, navigation],
  );

  if (!data) {
    return (
      <Page>
        {failure && !loading ? <LoadFailed onRetry={reload} /> : <Spinner />}
      </Page>
    );
  }
  return (
    <FlatList
      {...pageProps}
      data={search(query)}
      initialNumToRender={8}
      maxToRenderPerBatch={6}
      windowSize={3}
      keyExtractor={type => type.subCode}
      renderItem={({item}) => <TradeRow type={item} onChoose={choose} />}
      ListHeaderComponent={
        <View style={styles.header}>
          <SearchField
            label={t('trade.search')}
            value={query}
            onChange={setQuery}
          />
          {!query && (
            <Callout
              icon="store-search-outline"
              text={
                trade
                  ? t('trade.named', {name: trade.subName})
                  : t('trade.invite')
              }>
              {trade && (
                <ActionButton
                  kind="text"
                  label={t('trade.clear')}
                  onPress={() => choose(null)}
                />
              )}
            </Callout>
          )}
        </View>
      }
      ListEmptyComponent={
        <StateMessage
          icon="magnify"
          title={t('trade.noMatch')}
          hint={t('trade.noMatchHint')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({header: {gap: space.md}});

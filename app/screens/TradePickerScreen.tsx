import {tradeSearch, type Category} from '@sba/core';
import {useCallback, useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionButton} from '../components/ActionButton';
import {Callout} from '../components/Callout';
import {CardList} from '../components/CardList';
import {ListCard} from '../components/ListCard';
import {LoadFailed} from '../components/MarketStates';
import {Page} from '../components/Page';
import {SearchField} from '../components/SearchField';
import {Spinner, StateMessage} from '../components/StateMessage';
import type {ScreenProps} from '../models/Routes';
import {useAppSelector} from '../redux/hooks';
import {marketChoices} from '../redux/slices/marketChoices';
import {useResource} from '../redux/useResource';
import {useSave} from '../redux/useSave';

export function TradePickerScreen({
  navigation,
}: ScreenProps<'TradePicker'>): ReactElement {
  const {t} = useTranslation('market');
  const save = useSave();
  const trade = useAppSelector(state => state.marketChoices.trade);
  const {data, failed, reload} = useResource('categories');
  const [query, setQuery] = useState('');
  const search = useMemo(() => tradeSearch(data ?? []), [data]);
  const choose = useCallback(
    (type: Category | null) => {
      void save(marketChoices.actions.chooseTrade(type));
      navigation.goBack();
    },
    [save, navigation],
  );
  const renderRow = useCallback(
    (type: Category) => (
      <ListCard
        title={type.subName}
        detail={type.mainName}
        onPress={() => choose(type)}
      />
    ),
    [choose],
  );

  if (!data) {
    return (
      <Page>{failed ? <LoadFailed onRetry={reload} /> : <Spinner />}</Page>
    );
  }
  return (
    <CardList
      items={search(query)}
      keyOf={type => type.subCode}
      renderRow={renderRow}
      header={
        <>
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
        </>
      }
      empty={
        <StateMessage
          icon="magnify"
          title={t('trade.noMatch')}
          hint={t('trade.noMatchHint')}
        />
      }
    />
  );
}

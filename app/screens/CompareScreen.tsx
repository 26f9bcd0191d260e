import {MAX_COMPARED} from '@sba/core';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ActionButton} from '../components/ActionButton';
import {ComparisonTables} from '../components/ComparisonTables';
import {IconAction} from '../components/IconAction';
import {ListCard} from '../components/ListCard';
import {SampleNotice} from '../components/MarketStates';
import {Page} from '../components/Page';
import {ShareAction} from '../components/ShareAction';
import {StateMessage} from '../components/StateMessage';
import {space} from '../components/theme';
import {useHeaderActions} from '../components/useHeaderActions';
import type {Place} from '../models/Place';
import type {ScreenProps} from '../models/Routes';
import {useAppSelector} from '../redux/hooks';
import {marketChoices} from '../redux/slices/marketChoices';
import {useMarket, type MarketState} from '../redux/useMarket';
import {useSave} from '../redux/useSave';
import {comparisonText} from '../services/marketShareText';
import {monthText} from '../services/marketWording';

interface Area {
  place: Place;
  market: MarketState;
}

function useAreas(places: Place[]): Area[] {
  // Hooks cannot loop, so there is one for each of the MAX_COMPARED places.
  const markets = [
    useMarket(places[0]?.dongCode ?? null),
    useMarket(places[1]?.dongCode ?? null),
    useMarket(places[2]?.dongCode ?? null),
    useMarket(places[3]?.dongCode ?? null),
  ];
  return markets.flatMap((market, index) => {
    const place = places[index];
    return place ? [{place, market}] : [];
  });
}

function AreaRow({
  place,
  market,
  onOpen,
}: Area & {onOpen: () => void}): ReactElement {
  const {t} = useTranslation('market');
  const {t: common} = useTranslation();
  const save = useSave();
  const {data, failure, failed} = market;
  function status(): string {
    if (failure === 'gone') {
      return t('state.retired');
    }
    if (!data) {
      return common(failed ? 'loadFailed' : 'loading');
    }
    const date = monthText(t, data.dataDate);
    if (failure) {
      return t('state.offline', {date});
    }
    return t(data.stale ? 'state.stale' : 'report.dataOf', {date});
  }
  return (
    <View style={styles.area}>
      <View style={styles.card}>
        <ListCard title={place.label} detail={status()} onPress={onOpen} />
      </View>
      <IconAction
        icon="close"
        label={t('compare.remove', {name: place.label})}
        onPress={() =>
          save(marketChoices.actions.stopComparing(place.dongCode))
        }
      />
    </View>
  );
}

export function CompareScreen({
  navigation,
}: ScreenProps<'Compare'>): ReactElement {
  const {t} = useTranslation('market');
  const {t: common} = useTranslation();
  const {trade, compared} = useAppSelector(state => state.marketChoices);
  const areas = useAreas(compared);
  const reports = areas.flatMap(({place, market: {data, context}}) =>
    data ? [{place, snapshot: data, context}] : [],
  );
  const unreached = areas.filter(
    ({market}) => market.failure === 'unreachable',
  );
  const isReady = reports.length > 1;
  useHeaderActions(
    isReady && <ShareAction text={() => comparisonText(t, reports, trade)} />,
  );

  return (
    <Page>
      {reports.some(({snapshot}) => snapshot.sample) && <SampleNotice />}
      {areas.length < 2 && (
        <StateMessage
          icon="compare-horizontal"
          title={t('compare.needMore')}
          hint={t('compare.needMoreHint')}
        />
      )}
      <View style={styles.areas}>
        {areas.map(area => (
          <AreaRow
            key={area.place.dongCode}
            {...area}
            onOpen={() => navigation.push('Report', area.place)}
          />
        ))}
      </View>
      {unreached.length > 0 && (
        <ActionButton
          kind="text"
          icon="refresh"
          label={common('retry')}
          onPress={() => unreached.forEach(({market}) => market.reload())}
        />
      )}
      {areas.length < MAX_COMPARED && (
        <ActionButton
          kind={areas.length < 2 ? 'primary' : 'secondary'}
          icon="plus"
          label={t('compare.add')}
          onPress={() => navigation.navigate('ComparePicker')}
        />
      )}
      {isReady && <ComparisonTables reports={reports} trade={trade} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  areas: {gap: space.sm},
  area: {flexDirection: 'row', alignItems: 'center'},
  card: {flex: 1},
});

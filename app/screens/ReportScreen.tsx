import {groupDigits, MAX_COMPARED} from '@sba/core';
import {useDeferredValue, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionButton} from '../components/ActionButton';
import {IconAction} from '../components/IconAction';
import {
  FreshnessNotice,
  ReportPending,
  SampleNotice,
} from '../components/MarketStates';
import {Masthead} from '../components/Masthead';
import {useNotify} from '../components/Notices';
import {Page} from '../components/Page';
import {
  AllSectors,
  Brief,
  NumerousTypes,
  TopSectors,
  UnusuallyMany,
} from '../components/ReportArticles';
import {ReportSection} from '../components/ReportSection';
import {ShareAction} from '../components/ShareAction';
import {StateMessage} from '../components/StateMessage';
import {TotalPill} from '../components/TotalPill';
import {TradeSection} from '../components/TradeSection';
import {useHeaderActions} from '../components/useHeaderActions';
import type {Place} from '../models/Place';
import type {ScreenProps} from '../models/Routes';
import {newSavedRegion} from '../models/SavedRegion';
import {useAppSelector} from '../redux/hooks';
import {marketChoices} from '../redux/slices/marketChoices';
import {savedRegions} from '../redux/slices/savedRegions';
import {useMarket} from '../redux/useMarket';
import {useSave} from '../redux/useSave';
import {reportText} from '../services/marketShareText';
import {sourceText} from '../services/marketWording';

function SaveToggle({place}: {place: Place}): ReactElement {
  const {t} = useTranslation('market');
  const save = useSave();
  const notify = useNotify();
  const saved = useAppSelector(state =>
    state.savedRegions.items.find(item => item.dongCode === place.dongCode),
  );
  async function toggle(): Promise<void> {
    const {put, remove} = savedRegions.actions;
    if (await save(saved ? remove(saved.id) : put(newSavedRegion(place)))) {
      notify({message: t(saved ? 'report.unsaved' : 'report.saved')});
    }
  }
  return (
    <IconAction
      icon={saved ? 'bookmark' : 'bookmark-outline'}
      label={t(saved ? 'report.unsave' : 'report.save')}
      active={!!saved}
      onPress={toggle}
    />
  );
}

export function ReportScreen({
  navigation,
  route,
}: ScreenProps<'Report'>): ReactElement {
  const {t} = useTranslation('market');
  const save = useSave();
  const notify = useNotify();
  const place = {dongCode: route.params.dongCode, label: route.params.label};
  const trade = useAppSelector(state => state.marketChoices.trade);
  const compared = useAppSelector(state => state.marketChoices.compared);
  const market = useMarket(place.dongCode);
  const {data: snapshot, context} = market;
  const report = snapshot && {place, snapshot, context};
  // The articles below the first screenful are drawn just after it.
  const showsArticles = useDeferredValue(!!snapshot, false);
  useHeaderActions(
    <>
      {report && <ShareAction text={() => reportText(t, report, trade)} />}
      <SaveToggle place={place} />
    </>,
  );

  function compare(): void {
    if (
      compared.filter(({dongCode}) => dongCode !== place.dongCode).length <
      MAX_COMPARED
    ) {
      void save(marketChoices.actions.compare(place));
    } else {
      notify({message: t('compare.full')});
    }
    navigation.navigate('Compare', undefined, {pop: true});
  }
  return (
    <Page>
      {snapshot?.sample && <SampleNotice />}
      <FreshnessNotice market={market} />
      <Masthead path={place.label} dataDate={snapshot?.dataDate} />
      {!snapshot && <ReportPending market={market} />}
      {snapshot?.totalStores === 0 && (
        <StateMessage
          icon="store-off-outline"
          title={t('state.noStores')}
          hint={t('state.noStoresHint')}
        />
      )}
      {report && snapshot.totalStores > 0 && (
        <>
          <TotalPill
            label={t('report.total')}
            value={groupDigits(snapshot.totalStores)}
            testID="total-stores"
          />
          <TopSectors snapshot={snapshot} />
          <ActionButton
            label={t('report.findRare')}
            onPress={() => navigation.navigate('RareTypes', place)}
          />
          <ActionButton
            kind="secondary"
            icon="compare-horizontal"
            label={t('report.compare')}
            onPress={compare}
          />
          <Brief report={report} />
          {showsArticles && (
            <>
              <TradeSection report={report} trade={trade} />
              {context && <UnusuallyMany context={context} />}
              <NumerousTypes snapshot={snapshot} />
              <AllSectors snapshot={snapshot} />
            </>
          )}
        </>
      )}
      {snapshot && <ReportSection note={sourceText(t, [snapshot])} />}
    </Page>
  );
}

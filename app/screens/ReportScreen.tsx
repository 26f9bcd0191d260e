import {groupDigits, MAX_COMPARED} from '@sba/core';
import {useDeferredValue, useEffect, useMemo, type ReactElement} from 'react';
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
import {Articles, TopSectors} from '../components/ReportArticles';
import {Section} from '../components/Section';
import {ShareAction} from '../components/ShareAction';
import {StateMessage} from '../components/StateMessage';
import {TotalPill} from '../components/TotalPill';
import {useHeaderActions} from '../components/useHeaderActions';
import type {Place} from '../models/Place';
import type {ScreenProps} from '../models/Routes';
import {newSavedRegion} from '../models/SavedRegion';
import {useAppDispatch, useAppSelector} from '../redux/hooks';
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
  const place = route.params;
  const trade = useAppSelector(state => state.marketChoices.trade);
  const compared = useAppSelector(state => state.marketChoices.compared);
  const market = useMarket(place.dongCode);
  const {data: snapshot, context} = market;
  // Articles and header icons are drawn just after the figures on top.
  const report = useDeferredValue(
    useMemo(
      () => (snapshot ? {place, snapshot, context} : null),
      [place, snapshot, context],
    ),
    null,
  );
  useHeaderActions(
    useMemo(
      () => (
        <>
          {report && <ShareAction text={() => reportText(t, report, trade)} />}
          <SaveToggle place={place} />
        </>
      ),
      [t, place, report, trade],
    ),
  );
  const dispatch = useAppDispatch();
  const isShown = report !== null;
  useEffect(() => {
    if (isShown) {
      dispatch(marketChoices.actions.visit(place));
    }
  }, [dispatch, isShown, place]);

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
      {snapshot && snapshot.totalStores > 0 && (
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
          {report && <Articles {...report} trade={trade} />}
        </>
      )}
      {snapshot && <Section note={sourceText(t, [snapshot])} />}
    </Page>
  );
}

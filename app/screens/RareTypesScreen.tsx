import {
  groupBySector,
  isWellUnder,
  missingTypes,
  rareTypes,
  tradeSearch,
  type RareType,
  type SectorGroup,
} from '@sba/core';
import {useCallback, useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../components/AppText';
import {CardList} from '../components/CardList';
import {FigureRow} from '../components/FigureRow';
import {
  FreshnessNotice,
  ReportPending,
  SampleNotice,
} from '../components/MarketStates';
import {Masthead} from '../components/Masthead';
import {Page} from '../components/Page';
import {RareTypeRow} from '../components/RareTypeRow';
import {Section} from '../components/Section';
import {SearchField} from '../components/SearchField';
import {Segments} from '../components/Segments';
import {StateMessage} from '../components/StateMessage';
import type {ScreenProps} from '../models/Routes';
import {useMarket} from '../redux/useMarket';
import {useResource} from '../redux/useResource';
import {sourceText} from '../services/marketWording';

const FILTERS = {
  all: () => true,
  one: (type: RareType) => type.count === 1,
  two: (type: RareType) => type.count === 2,
  under: isWellUnder,
  missing: () => true,
};
type ViewName = keyof typeof FILTERS;

export function RareTypesScreen({
  route,
}: ScreenProps<'RareTypes'>): ReactElement {
  const {t} = useTranslation('market');
  const market = useMarket(route.params.dongCode);
  const {data: snapshot, context} = market;
  const {data: categories} = useResource('categories', context ? '' : null);
  const [query, setQuery] = useState('');
  const [chosenView, setView] = useState<ViewName>('all');

  const views: ViewName[] = ['all', 'one', 'two'];
  if (context) {
    views.push('under', ...(categories ? (['missing'] as const) : []));
  }
  const view = views.includes(chosenView) ? chosenView : 'all';
  const types = useMemo((): RareType[] => {
    if (view === 'missing' && context && categories) {
      return missingTypes(context, categories);
    }
    return snapshot ? rareTypes(snapshot, context).filter(FILTERS[view]) : [];
  }, [view, snapshot, context, categories]);
  const search = useMemo(() => tradeSearch(types), [types]);
  const renderRow = useCallback(
    (row: SectorGroup | RareType) =>
      'types' in row ? (
        <FigureRow
          tone="strong"
          name={row.name}
          figure={t('types', {count: row.types.length})}
        />
      ) : (
        <RareTypeRow type={row} />
      ),
    [t],
  );

  if (!snapshot) {
    return (
      <Page>
        <ReportPending market={market} />
      </Page>
    );
  }
  const matches = new Set(search(query));
  const rows = groupBySector(types.filter(type => matches.has(type))).flatMap(
    group => [group, ...group.types],
  );
  const hasNone = view === 'all' && types.length === 0;
  return (
    <CardList
      items={rows}
      keyOf={row => ('types' in row ? row.name : row.subCode)}
      renderRow={renderRow}
      header={
        <>
          {snapshot.sample && <SampleNotice />}
          <FreshnessNotice market={market} />
          <Masthead path={route.params.label} dataDate={snapshot.dataDate} />
          {(!hasNone || context) && (
            <>
              <SearchField
                label={t('trade.search')}
                value={query}
                onChange={setQuery}
              />
              <Segments
                label={t('rare.filter')}
                options={views.map(value => ({
                  value,
                  label: t(`rare.views.${value}`),
                }))}
                value={view}
                onChange={setView}
              />
              <View aria-live="polite">
                <AppText variant="heading">
                  {t('types', {count: matches.size})}
                </AppText>
                <AppText variant="small" color="muted">
                  {t(`rare.explained.${view}`)}
                </AppText>
                <AppText variant="smallStrong" color="muted">
                  {t('rare.caution')}
                </AppText>
              </View>
            </>
          )}
        </>
      }
      empty={
        hasNone ? (
          <StateMessage icon="store-check-outline" title={t('rare.none')} />
        ) : (
          <StateMessage
            icon="magnify"
            title={t('rare.noMatch')}
            hint={t('rare.noMatchHint')}
          />
        )
      }
      footer={
        <Section note={sourceText(t, [snapshot])}>
          {context && (
            <AppText variant="small" color="muted">
              {t('basis', {dongs: context.dongs.length})}
            </AppText>
          )}
        </Section>
      }
    />
  );
}

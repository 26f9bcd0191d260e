import {
  rankSectors,
  rankTypes,
  topSectors,
  unusuallyMany,
  type Category,
  type DistrictContext,
  type MarketSnapshot,
  type Sector,
} from '@sba/core';
import {memo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  briefFacts,
  expectationText,
  headline,
  storesAndShare,
  storesText,
  type Report,
} from '../services/marketWording';
import {AppText} from './AppText';
import {Bar} from './Bar';
import {FigureRow} from './FigureRow';
import {ListCard} from './ListCard';
import {Section} from './Section';
import {TradeSection} from './TradeSection';

const LISTED_TYPES = 5;

interface Props {
  snapshot: MarketSnapshot;
}

export const TopSectors = memo(({snapshot}: Props): ReactElement => {
  const {t} = useTranslation('market');
  const {top, tied} = topSectors(snapshot.sectors);
  const names = tied.map(sector => sector.name).join(', ');
  return (
    <Section
      title={t('report.top', {count: top.length})}
      note={names && t('report.tied', {names})}>
      {top.map(({code, name, count}, index) => (
        <FigureRow
          key={code}
          tone="strong"
          name={`${index + 1}. ${name}`}
          figure={storesAndShare(t, count, snapshot.totalStores)}>
          <Bar
            fraction={count / snapshot.totalStores}
            height={14}
            color="indigo"
          />
        </FigureRow>
      ))}
    </Section>
  );
});

function Brief({report}: {report: Report}): ReactElement {
  const {t} = useTranslation('market');
  return (
    <Section title={t('report.brief')}>
      <AppText variant="heading" color="accent">
        {headline(t, report)}
      </AppText>
      {briefFacts(t, report).map(fact => (
        <AppText key={fact}>{fact}</AppText>
      ))}
    </Section>
  );
}

function UnusuallyMany({
  context,
}: {
  context: DistrictContext;
}): ReactElement | null {
  const {t} = useTranslation('market');
  const types = unusuallyMany(context).slice(0, LISTED_TYPES);
  if (types.length === 0) {
    return null;
  }
  const most = Math.max(...types.map(type => type.count));
  return (
    <Section
      title={t('report.many')}
      note={t('basis', {dongs: context.dongs.length})}>
      {types.map(({subCode, subName, count, expected}) => (
        <FigureRow
          key={subCode}
          name={subName}
          figure={expectationText(t, count, expected)}>
          <Bar fraction={count / most} color="indigo" />
          <Bar fraction={expected / most} />
        </FigureRow>
      ))}
    </Section>
  );
}

function NumerousTypes({snapshot}: Props): ReactElement {
  const {t} = useTranslation('market');
  const types = rankTypes(snapshot).slice(0, LISTED_TYPES);
  const most = Math.max(...types.map(type => type.count));
  return (
    <Section title={t('report.numerous')}>
      {types.map(({subCode, subName, count}) => (
        <FigureRow
          key={subCode}
          name={subName}
          figure={storesAndShare(t, count, snapshot.totalStores)}>
          <Bar fraction={count / most} color="indigo" />
        </FigureRow>
      ))}
    </Section>
  );
}

function SectorCard({
  snapshot,
  sector,
}: Props & {sector: Sector}): ReactElement {
  const {t} = useTranslation('market');
  const [open, setOpen] = useState(false);
  return (
    <ListCard
      title={sector.name}
      detail={storesAndShare(t, sector.count, snapshot.totalStores)}
      chevron={open ? 'chevron-up' : 'chevron-down'}
      aria-expanded={open}
      onPress={() => setOpen(!open)}>
      {open &&
        rankTypes(snapshot, sector.code).map(type => (
          <FigureRow
            key={type.subCode}
            name={type.subName}
            figure={storesText(t, type.count)}
          />
        ))}
    </ListCard>
  );
}

function AllSectors({snapshot}: Props): ReactElement {
  const {t} = useTranslation('market');
  return (
    <Section title={t('report.sectors')}>
      <AppText color="muted">{t('report.sectorsHint')}</AppText>
      {rankSectors(snapshot.sectors).map(sector => (
        <SectorCard key={sector.code} snapshot={snapshot} sector={sector} />
      ))}
    </Section>
  );
}

/** The newsletter under the top sectors. */
export const Articles = memo(
  ({trade, ...report}: Report & {trade: Category | null}): ReactElement => (
    <>
      <Brief report={report} />
      <TradeSection report={report} trade={trade} />
      {report.context && <UnusuallyMany context={report.context} />}
      <NumerousTypes snapshot={report.snapshot} />
      <AllSectors snapshot={report.snapshot} />
    </>
  ),
);

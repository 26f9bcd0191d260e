import {monthsDiffer, type Category} from '@sba/core';
import {memo, useDeferredValue, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {shallowEqual} from 'react-redux';
import {dongNameOf} from '../models/Place';
import {comparisonTables} from '../services/comparisonTables';
import {sourceText, type Report} from '../services/marketWording';
import {Callout} from './Callout';
import {Section} from './Section';
import {SideBySide} from './SideBySide';
import {TradeButton} from './TradeSection';

const TABLES_ON_TOP = 2;

interface Props {
  reports: Report[];
  trade: Category | null;
}

function Tables({reports, trade}: Props): ReactElement {
  const {t} = useTranslation('market');
  const snapshots = reports.map(report => report.snapshot);
  const shortNames = reports.map(({place}) => dongNameOf(place));
  // Many cities have a 중앙동.
  const names =
    new Set(shortNames).size < shortNames.length
      ? reports.map(({place}) => place.label)
      : shortNames;
  const tables = comparisonTables(t, reports, trade);
  // The long tables further down are drawn just after those on top.
  const shown = useDeferredValue(tables.length, TABLES_ON_TOP);
  return (
    <>
      {monthsDiffer(snapshots) && (
        <Callout tone="warning" text={t('compare.monthsDiffer')} />
      )}
      {!trade && <TradeButton trade={null} />}
      {tables.slice(0, shown).map(table => (
        <SideBySide key={table.title} table={table} names={names} />
      ))}
      {trade && <TradeButton trade={trade} />}
      <Section note={sourceText(t, snapshots)} />
    </>
  );
}

/** Drawn again only for new figures, not for each step of up to eight requests. */
export const ComparisonTables = memo(
  Tables,
  (before, after) =>
    before.trade === after.trade &&
    before.reports.length === after.reports.length &&
    before.reports.every((report, index) =>
      shallowEqual(report, after.reports[index]),
    ),
);

import {
  compareSnapshots,
  countOfType,
  expectedCount,
  groupDigits,
  type Category,
} from '@sba/core';
import {
  expectedFigure,
  shareText,
  type MarketT,
  type Report,
} from './marketWording';

interface Cell {
  text: string;
  /** What the bar under the text measures, if there is one. */
  size?: number;
}

export interface ComparisonTable {
  title: string;
  hint?: string;
  /** Each row has one cell for each report. */
  rows: {name?: string; cells: Cell[]}[];
}

const countCell = (count: number): Cell => ({
  text: groupDigits(count),
  size: count,
});

const shareCell = (count: number, total: number): Cell =>
  total > 0
    ? {text: shareText(count, total), size: count / total}
    : {text: '–'};

function tradeTable(
  t: MarketT,
  reports: Report[],
  {subCode, subName}: Category,
): ComparisonTable {
  const table: ComparisonTable = {
    title: t('trade.named', {name: subName}),
    rows: [
      {
        name: t('trade.here'),
        cells: reports.map(({snapshot}) =>
          countCell(countOfType(snapshot, subCode)),
        ),
      },
      {
        name: t('trade.share'),
        cells: reports.map(({snapshot}) =>
          shareCell(countOfType(snapshot, subCode), snapshot.totalStores),
        ),
      },
    ],
  };
  if (reports.some(report => report.context)) {
    table.hint = t('basis', {
      dongs: reports
        .map(({context}) => context?.dongs.length ?? '–')
        .join(' / '),
    });
    table.rows.push({
      name: t('trade.expected'),
      cells: reports.map(({context}) => ({
        text: context ? expectedFigure(expectedCount(context, subCode)) : '–',
      })),
    });
  }
  return table;
}

/** A comparison's contents, for the screen and the shared text alike. */
export function comparisonTables(
  t: MarketT,
  reports: Report[],
  trade: Category | null,
): ComparisonTable[] {
  const snapshots = reports.map(report => report.snapshot);
  const totals = snapshots.map(snapshot => snapshot.totalStores);
  const {sectors, differingTypes} = compareSnapshots(snapshots);
  const tables: ComparisonTable[] = [
    ...(trade ? [tradeTable(t, reports, trade)] : []),
    {title: t('report.total'), rows: [{cells: totals.map(countCell)}]},
    {
      title: t('compare.sectors'),
      rows: sectors.map(({name, counts}) => ({
        name,
        cells: counts.map((count, column) =>
          shareCell(count, totals[column] ?? 0),
        ),
      })),
    },
    {
      title: t('compare.differing'),
      hint: t('compare.differingHint'),
      rows: differingTypes.map(({name, counts}) => ({
        name,
        cells: counts.map(countCell),
      })),
    },
  ];
  return tables.filter(table => table.rows.length > 0);
}

import {
  countOfType,
  expectedCount,
  groupDigits,
  monthsDiffer,
  topSectors,
  type Category,
  type MarketSnapshot,
} from '@sba/core';
import {comparisonTables} from './comparisonTables';
import {
  briefFacts,
  expectedFigure,
  monthText,
  sourceText,
  storesAndShare,
  type MarketT,
  type Report,
} from './marketWording';

/** Sample data is named first too, where a message's preview shows it. */
function message(
  t: MarketT,
  snapshots: MarketSnapshot[],
  paragraphs: string[][],
): string {
  const warning = snapshots.some(({sample}) => sample)
    ? [`[${t('sample.title')}]`]
    : [];
  return [warning, ...paragraphs, [sourceText(t, snapshots)]]
    .filter(lines => lines.length > 0)
    .map(lines => lines.join('\n'))
    .join('\n\n');
}

const datedPath = (t: MarketT, {place, snapshot}: Report): string =>
  `${place.label} (${monthText(t, snapshot.dataDate)})`;

function tradeLines(
  t: MarketT,
  {snapshot, context}: Report,
  {subCode, subName}: Category,
): string[] {
  return [
    t('trade.named', {name: subName}),
    storesAndShare(t, countOfType(snapshot, subCode), snapshot.totalStores),
    ...(context
      ? [
          `${t('trade.expected')}: ${expectedFigure(expectedCount(context, subCode))}`,
          t('basis', {dongs: context.dongs.length}),
        ]
      : []),
  ];
}

export function reportText(
  t: MarketT,
  report: Report,
  trade: Category | null,
): string {
  const {snapshot} = report;
  const {top, tied} = topSectors(snapshot.sectors);
  return message(
    t,
    [snapshot],
    [
      [t('report.masthead'), datedPath(t, report)],
      [
        `${t('report.total')}: ${groupDigits(snapshot.totalStores)}`,
        ...top.map(
          ({name, count}, index) =>
            `${index + 1}. ${name}: ${storesAndShare(t, count, snapshot.totalStores)}`,
        ),
        ...(tied.length > 0
          ? [t('report.tied', {names: tied.map(({name}) => name).join(', ')})]
          : []),
      ],
      briefFacts(t, report),
      trade ? tradeLines(t, report, trade) : [],
    ],
  );
}

export function comparisonText(
  t: MarketT,
  reports: Report[],
  trade: Category | null,
): string {
  const snapshots = reports.map(report => report.snapshot);
  return message(t, snapshots, [
    [
      t('compare.title'),
      ...reports.map(
        (report, index) => `${index + 1}. ${datedPath(t, report)}`,
      ),
    ],
    monthsDiffer(snapshots) ? [t('compare.monthsDiffer')] : [],
    ...comparisonTables(t, reports, trade).map(({title, hint, rows}) => [
      title,
      ...rows.map(
        ({name, cells}) =>
          (name ? `${name}: ` : '') + cells.map(cell => cell.text).join(' / '),
      ),
      ...(hint ? [hint] : []),
    ]),
  ]);
}

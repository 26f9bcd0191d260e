import {readFileSync} from 'node:fs';
import {parse} from 'csv-parse/sync';
import {expect} from 'vitest';
import {realData} from './realData';

export const realRows = (name: string) =>
  parse<Record<string, string>>(readFileSync(realData(name)), {
    bom: true,
    columns: true,
  });

/** Holds a server's answers against the 83 reports counted apart from it. */
export async function expectRealReports(json: (path: string) => Promise<any>) {
  const expected = realRows('expected_reports_202603.csv');
  expect(expected).toHaveLength(83);
  for (const row of expected) {
    const {sectors, subCategories, ...report} = await json(
      `/market/${row.dongCode}`,
    );
    const dongs = await json(`/regions?parent=${row.dongCode.slice(0, 5)}`);
    const topThree = [1, 2, 3].flatMap(place => {
      const {name, count} = sectors[place - 1];
      const share = Math.round((count * 1000) / report.totalStores) / 10;
      return [
        [`top${place}`, name],
        [`count${place}`, `${count}`],
        [`share${place}`, share.toFixed(1)],
      ];
    });
    expect({
      dongCode: report.dongCode,
      dongName: dongs.find(dong => dong.code === row.dongCode).name,
      totalStores: `${report.totalStores}`,
      subCategories: `${subCategories.length}`,
      rareTypes: `${subCategories.filter(type => type.count <= 2).length}`,
      ...Object.fromEntries(topThree),
    }).toEqual(row);
    expect(report).toMatchObject({
      dataDate: '2026-03-31',
      stale: false,
      sample: false,
    });
  }
}

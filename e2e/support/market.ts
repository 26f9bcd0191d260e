import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {afterAll} from 'vitest';
import {
  writeStoreFile,
  type MadeDong,
} from '../../server/__tests__/support/storeFiles';
import type {Phone} from './phone';

/** For runProduct's `imports`: a made-up store file, removed afterwards. */
export function madeUpImports(dongs: MadeDong[]) {
  const folder = mkdtempSync(join(tmpdir(), 'sba-market-'));
  afterAll(() => rmSync(folder, {recursive: true}));
  return () => [writeStoreFile(folder, dongs)];
}

const FIELDS = [
  /^(Province|시·도):/,
  /^(District|시·군·구):/,
  /^(Neighbourhood|읍·면·동):/,
];

/** Sets the dropdowns from the top, as far as there are names. */
export async function pickRegions(phone: Phone, names: string[]) {
  for (const [depth, name] of names.entries()) {
    await phone.button(FIELDS[depth]).tap();
    await phone.page.getByRole('menuitem', {name, exact: true}).tap();
  }
}

export async function openReport(phone: Phone, names: string[]) {
  await pickRegions(phone, names);
  await phone.button(/^(Analyze|분석하기)$/).tap();
  await phone.page.getByTestId('total-stores').waitFor();
}

export const searchField = ({page}: Phone) =>
  page.getByRole('search').and(page.locator('input'));

/** Types into the search field in front, and taps the row that starts so. */
export async function searchAndTap(phone: Phone, query: string, row: string) {
  await searchField(phone).fill(query);
  await phone
    .button(new RegExp(`^${row}`))
    .first()
    .tap();
}

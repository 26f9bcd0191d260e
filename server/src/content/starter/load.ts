import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {BUNDLED_RATES} from '@sba/core';
import type {Context} from '../../context';
import type {Db} from '../../database/open';
import {announceChange} from '../../database/revisions';
import {ASSETS_DIR} from '../../paths';
import {imageAddress, imageRow, storeImages} from '../images';
import {adKind, qaKind, ratesColumns, tipKind, type Kind} from '../kinds';
import {insertRow} from '../rows';
import type {EditedRow, ImageRow} from '../tables';
import {LABOR_ENTRIES} from './labor';
import {STATUTE_DAY} from './shapes';
import {TAX_ENTRIES} from './tax';
import {TIPS} from './tips';

interface StarterItem {
  table: Kind<unknown, EditedRow>['table'];
  id: string;
  /** `picture` takes a file of assets/starter and gives its address. */
  columns(now: Date, picture: (name: string) => string): object;
}

const ITEMS: StarterItem[] = [
  ...BUNDLED_RATES.map((rates): StarterItem => ({
    table: 'rates',
    id: String(rates.year),
    columns: () => ({...ratesColumns(rates), edited: 0}),
  })),
  ...[...LABOR_ENTRIES, ...TAX_ENTRIES].map(({id, ...entry}): StarterItem => ({
    table: 'qa',
    id,
    columns: now =>
      qaKind.toColumns({asOf: STATUTE_DAY, ...entry, published: true}, now),
  })),
  ...TIPS.map(({id, title, cards}): StarterItem => ({
    table: 'tip',
    id,
    columns: (now, picture) =>
      tipKind.toColumns(
        {
          title,
          thumbnailUrl: '',
          cards: cards.map(([name, text]) => ({imageUrl: picture(name), text})),
          published: true,
        },
        now,
      ),
  })),
  {
    table: 'ad',
    id: 'calculators',
    columns: (now, picture) =>
      adKind.toColumns(
        {
          imageUrl: picture('banner'),
          linkUrl: 'app://calculators',
          altText: '알바 월급과 부가세, 계산기로 바로 확인하세요',
          startsAt: '',
          endsAt: '',
          dailyCap: 3,
          published: true,
        },
        now,
      ),
  },
];

const keyOf = (item: StarterItem): string => `${item.table}/${item.id}`;

/**
 * Marks every item as loaded and returns those that were not. A second server
 * that starts meanwhile waits on these keys, and then finds them taken.
 */
async function claimNewItems(db: Db): Promise<StarterItem[]> {
  const claimed = await db
    .insertInto('starterItem')
    .values(ITEMS.map(item => ({id: keyOf(item)})))
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .execute();
  return ITEMS.filter(item => claimed.some(({id}) => id === keyOf(item)));
}

async function addItems(
  db: Db,
  items: StarterItem[],
  now: number,
): Promise<void> {
  const images = new Map<string, ImageRow>();
  const picture = (name: string): string => {
    const file = join(ASSETS_DIR, 'starter', `${name}.png`);
    const image = images.get(name) ?? imageRow(readFileSync(file), 'image/png');
    images.set(name, image);
    return imageAddress(image);
  };
  for (const [index, item] of items.entries()) {
    // Lists run newest first, so each item is dated just before the last.
    const columns = item.columns(new Date(now - index), picture);
    await insertRow(db, item.table, item.id, columns);
  }
  await storeImages(db, [...images.values()]);
  for (const table of new Set(items.map(item => item.table))) {
    await announceChange(db, table);
  }
}

/** A release's newer set replaces an older one that no editor has touched. */
async function renewRates(db: Db): Promise<void> {
  for (const rates of BUNDLED_RATES) {
    const {numUpdatedRows} = await db
      .updateTable('rates')
      .set(eb => ({...ratesColumns(rates), version: eb('version', '+', 1)}))
      .where('id', '=', String(rates.year))
      .where('edited', '=', 0)
      .where('checkedOn', '<', rates.checkedOn)
      .executeTakeFirstOrThrow();
    if (numUpdatedRows > 0) {
      await announceChange(db, 'rates');
    }
  }
}

/** Loads each starter item once in the life of a database. */
export function loadStarterContent({db, now}: Context): Promise<void> {
  return db.transaction().execute(async transaction => {
    await addItems(transaction, await claimNewItems(transaction), now());
    await renewRates(transaction);
  });
}

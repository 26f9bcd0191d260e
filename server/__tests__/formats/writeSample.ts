// Writes a sample of the database as this release stores it:
//   npx tsx server/__tests__/formats/writeSample.ts 0.1
// With TEST_DATABASE_URL set it writes PostgreSQL's, otherwise SQLite's.
// A released sample is never rewritten; a new format gets a new one beside it.
import {execFileSync} from 'node:child_process';
import {writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {BUNDLED_RATES} from '@sba/core';
import {imageAddress, imageRow, storeImages} from '../../src/content/images';
import {adKind, qaKind, ratesColumns, tipKind} from '../../src/content/kinds';
import {insertRow} from '../../src/content/rows';
import {openContext, type Context} from '../../src/context';
import {importFiles} from '../../src/import/importFiles';
import {findStoreFiles} from '../../src/import/storeFile';
import {readSettings} from '../../src/settings';
import {createDatabase, POSTGRES_URL} from '../support/database';
import {madeDong} from '../support/importing';
import {writeStoreFile} from '../support/storeFiles';
import {AD, DAY, DEVICE, MOMENT, PICTURE, QA, TIP} from './records';

async function fill(context: Context) {
  const {db, settings} = context;
  const now = new Date(MOMENT);
  const file = writeStoreFile(settings.DATA_DIR, [madeDong(1, 4), madeDong(2, 9)]);
  await importFiles(context, findStoreFiles([file]));

  const image = imageRow(PICTURE, 'image/png');
  const imageUrl = imageAddress(image);
  await storeImages(db, [image]);
  const cards = [{imageUrl, text: TIP.text}];
  const tip = {title: TIP.title, thumbnailUrl: '', cards, published: true};
  await insertRow(db, 'tip', 'sample', tipKind.toColumns(tip, now));
  await insertRow(db, 'qa', 'sample', qaKind.toColumns(QA, now));
  await insertRow(db, 'ad', 'sample', {
    ...adKind.toColumns({...AD, imageUrl}, now),
    showings: 7,
    taps: 2,
  });
  await insertRow(db, 'rates', '2026', {
    ...ratesColumns({...BUNDLED_RATES[0], minimumWage: 12_340}),
    edited: 1,
  });

  const seen = {firstSeen: MOMENT, lastSeen: MOMENT};
  const time = now.getTime();
  const plainRows = {
    regionList: {parentCode: '90110', listedAt: time},
    build: {code: '90110501', owner: '', leasedUntil: 0, pagesDone: 1, pagesTotal: 1, finishedAt: time},
    serviceDay: {day: DAY, calls: 12, quotaSpent: 0},
    refreshRun: {target: '90', startedAt: time},
    starterItem: {id: 'rates/2026'},
    editorSession: {id: 'ended', expiresAt: MOMENT},
    deviceInstall: {deviceId: DEVICE, firstSeen: MOMENT},
    adShowing: {day: DAY, deviceId: DEVICE, adId: 'sample', showings: AD.dailyCap},
    crashGroup: {id: 'sample', kind: 'TypeError', stack: 'at render', crashes: 3, ...seen},
    crashInstall: {groupId: 'sample', deviceId: DEVICE},
  };
  for (const [table, row] of Object.entries(plainRows)) {
    await db.insertInto(table).values(row).execute();
  }
  for (const {name} of await db.introspection.getTables()) {
    if (!(await db.selectFrom(name).selectAll().executeTakeFirst())) {
      throw new Error(`The sample needs a row in ${name}`);
    }
  }
}

function dump({DATABASE_URL, DATA_DIR}): string {
  const [command, ...args] = POSTGRES_URL
    ? ['pg_dump', '--inserts', '--no-owner', DATABASE_URL]
    : ['sqlite3', join(DATA_DIR, 'sba.sqlite'), '.dump'];
  // Comments, session settings and psql's commands depend on the tool's version.
  return execFileSync(command, args, {encoding: 'utf8'}).replace(
    /^(--.*|SET .*|SELECT pg_catalog.*|\\.*|)\n/gm,
    '',
  );
}

const release = process.argv[2];
if (!release) {
  throw new Error('Name the release, such as 0.1');
}
const {env, drop} = await createDatabase();
const context = await openContext(readSettings(env));
try {
  await fill({...context, now: () => Date.parse(MOMENT)});
  const name = `${release}.${POSTGRES_URL ? 'postgres' : 'sqlite'}.sql`;
  writeFileSync(new URL(name, import.meta.url), dump(env));
} finally {
  await context.db.destroy();
  await drop();
}

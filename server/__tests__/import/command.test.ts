import {renameSync, writeFileSync} from 'node:fs';
import {basename, join} from 'node:path';
import iconv from 'iconv-lite';
import {expect, test} from 'vitest';
import {runCli} from '../support/cli';
import {databaseForTest} from '../support/database';
import {madeDong, tempFolder} from '../support/importing';
import {writeStoreFile} from '../support/storeFiles';

const DONG = [madeDong(1, 4)];

test('it shows progress and ends with a summary', async () => {
  const name = '상가(상권)정보_보기_202603.csv';
  const path = writeStoreFile(tempFolder(), DONG, name);
  expect(await runCli(['import', path, path], await databaseForTest())).toEqual(
    {
      code: 0,
      stderr: '',
      stdout: `Reading ${name} 100%
${name}: 10 stores in 1 dong, data month 2026-03
Imported 1 of 1 file: 10 stores in 1 dong
`,
    },
  );
});

test('two files of one name each show their progress', async () => {
  const paths = [1, 2].map(number =>
    writeStoreFile(tempFolder(), [madeDong(number, 2000)]),
  );
  const {stdout} = await runCli(
    ['import', ...paths, '--force'],
    await databaseForTest(),
  );
  const percents = stdout.match(/\d+%/g).join(' ');
  expect(percents).toMatch(/^((\d\d% ){2,3}100% ?){2}$/);
});

test('of a folder, the good files go in and the command still fails', async () => {
  const folder = tempFolder();
  writeStoreFile(folder, DONG, 'a_202603.csv');
  writeStoreFile(folder, [], 'b_202603.csv');
  writeStoreFile(folder, DONG, 'c.csv');
  writeFileSync(join(folder, 'readme.txt'), '');
  const {code, stdout, stderr} = await runCli(
    ['import', folder],
    await databaseForTest(),
  );
  expect(code).toBe(1);
  expect(stdout).toContain('c.csv has no data month');
  expect(stdout).toContain('Imported 1 of 3 files: 10 stores');
  expect(stderr).toBe(
    'sba: b_202603.csv has no rows under its header (2 files refused in all)\n',
  );
});

test.each([
  [['missing_202603.csv'], 'missing_202603.csv: no such file'],
  [['a.csv', '--month', 'March'], '--month takes a month as YYYYMM'],
  [[], 'missing required argument'],
])('import %j fails with one line', async (args, cause) => {
  const {code, stderr} = await runCli(
    ['import', ...args],
    await databaseForTest(),
  );
  expect(code).toBe(1);
  expect(stderr.trimEnd().split('\n')).toEqual([
    expect.stringContaining(cause),
  ]);
});

test('under npm run, a path is relative to where it was typed', async () => {
  const INIT_CWD = tempFolder();
  const name = basename(writeStoreFile(INIT_CWD, DONG, 'stores.csv'));
  const {stdout} = await runCli(['import', name, '--month', '202606'], {
    ...(await databaseForTest()),
    npm_lifecycle_event: 'import',
    INIT_CWD,
  });
  expect(stdout).toContain('10 stores in 1 dong, data month 2026-06');
});

// Other systems' file names are always Unicode.
test.runIf(process.platform === 'linux')(
  'a CP949 file name, as unzip leaves it, is found',
  async () => {
    const folder = tempFolder();
    const path = iconv.encode(join(folder, '서울_202603.csv'), 'cp949');
    renameSync(writeStoreFile(folder, DONG), path);
    for (const argument of [path.toString(), folder]) {
      const {stdout} = await runCli(
        ['import', argument],
        await databaseForTest(),
      );
      expect(stdout).toContain('Imported 1 of 1 file: 10 stores');
    }
  },
);

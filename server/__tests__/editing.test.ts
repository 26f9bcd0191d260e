import {BUNDLED_RATES, MAX_IMAGE_BYTES} from '@sba/core';
import {describe, expect, test} from 'vitest';
import {editorServer, PICTURE} from './support/editor';
import {testServer} from './support/testServer';

const MARKUP = `<b>"50%"</b> it's a_b \\ &amp;`;
const ENTRY = {
  category: 'tax',
  question: MARKUP,
  lines: ['하나', '둘', '셋'],
  cautions: '주의',
  published: true,
};

describe('tips and Q&A', () => {
  test('a tip shows only while it is published, and at once', async () => {
    const {server, call, edit} = await editorServer();
    const {url} = (await call('POST', 'images', PICTURE)).json();
    const cards = ['하나', '둘'].map(text => ({imageUrl: url, text}));
    const {id} = (
      await call('POST', 'tips', {title: '새 팁', cards, published: false})
    ).json();
    const shown = async () => [
      (await server.inject(`/tips/${id}`)).statusCode,
      (await server.inject('/tips')).json().findIndex(tip => tip.id === id),
    ];
    expect(await shown()).toEqual([404, -1]);
    await edit(`tips/${id}`, {published: true});
    expect(await shown()).toEqual([200, 0]);
    const published = (await server.inject(`/tips/${id}`)).json();
    expect(published).toMatchObject({cards, thumbnailUrl: url});
    await edit(`tips/${id}`, {published: false});
    expect(await shown()).toEqual([404, -1]);
    const again = await edit(`tips/${id}`, {published: true});
    expect(again.json().publishedAt).toBe(published.publishedAt);
    await call('DELETE', `tips/${id}?version=${again.json().version}`);
    expect(await shown()).toEqual([404, -1]);
  });

  test('another server shows an edit soon after', async () => {
    const {env, edit} = await editorServer();
    const {server} = await testServer(env);
    const status = async () => (await server.inject('/qa/payslip')).statusCode;
    expect(await status()).toBe(200);
    await edit('qa/payslip', {published: false});
    await expect.poll(status, {timeout: 30_000}).toBe(404);
  });

  test('markup, quotes, % and _ are stored and found as plain text', async () => {
    const {server, call} = await editorServer();
    await call('POST', 'qa', ENTRY);
    for (const q of ['_', '"50%"', "it's", '<b>', '\\']) {
      expect(
        (await server.inject({url: '/qa', query: {q}})).json(),
      ).toMatchObject([ENTRY]);
    }
  });

  test('a save or deletion over a newer edit is refused', async () => {
    const {call, read} = await editorServer();
    const opened = await read('qa/payslip');
    const saves = await Promise.all(
      ['첫째', '둘째'].map(question =>
        call('PUT', 'qa/payslip', {...opened, question}),
      ),
    );
    expect(saves.map(save => save.statusCode).sort()).toEqual([200, 409]);
    const deletion = await call(
      'DELETE',
      `qa/payslip?version=${opened.version}`,
    );
    expect(deletion.statusCode).toBe(409);
    expect(await read('qa/payslip')).toEqual(
      saves.find(save => save.statusCode === 200).json(),
    );
  });
});

test('a broken rule is named in Korean at its field, and nothing changes', async () => {
  const {read, edit} = await editorServer();
  const [qa, tip, ad, rates] = [
    'qa/payslip',
    'tips/first-hire',
    'ads/calculators',
    'rates/2027',
  ];
  for (const [path, changes, field, message] of [
    [qa, {lines: ['하나', '둘']}, 'lines', '세 줄'],
    [qa, {lines: ['1', '2', '3', '4']}, 'lines', '세 줄'],
    [qa, {lines: ['하나', ' \u3164', '셋']}, 'lines.1', '입력해'],
    [qa, {cautions: null}, 'cautions', '입력해'],
    [qa, {question: 'a\0b'}, 'question', '제어 문자'],
    [qa, {question: '가'.repeat(121)}, 'question', '120자'],
    [qa, {category: 'rent'}, 'category', '골라'],
    [qa, {asOf: '2027-02-30'}, 'asOf', '날짜'],
    [tip, {cards: []}, 'cards', '한 장 이상'],
    [
      tip,
      {thumbnailUrl: 'https://example.com/a.png'},
      'thumbnailUrl',
      '이미지',
    ],
    [ad, {linkUrl: 'http://example.com'}, 'linkUrl', 'https://'],
    [ad, {linkUrl: 'app://saved'}, 'linkUrl', '앱 화면'],
    [ad, {dailyCap: 1.5}, 'dailyCap', '소수점'],
    [ad, {startsAt: '2027-03-02T09:00Z'}, 'startsAt', '날짜'],
    [
      ad,
      {startsAt: '2027-03-02T09:00', endsAt: '2027-03-01T09:00'},
      'endsAt',
      '뒤',
    ],
    [rates, {pensionRate: 5}, 'pensionRate', '15% 이하'],
    [rates, {healthRate: 0}, 'healthRate', '0%보다 큰'],
    [rates, {minimumWage: 1070}, 'minimumWage', '5000 이상'],
    [
      rates,
      {pensionLimits: [{from: '2027-07-01', floor: 2, ceiling: 1}]},
      'pensionLimits.0.ceiling',
      '하한보다',
    ],
  ]) {
    const answer = await edit(path, changes);
    expect(answer.json().errors, JSON.stringify(changes)).toEqual({
      [field]: expect.stringContaining(message),
    });
    expect((await read(path)).version).toBe(1);
  }
  const unknownImage = await edit(ad, {imageUrl: `/images/${'0'.repeat(64)}`});
  expect(unknownImage.statusCode).toBe(400);
  expect((await edit(qa, {cautions: 'a'.repeat(102_400)})).statusCode).toBe(
    413,
  );
});

test('an image is taken by its bytes, up to 2 MB', async () => {
  const {server, call} = await editorServer();
  const upload = bytes => call('POST', 'images', bytes);
  const padded = (start, size = 64) => Buffer.concat([start], size);
  for (const [type, bytes] of [
    ['image/png', padded(PICTURE, MAX_IMAGE_BYTES)],
    ['image/jpeg', padded(Buffer.from('ffd8ffe0', 'hex'))],
    ['image/webp', padded(Buffer.from('RIFF8\0\0\0WEBPVP8 '))],
  ]) {
    const served = await server.inject((await upload(bytes)).json().url);
    expect(served.headers['content-type']).toBe(type);
    expect(served.rawPayload.equals(bytes)).toBe(true);
  }
  expect((await upload(padded(PICTURE, MAX_IMAGE_BYTES + 1))).statusCode).toBe(
    413,
  );
  for (const other of [
    '',
    'GIF89a',
    '<svg xmlns="http://www.w3.org/2000/svg"/>',
  ]) {
    expect((await upload(Buffer.from(other))).statusCode).toBe(415);
  }
  expect((await upload(PICTURE.subarray(0, 10))).statusCode).toBe(415);
});

test('an ad’s times are Korean, and an edit leaves its totals alone', async () => {
  const {context, edit} = await editorServer();
  await context.db.updateTable('ad').set({showings: 40, taps: 2}).execute();
  const period = {startsAt: '2027-03-01T00:00', endsAt: '2027-03-31T23:59'};
  const saved = await edit('ads/calculators', {...period, showings: 0});
  expect(saved.json()).toMatchObject({...period, showings: 40, taps: 2});
  expect(await context.db.selectFrom('ad').selectAll().execute()).toMatchObject(
    [
      {
        startsAt: '2027-02-28T15:00:00.000Z',
        endsAt: '2027-03-31T14:59:00.000Z',
      },
    ],
  );
});

test('crash groups come with their install counts', async () => {
  const {context, read} = await editorServer();
  const seen = '2027-01-05T00:00:00.000Z';
  const group = {
    id: 'g',
    kind: 'TypeError',
    stack: 'at f',
    crashes: 5,
    firstSeen: seen,
    lastSeen: seen,
  };
  await context.db.insertInto('crashGroup').values(group).execute();
  await context.db
    .insertInto('crashInstall')
    .values(['a', 'b'].map(deviceId => ({groupId: 'g', deviceId})))
    .execute();
  expect(await read('crashes')).toEqual([{...group, installs: 2}]);
});

describe('rates', () => {
  test('a correction is dated so that phones take it', async () => {
    const {server, edit, context} = await editorServer();
    const bundled = BUNDLED_RATES.at(-1);
    await context.db
      .updateTable('editorSession')
      .set({expiresAt: '9999'})
      .execute();
    const correctAt = async moment => {
      context.now = () => Date.parse(moment);
      await edit(`rates/${bundled.year}`, {
        employmentRate: 0.01,
        checkedOn: '2020-01-01',
      });
      return (await server.inject(`/rates?year=${bundled.year}`)).json();
    };
    expect(await correctAt('2021-01-01T00:00Z')).toEqual({
      ...bundled,
      employmentRate: 0.01,
    });
    expect((await correctAt('2090-05-01T15:00Z')).checkedOn).toBe('2090-05-02');
  });

  test('a year has one set, and a set keeps its year', async () => {
    const {server, call, read, edit} = await editorServer();
    const rates = await read('rates/2027');
    expect((await call('POST', 'rates', rates)).statusCode).toBe(409);
    expect((await edit('rates/2027', {year: 2090})).statusCode).toBe(400);
    expect(
      (await call('POST', 'rates', {...rates, year: 2090})).statusCode,
    ).toBe(201);
    expect((await server.inject('/rates?year=2090')).json().year).toBe(2090);
  });
});

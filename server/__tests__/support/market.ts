import {onTestFinished} from 'vitest';
import {timings} from '../../src/storeService/timings';
import {storeRows, type MadeDong} from './storeFiles';
import {startStandIn, type StandInOptions} from './storeServiceStandIn';
import {testServer} from './testServer';

export {DAY_MS} from '../../src/storeService/timings';

/** Three pages of stores, with its rare types on the last. */
export const BIG: MadeDong = {
  code: '30170640',
  names: ['보기시', '서구', '보기10동'],
  types: [
    ['I21201', '카페', 1200],
    ['G20405', '편의점', 800],
    ['S20701', '미용실', 3],
    ['P10609', '음악학원', 2],
    ['Q10211', '한의원', 1],
  ],
};
export const SMALL: MadeDong = {
  code: '30170630',
  names: ['보기시', '서구', '보기2동'],
  types: [['I21201', '카페', 5]],
};
export const ELSEWHERE: MadeDong = {
  code: '31110510',
  names: ['예시남도', '중구', '모형동'],
  types: [['G20405', '편의점', 4]],
};
export const DISTRICT = '30170';

/** For expect.poll: long enough for a busy machine. */
export const EVENTUALLY = {timeout: 30_000};

/** Changes waits for one test. */
export function withTimings(changes: Partial<typeof timings>) {
  const before = {...timings};
  Object.assign(timings, changes);
  onTestFinished(() => {
    Object.assign(timings, before);
  });
}

/** Something that a test opens when it is ready. */
export function gate() {
  let open = () => {};
  const opened = new Promise<void>(resolve => (open = resolve));
  return {opened, open};
}

export async function testStandIn(options: Partial<StandInOptions> = {}) {
  const standIn = await startStandIn({
    rows: storeRows([BIG, SMALL, ELSEWHERE]),
    ...options,
  });
  onTestFinished(() => standIn.close());
  return standIn;
}

export async function marketServer(settings: Record<string, string> = {}) {
  const opened = await testServer(settings);
  async function get(url: string) {
    const answer = await opened.server.inject(encodeURI(url));
    return {status: answer.statusCode, body: answer.json()};
  }
  const report = (dong: {code: string}) => get(`/market/${dong.code}`);
  return {...opened, get, report};
}

/** A server with a key. It retries quickly, and its callers wait for the end. */
export async function serverWithStandIn(
  options: Partial<StandInOptions> = {},
  settings: Record<string, string> = {},
) {
  withTimings({
    firstWait: 50_000,
    shortWait: 50_000,
    retry: 1,
    throttle: 1,
    longestRest: 0,
  });
  const standIn = await testStandIn(options);
  return {standIn, ...(await marketServer({...standIn.env, ...settings}))};
}

import {describe, expect, test} from 'vitest';
import {readSettings} from '../../src/settings';
import {testServer} from '../support/testServer';

/** A server that allows two requests a minute; no request leaves the process. */
async function strictServer(settings = {}) {
  const {server} = await testServer({RATE_LIMIT_PER_MINUTE: '2', ...settings});
  /** The statuses of one request from a peer for each client that it names. */
  async function statuses(remoteAddress: string, forwardedFor: string[]) {
    const found: number[] = [];
    for (const client of forwardedFor) {
      const headers = {'x-forwarded-for': client};
      found.push(
        (await server.inject({url: '/health', remoteAddress, headers}))
          .statusCode,
      );
    }
    return found;
  }
  return {server, statuses};
}

const [A, B, C] = ['192.0.2.1', '192.0.2.2', '192.0.2.3'];
const PEER = '198.51.100.7';

describe('the limit for one client address', () => {
  test('is shared by routes and unknown paths, and ends in 429 with Retry-After', async () => {
    const {server} = await strictServer();
    expect((await server.inject('/health')).statusCode).toBe(200);
    expect((await server.inject('/nowhere')).statusCode).toBe(404);
    for (const path of ['/regions', '/nowhere', '/app/']) {
      const answer = await server.inject(path);
      expect(answer.statusCode).toBe(429);
      expect(Number(answer.headers['retry-after'])).toBeGreaterThan(0);
    }
    const other = await server.inject({url: '/health', remoteAddress: PEER});
    expect(other.statusCode).toBe(200);
  });

  test('counts each client behind a proxy on loopback', async () => {
    const {statuses} = await strictServer();
    expect(await statuses('127.0.0.1', [A, A, B, A])).toEqual([
      200, 200, 200, 429,
    ]);
  });

  test('takes the address that the proxy added, not one the client sent', async () => {
    const {statuses} = await strictServer();
    const sent = [A, B, C].map(claimed => `${claimed}, ${PEER}`);
    expect(await statuses('127.0.0.1', sent)).toEqual([200, 200, 429]);
  });

  test.each([
    ['', PEER, 429],
    ['false', '127.0.0.1', 429],
    ['10.0.0.0/8', '127.0.0.1', 429],
    ['loopback, 198.51.100.0/24', PEER, 200],
    ['TRUE', PEER, 200],
  ])(
    'with TRUST_PROXY=%j, a third client through %s gets %i',
    async (TRUST_PROXY, peer, status) => {
      const {statuses} = await strictServer({TRUST_PROXY});
      expect(await statuses(peer, [A, B, C])).toEqual([200, 200, status]);
    },
  );

  test.each(['1', 'yes', '10.0.0.0/99'])(
    'TRUST_PROXY=%s is refused',
    TRUST_PROXY => {
      expect(() => readSettings({TRUST_PROXY})).toThrow(
        /^TRUST_PROXY is not valid: expected loopback/,
      );
    },
  );
});

test.each([
  [100 * 1024, 400],
  [100 * 1024 + 1, 413],
])('a body of %i bytes gets %i', async (size, status) => {
  const {server} = await testServer();
  const answer = await server.inject({
    method: 'POST',
    url: '/installs',
    headers: {'content-type': 'application/json'},
    payload: '{}'.padEnd(size),
  });
  expect(answer.statusCode).toBe(status);
});

test('every answer has the security headers, refusals too', async () => {
  const {server} = await strictServer();
  for (const path of ['/health', '/nowhere', '/health']) {
    expect((await server.inject(path)).headers).toMatchObject({
      'x-content-type-options': 'nosniff',
      'x-frame-options': 'DENY',
    });
  }
});

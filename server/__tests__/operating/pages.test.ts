import {expect, test} from 'vitest';
import {testServer} from '../support/testServer';

test.each(['/app/', '/console/'])(
  '%s is checked on each visit, and its script is compressed and kept',
  async url => {
    const {server} = await testServer();
    expect((await server.inject(url.slice(0, -1))).headers.location).toBe(url);
    const page = await server.inject(url);
    expect(page.headers['cache-control']).toBe('no-cache');
    const again = await server.inject({
      url,
      headers: {'if-none-match': page.headers.etag},
    });
    expect(again.statusCode).toBe(304);

    const [, source] = /<script[^>]* src="([^"]+)"/.exec(page.body) ?? [];
    const script = new URL(source, `http://localhost${url}`).pathname;
    const plain = await server.inject(script);
    for (const encoding of ['br', 'gzip']) {
      const packed = await server.inject({
        url: script,
        headers: {'accept-encoding': encoding},
      });
      expect(packed.headers).toMatchObject({
        'content-encoding': encoding,
        'content-type': expect.stringContaining('javascript'),
        'cache-control': expect.stringContaining('immutable'),
        vary: expect.stringMatching(/accept-encoding/i),
      });
      expect(packed.rawPayload.length).toBeLessThan(
        plain.rawPayload.length / 2,
      );
    }
  },
);

test('pages run only their own scripts, and insist on HTTPS only behind it', async () => {
  const {server} = await testServer();
  const {headers} = await server.inject('/app/');
  expect(headers['content-security-policy']).toContain("default-src 'self';");
  expect(headers).not.toHaveProperty('strict-transport-security');
  const secure = await server.inject({
    url: '/app/',
    headers: {'x-forwarded-proto': 'https'},
  });
  expect(secure.headers['strict-transport-security']).toMatch(/^max-age=/);
});

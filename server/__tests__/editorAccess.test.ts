import {CONSOLE_HEADER} from '@sba/core';
import Fastify from 'fastify';
import {expect, onTestFinished, test} from 'vitest';
import {editorRoutes} from '../src/editor/routes';
import {consoleOf, editorServer, PASSWORD} from './support/editor';
import {testServer} from './support/testServer';

/** Every route that the plugin registers, so that a new one is walked too. */
async function editingRoutes(context) {
  const routes = [];
  const probe = Fastify().addHook('onRoute', ({method, url}) => {
    routes.push({method, url: url.replace(':id', 'holiday-allowance')});
  });
  onTestFinished(() => probe.close());
  await probe.register(editorRoutes, {prefix: '/editor', context});
  return routes.filter(route => route.url !== '/editor/session');
}

const accessOf = async call => (await call('GET', 'session')).json().access;

test.each([
  ['on', PASSWORD],
  ['off', ''],
])(
  'with the console %s, every editing route refuses a caller who is not signed in',
  async (_state, EDITOR_PASSWORD) => {
    const {server, context} = await testServer({EDITOR_PASSWORD});
    const routes = await editingRoutes(context);
    expect(routes.length).toBeGreaterThan(20);
    for (const route of routes) {
      for (const cookie of ['', 'sba_editor=unknown']) {
        const answer = await server.inject({
          ...route,
          headers: {[CONSOLE_HEADER]: '1', cookie},
        });
        expect(answer.statusCode, `${route.method} ${route.url}`).toBe(401);
      }
    }
  },
);

test('a change without the console’s header is refused, even when signed in', async () => {
  const {server, context, cookie} = await editorServer();
  const changes = [
    ...(await editingRoutes(context)),
    {method: 'POST', url: '/editor/session'},
    {method: 'DELETE', url: '/editor/session'},
  ].filter(({method}) => method !== 'GET' && method !== 'HEAD');
  for (const route of changes) {
    const answer = await server.inject({...route, headers: {cookie}});
    expect(answer.statusCode, `${route.method} ${route.url}`).toBe(403);
  }
});

test('the cookie is hidden from scripts and other sites, and secure behind HTTPS', async () => {
  const {server, signedIn} = await editorServer();
  expect(signedIn.cookies[0]).toMatchObject({
    httpOnly: true,
    sameSite: 'Strict',
  });
  const proxied = await server.inject({
    method: 'POST',
    url: '/editor/session',
    headers: {[CONSOLE_HEADER]: '1', 'x-forwarded-proto': 'https'},
    payload: {password: PASSWORD},
  });
  expect(proxied.cookies[0]).toMatchObject({secure: true, sameSite: 'Strict'});
});

test('with no password set, nobody can sign in', async () => {
  const call = consoleOf((await testServer()).server);
  expect(await accessOf(call)).toBe('off');
  expect((await call('POST', 'session', {password: ''})).statusCode).toBe(403);
});

test('after ten tries, sign-in is refused for a while', async () => {
  const {server} = await testServer({EDITOR_PASSWORD: PASSWORD});
  const signIn = password => consoleOf(server)('POST', 'session', {password});
  for (let tries = 0; tries < 10; tries++) {
    // Requests from outside the console use up no tries.
    await server.inject({method: 'POST', url: '/editor/session'});
    expect((await signIn('mistyped')).statusCode).toBe(401);
  }
  const refused = await signIn(PASSWORD);
  expect(refused.statusCode).toBe(429);
  expect(Number(refused.headers['retry-after'])).toBeGreaterThan(0);
  expect((await server.inject('/tips')).statusCode).toBe(200);
});

test('a session holds on every server, until sign-out on any', async () => {
  const {env, cookie, call} = await editorServer();
  const elsewhere = consoleOf((await testServer(env)).server, cookie);
  expect(await accessOf(elsewhere)).toBe('signedIn');
  await elsewhere('DELETE', 'session');
  expect(await accessOf(call)).toBe('signedOut');
});

test('a session ends when the password changes, and after 12 hours', async () => {
  const {env, cookie, call, clock} = await editorServer();
  const changed = await testServer({...env, EDITOR_PASSWORD: 'another'});
  expect(await accessOf(consoleOf(changed.server, cookie))).toBe('signedOut');
  expect(await accessOf(call)).toBe('signedIn');
  clock.offset = 12 * 3_600_000;
  expect(await accessOf(call)).toBe('signedOut');
});

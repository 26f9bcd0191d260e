import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {CONSOLE_HEADER} from '@sba/core';
import {ASSETS_DIR} from '../../src/paths';
import {testServer} from './testServer';

export const PASSWORD = 'test-only 비밀번호';
export const PICTURE_FILE = join(ASSETS_DIR, 'starter', 'shop.png');
export const PICTURE = readFileSync(PICTURE_FILE);

/** Calls /editor/<path> as the console does. */
export const consoleOf =
  (server, cookie = '') =>
  (method, path, payload?) =>
    server.inject({
      method,
      url: `/editor/${path}`,
      headers: {[CONSOLE_HEADER]: '1', cookie},
      payload,
    });

/** A test server with an editor signed in. */
export async function editorServer(settings: Record<string, string> = {}) {
  const opened = await testServer({EDITOR_PASSWORD: PASSWORD, ...settings});
  const signedIn = await consoleOf(opened.server)('POST', 'session', {
    password: PASSWORD,
  });
  const cookie = signedIn.headers['set-cookie'].split(';')[0];
  const call = consoleOf(opened.server, cookie);
  const read = async path => (await call('GET', path)).json();
  /** Saves a stored record with some fields changed. */
  const edit = async (path, changes) =>
    call('PUT', path, {...(await read(path)), ...changes});
  return {...opened, signedIn, cookie, call, read, edit};
}

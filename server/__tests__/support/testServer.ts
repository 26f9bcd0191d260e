import {onTestFinished} from 'vitest';
import {openContext} from '../../src/context';
import {buildServer} from '../../src/server';
import {readSettings} from '../../src/settings';
import {createDatabase} from './database';

// A closed loopback port, so that no test can reach the real store service.
const NO_STORE_SERVICE = 'http://127.0.0.1:9/sdsc2';

/**
 * A context for one test. Pass another one's `env` to share its database.
 * `clock.offset` moves its time.
 */
export async function testContext(settings: Record<string, string> = {}) {
  const database = settings.DATA_DIR ? undefined : await createDatabase();
  const env = {STORE_API_URL: NO_STORE_SERVICE, ...database?.env, ...settings};
  const logLines: string[] = [];
  const clock = {offset: 0};
  const context = await openContext(readSettings(env), {
    write: line => logLines.push(line),
  });
  context.now = () => Date.now() + clock.offset;
  onTestFinished(async () => {
    await context.db.destroy();
    await database?.drop();
  });
  return {context, env, logLines, clock};
}

export async function testServer(settings: Record<string, string> = {}) {
  const opened = await testContext(settings);
  const server = await buildServer(opened.context);
  onTestFinished(() => server.close());
  return {...opened, server};
}

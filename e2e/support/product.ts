import {afterAll, beforeAll, expect, onTestFinished} from 'vitest';
import {runCli, serveCli} from '../../server/__tests__/support/cli';
import {createDatabase} from '../../server/__tests__/support/database';
import {launchBrowser} from './browser';
import {openPhone, type PhoneOptions} from './phone';

interface Setup {
  /** Store files to import first; with none, the server offers sample data. */
  imports?: () => string[] | Promise<string[]>;
  env?: Record<string, string>;
}

/** The built server and a browser, shared by the tests of one file or group. */
export function runProduct({imports, env}: Setup = {}) {
  const running = {url: '', browser: undefined};
  let database;
  let server;
  beforeAll(async () => {
    database = await createDatabase();
    const settings = {...database.env, ...env};
    if (imports) {
      const imported = await runCli(['import', ...(await imports())], settings);
      expect(imported.code, imported.stderr).toBe(0);
    }
    server = await serveCli(settings);
    running.url = server.url;
    running.browser = await launchBrowser();
  });
  afterAll(async () => {
    await running.browser?.close();
    await server?.stop();
    await database?.drop();
  });

  /** A fresh install for one test, which fails on any uncaught page error. */
  async function newPhone(options?: PhoneOptions) {
    const phone = await openPhone(running.browser, running.url, options);
    onTestFinished(async () => {
      await phone.close();
      expect(phone.errors).toEqual([]);
    });
    return phone;
  }
  return Object.assign(running, {newPhone});
}

import {randomUUID} from 'node:crypto';
import {onTestFinished} from 'vitest';
import {serveCli} from './cli';

/** For expect.poll: generous, as the machine may be slow and busy. */
export const PATIENCE = {timeout: 30_000};

/** The built `sba serve`, killed when the test ends. */
export async function runningServer(env: Record<string, string>) {
  const server = await serveCli(env);
  onTestFinished(async () => {
    await server.stop('SIGKILL');
  });
  return {
    ...server,
    status: async (path: string) => (await fetch(server.url + path)).status,
    json: async (path: string) => (await fetch(server.url + path)).json(),
    /** The simplest write there is. Returns the status. */
    async install(deviceId = randomUUID()) {
      const answer = await fetch(`${server.url}/installs`, {
        method: 'POST',
        headers: {'content-type': 'application/json'},
        body: JSON.stringify({deviceId}),
      });
      return answer.status;
    },
  };
}

import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {fileURLToPath} from 'node:url';

const CLI = fileURLToPath(new URL('../../dist/sba.js', import.meta.url));

/** Starts the built `sba` with no settings but those given. */
export function spawnCli(args: string[], env: Record<string, string>) {
  const child = spawn(process.execPath, [CLI, ...args], {
    env: {STORE_API_URL: 'http://127.0.0.1:9/sdsc2', ...env},
  });
  const output = {stdout: '', stderr: ''};
  child.stdout.setEncoding('utf8').on('data', text => (output.stdout += text));
  child.stderr.setEncoding('utf8').on('data', text => (output.stderr += text));
  const finished = once(child, 'close').then(([code]) => ({code, ...output}));
  return {child, output, finished};
}

export const runCli = (args: string[], env: Record<string, string>) =>
  spawnCli(args, env).finished;

/** Runs `sba serve` on a free loopback port until `stop` is called. */
export async function serveCli(env: Record<string, string>) {
  const run = spawnCli(['serve'], {PORT: '0', ...env});
  const url = await new Promise<string>((resolve, reject) => {
    run.child.stdout.on('data', () => {
      const found = /App: (\S+)\/app\//.exec(run.output.stdout);
      if (found) {
        resolve(found[1]);
      }
    });
    run.finished.then(result => reject(new Error(result.stderr)));
  });
  const stop = (signal: NodeJS.Signals = 'SIGTERM') => {
    run.child.kill(signal);
    return run.finished;
  };
  return {...run, url, stop};
}

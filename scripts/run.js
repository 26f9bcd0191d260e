import {spawnSync} from 'node:child_process';

/** Runs a fixed command line, and ends this process if it fails. */
export function run(commandLine) {
  const {status} = spawnSync(commandLine, {shell: true, stdio: 'inherit'});
  if (status !== 0) {
    console.error(`Failed: ${commandLine}`);
    process.exit(status ?? 1);
  }
}

import {MAX_STACK_LENGTH, type CrashReport} from '@sba/core';

const FRAME = /^\s*at .*(:\d+|native|<anonymous>)\)?$|^\S*@\S+:\d+$/;

/** An error's kind and frames. Its message may quote the user, so it stays here. */
export function crashDetails(error: unknown): Omit<CrashReport, 'deviceId'> {
  if (!(error instanceof Error)) {
    return {kind: 'Unknown', stack: ''};
  }
  const frames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .filter(line => FRAME.test(line))
    // Folders differ between installs, and would split one crash into many.
    .map(line => line.trim().replace(/[^\s(@]*\//g, ''));
  return {
    kind: error.name,
    stack: frames.join('\n').slice(0, MAX_STACK_LENGTH),
  };
}

import {statSync} from 'node:fs';
import {run} from './run.js';

const changedAt = path => statSync(path, {throwIfNoEntry: false})?.mtimeMs ?? 0;

// Installing ends with a build, through the `prepare` script.
run(
  changedAt('node_modules/.package-lock.json') < changedAt('package-lock.json')
    ? 'npm ci --include=dev --ignore-scripts=false'
    : 'npm run build',
);

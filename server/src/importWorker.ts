import {parentPort, workerData} from 'node:worker_threads';
import {openContext} from './context';
import {importFiles} from './import/importFiles';
import type {ImportJob, ImportMessage} from './import/importThread';
import {findStoreFiles} from './import/storeFile';
import {readSettings} from './settings';

const send = (message: ImportMessage): void => parentPort?.postMessage(message);

const {paths, ...options}: ImportJob = workerData;
const files = findStoreFiles(paths);
const context = await openContext(readSettings(process.env));
const outcomes = await importFiles(context, files, {
  ...options,
  onProgress: ({name}, percent) => send({name, percent}),
});
await context.db.destroy();
send(outcomes);

import {parentPort, workerData} from 'node:worker_threads';
import {openContext} from './context';
import {importFiles} from './import/importFiles';
import type {ImportJob, ImportMessage} from './import/importThread';
import {findStoreFiles, type StoreFile} from './import/storeFile';
import {readSettings} from './settings';

const send = (message: ImportMessage): void => parentPort?.postMessage(message);

const {paths, progressStep, ...options}: ImportJob = workerData;
const reported = new Map<StoreFile, number>();

function onProgress(file: StoreFile, percent: number): void {
  if (percent === 100 || percent >= (reported.get(file) ?? 0) + progressStep) {
    reported.set(file, percent);
    send({name: file.name, percent});
  }
}

const files = findStoreFiles(paths);
const context = await openContext(readSettings(process.env));
const outcomes = await importFiles(context, files, {...options, onProgress});
await context.db.destroy();
send(outcomes);

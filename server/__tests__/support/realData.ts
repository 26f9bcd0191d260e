import {resolve} from 'node:path';

/** The folder of real store data; tests that need it are skipped without it. */
export const REAL_DATA_DIR = process.env.REAL_DATA_DIR;

export const realData = (path: string) => resolve(REAL_DATA_DIR ?? '', path);

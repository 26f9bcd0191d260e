import {fileURLToPath} from 'node:url';

// This file and the built dist/sba.js lie equally deep, so the paths fit both.
const beside = (path: string): string =>
  fileURLToPath(new URL(path, import.meta.url));

export const ASSETS_DIR = beside('../assets/');
export const APP_DIR = beside('../../app/dist/');
export const CONSOLE_DIR = beside('../../console/dist/');

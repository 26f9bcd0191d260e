import {readdirSync, realpathSync, statSync} from 'node:fs';
import {basename, dirname, sep} from 'node:path';

const MAX_FILE_BYTES = 2 * 1024 ** 3;

export interface StoreFile {
  /** Bytes, as a name that came out of the publisher's zip may be CP949. */
  path: Buffer;
  /** The name to show. */
  name: string;
}

function filesIn(folder: string, wanted: (name: string) => boolean): Buffer[] {
  return readdirSync(folder, 'buffer')
    .filter(name => wanted(name.toString()))
    .map(name => Buffer.concat([Buffer.from(folder + sep), name]));
}

function pathsOf(argument: string): Buffer[] {
  const stats = statSync(argument, {throwIfNoEntry: false});
  if (stats?.isDirectory()) {
    // A name with a leading dot is macOS's or an editor's side file.
    return filesIn(argument, name => /^[^.].*\.csv$/i.test(name));
  }
  if (stats) {
    return [Buffer.from(argument)];
  }
  // Node hands over a CP949 argument with its odd bytes replaced, so that the
  // file can only be found by what its name turns into.
  return argument.includes('\ufffd')
    ? filesIn(dirname(argument), name => name === basename(argument))
    : [];
}

/** The files that the arguments name, each once. A folder names its CSV files. */
export function findStoreFiles(args: string[]): StoreFile[] {
  const files = new Map<string, StoreFile>();
  for (const argument of args) {
    const paths = pathsOf(argument);
    if (paths.length === 0) {
      throw new Error(
        `${argument}: no such file, or a folder with no CSV file`,
      );
    }
    for (const path of paths) {
      const name = basename(path.toString()).normalize();
      files.set(realpathSync.native(path, 'latin1'), {path, name});
    }
  }
  return [...files.values()];
}

/** The file's size, after the checks that need no reading. */
export function checkedSize({path, name}: StoreFile): number {
  const {size} = statSync(path);
  if (size > MAX_FILE_BYTES) {
    throw new Error('is over the limit of 2 GB a file');
  }
  if (/\.(zip|xlsx?)$/i.test(name)) {
    throw new Error('is not a CSV file: unzip it, or save it as CSV');
  }
  return size;
}

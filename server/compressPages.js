import {readdirSync, readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {brotliCompressSync, constants, gzipSync} from 'node:zlib';

const COMPRESSIBLE = /\.(html|js|css|json|svg|otf|ttf)$/;
// The top quality takes twenty times as long for a few percent.
const BROTLI = {params: {[constants.BROTLI_PARAM_QUALITY]: 9}};

// Done once at build time, so that the server only picks a ready file.
for (const folder of process.argv.slice(2)) {
  for (const name of readdirSync(folder, {recursive: true})) {
    if (COMPRESSIBLE.test(name)) {
      const path = join(folder, name);
      const plain = readFileSync(path);
      writeFileSync(`${path}.gz`, gzipSync(plain));
      writeFileSync(`${path}.br`, brotliCompressSync(plain, BROTLI));
    }
  }
}

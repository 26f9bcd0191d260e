import {build} from 'esbuild';

// Bundled, so that the installed package needs only the SQLite addon.
await build({
  entryPoints: {sba: 'src/cli.ts', importWorker: 'src/importWorker.ts'},
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  charset: 'utf8',
  external: ['better-sqlite3', 'pg-native'],
  banner: {
    js: [
      '#!/usr/bin/env node',
      "import {createRequire as createBundleRequire} from 'node:module';",
      'const require = createBundleRequire(import.meta.url);',
    ].join('\n'),
  },
});

// Makes both phones' release bundles and compiles them to Hermes bytecode, as a
// native release build does. It needs no SDK, and fails on an import or a
// syntax that only the browser accepts.
import {execFileSync} from 'node:child_process';
import {mkdirSync, rmSync, statSync} from 'node:fs';
import {createRequire} from 'node:module';
import path from 'node:path';
import {fileURLToPath} from 'node:url';

const root = fileURLToPath(new URL('..', import.meta.url));
const app = path.join(root, 'app');
const packageFolder = name =>
  path.dirname(
    createRequire(path.join(app, 'package.json')).resolve(
      `${name}/package.json`,
    ),
  );

const HERMESC_BY_SYSTEM = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const cli = path.join(packageFolder('react-native'), 'cli.js');
const hermesc = path.join(
  packageFolder('hermes-compiler'),
  'hermesc',
  HERMESC_BY_SYSTEM[process.platform],
);

/** Throws, and so fails this script, unless the program exits with 0. */
const run = (program, args) =>
  execFileSync(program, args, {cwd: app, stdio: 'inherit'});

for (const platform of ['android', 'ios']) {
  const folder = path.join(root, 'out', platform);
  const bundle = path.join(folder, 'index.jsbundle');
  const bytecode = path.join(folder, 'index.hbc');
  rmSync(folder, {recursive: true, force: true});
  mkdirSync(folder, {recursive: true});

  run(process.execPath, [
    cli,
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    // Native builds leave minifying to Hermes too.
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundle}`,
    `--assets-dest=${folder}`,
  ]);
  if (process.platform === 'linux' && process.arch !== 'x64') {
    console.warn(
      `${platform}: bundled only; Linux has hermesc for x86-64 alone`,
    );
    continue;
  }
  run(hermesc, ['-emit-binary', '-O', '-w', '-out', bytecode, bundle]);

  const megabytes = (statSync(bytecode).size / 1e6).toFixed(1);
  console.log(`${path.relative(root, bytecode)}: ${megabytes} MB`);
}

// Builds the release JavaScript of both phones as Gradle and Xcode do, and checks it. Needs no SDK.
import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import {parseArgs} from 'node:util';
import {linkingFaults} from './autolinking.mjs';
import {appFolder, packageFolder} from './folders.mjs';

const MAX_BYTECODE = 7_500_000;
const UNSHIPPED = /^(dev|bench)\/|(^|\/)test\/|\.test\.\w+$/;
const HERMESC = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const output = path.join(appFolder, 'dist/phone');
const megabytes = bytes => `${(bytes / 1e6).toFixed(2)} MB`;

function run(program, args) {
  execFileSync(program, args, {cwd: appFolder, stdio: ['ignore', 'ignore', 'inherit']});
}

function bundle(platform) {
  const script = path.join(output, `${platform}.bundle`);
  run(process.execPath, [
    // These bundles are checked, never installed, so the example settings will do.
    '--env-file=.env.example',
    path.join(packageFolder('react-native'), 'cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    '--max-workers=2',
    `--bundle-output=${script}`,
    `--sourcemap-output=${script}.map`,
    `--assets-dest=${path.join(output, platform)}`,
  ]);
  return script;
}

function compile(script) {
  const hermesc = path.join(packageFolder('hermes-compiler'), 'hermesc', HERMESC[process.platform]);
  const bytecode = `${script}.hbc`;
  run(hermesc, ['-emit-binary', '-O', '-w', '-output-source-map', '-out', bytecode, script]);
  return bytecode;
}

function unshippedSources(script) {
  const {sources} = JSON.parse(fs.readFileSync(`${script}.map`, 'utf8'));
  return sources
    .map(source => path.relative(path.dirname(appFolder), source).replaceAll(path.sep, '/'))
    .filter(source => !source.includes('node_modules/') && UNSHIPPED.test(source));
}

function check(platform) {
  const fail = reason => {
    console.error(`${platform}: ${reason}`);
    process.exitCode = 1;
  };
  linkingFaults(platform).forEach(fail);
  const script = bundle(platform);
  unshippedSources(script).forEach(source => fail(`${source} must not be in a release`));
  const {size} = fs.statSync(compile(script));
  console.log(`${platform}: ${megabytes(size)} of bytecode`);
  if (size > MAX_BYTECODE) {
    fail(`the limit is ${megabytes(MAX_BYTECODE)}`);
  }
}

const {positionals: chosen} = parseArgs({allowPositionals: true});
fs.mkdirSync(output, {recursive: true});
(chosen.length > 0 ? chosen : ['android', 'ios']).forEach(check);

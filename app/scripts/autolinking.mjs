import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import config from '../react-native.config.js';
import {appFolder, packageFolder} from './folders.mjs';

/** What a package with native code has at its top. */
const nativeSigns = {android: /^android$/, ios: /^(ios|apple)$|\.podspec$/};

/** Runs the same tool as settings.gradle and the Podfile. */
function autolink(command, platform) {
  const tool = path.join(packageFolder('expo'), 'bin/autolinking');
  const args = [tool, command, '--platform', platform, '--json'];
  return JSON.parse(execFileSync(process.execPath, args, {cwd: appFolder, encoding: 'utf8'}));
}

/** Names each library that a build would leave out by accident, or link against the settings. */
export function linkingFaults(platform) {
  const expoModules = autolink('resolve', platform === 'ios' ? 'apple' : platform).modules;
  const linked = new Set([
    'react-native',
    ...Object.keys(autolink('react-native-config', platform).dependencies),
    ...expoModules.map(({packageName}) => packageName),
  ]);
  const isNative = name =>
    fs.readdirSync(packageFolder(name)).some(entry => nativeSigns[platform].test(entry));
  const {dependencies} = JSON.parse(fs.readFileSync(path.join(appFolder, 'package.json'), 'utf8'));
  const isWanted = name => config.dependencies[name]?.platforms[platform] !== null;
  return Object.keys(dependencies)
    .filter(name => isNative(name) && linked.has(name) !== isWanted(name))
    .map(name => `${name} ${linked.has(name) ? 'must not be' : 'is not'} autolinked`);
}

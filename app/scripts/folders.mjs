import fs from 'node:fs';
import {createRequire} from 'node:module';
import path from 'node:path';

export const appFolder = path.dirname(import.meta.dirname);

/** Finds a package wherever npm hoisted it, also one whose `exports` hide its package.json. */
export const packageFolder = name =>
  createRequire(import.meta.url)
    .resolve.paths(name)
    .map(folder => path.join(folder, name))
    .find(folder => fs.existsSync(folder));

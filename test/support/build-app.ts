import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {fileURLToPath} from 'node:url';
import {build} from 'vite';

/** Builds the dev browser entry once for the whole run, and gives its clean-up. */
export default async function buildApp({minify = false} = {}) {
  const outDir = await mkdtemp(path.join(tmpdir(), 'brakeline-app-'));
  await build({
    configFile: fileURLToPath(new URL('../../dev/app/vite.config.mts', import.meta.url)),
    logLevel: 'error',
    // Journeys leave it unminified, so that a page error names its function.
    build: {outDir, minify},
  });
  process.env.JOURNEY_APP_FOLDER = outDir;
  return () => rm(outDir, {recursive: true});
}

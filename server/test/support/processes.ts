import {spawn} from 'node:child_process';
import {once} from 'node:events';
import os from 'node:os';
import {fileURLToPath} from 'node:url';

const SERVER = fileURLToPath(new URL('../..', import.meta.url));
const FROM_SOURCE = ['--conditions=source', '--import', '@swc-node/register/esm-register'];

/** Starts a production entry point from source. `output` grows with what it prints. */
export function startEntry(entry, words, settings) {
  const child = spawn(process.execPath, [...FROM_SOURCE, `src/${entry}.ts`, ...words], {
    cwd: SERVER,
    env: {
      ...process.env,
      PORT: '0',
      PUBLIC_URL: 'http://localhost',
      AUTH_SECRET: 'x'.repeat(32),
      MEDIA_DIR: os.tmpdir(),
      ...settings,
    },
  });
  const running = {child, output: ''};
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', text => (running.output += text));
  running.ended = once(child, 'close').then(([exitCode]) => ({
    exitCode,
    lines: running.output.trim().split('\n'),
  }));
  return running;
}

import {fork} from 'node:child_process';
import {once} from 'node:events';
import {fileURLToPath} from 'node:url';

/** Starts a real server, on a port and a database of its own. */
export async function startServer({demo}) {
  const child = fork('server/journey.ts', [process.env.JOURNEY_APP_FOLDER, demo ? 'demo' : ''], {
    cwd: fileURLToPath(new URL('../../dev', import.meta.url)),
    execArgv: ['--conditions=source', '--import', '@swc-node/register/esm-register'],
  });
  const exited = once(child, 'exit');
  async function reply() {
    const [message] = await Promise.race([
      once(child, 'message'),
      exited.then(() => Promise.reject(new Error('The server stopped. Its output is above.'))),
    ]);
    return message;
  }

  const {url, databaseUrl} = await reply();
  return {
    url,
    databaseUrl,
    async moveClockTo(instant) {
      child.send({moveTo: instant});
      await reply();
    },
    async stop() {
      if (child.connected) child.disconnect();
      await exited;
    },
  };
}

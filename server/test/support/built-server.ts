import {execFile, spawn} from 'node:child_process';
import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import {mkdtemp, readFile, rm} from 'node:fs/promises';
import net from 'node:net';
import os from 'node:os';
import path from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import {fileURLToPath} from 'node:url';
import {promisify} from 'node:util';
import {createDatabase, dropDatabase, scratchDatabaseUrl} from '../../../dev/server/databases.ts';
import {Company} from './company.ts';
import {startSmsGateway} from './gateways.ts';

const ROOT = fileURLToPath(new URL('../../..', import.meta.url));

/** Runs one of the project's commands as an operator would. */
export const npmRun = (words, env = {}) =>
  promisify(execFile)('npm', ['run', '--silent', ...words], {cwd: ROOT, env: productionEnv(env)});

function productionEnv(settings) {
  const {NODE_OPTIONS, ...inherited} = process.env;
  return {...inherited, NODE_ENV: 'production', ...settings};
}

export const buildServer = () =>
  npmRun(['build', '--workspace', 'contract', '--workspace', 'server']);

async function freePort() {
  const probe = net.createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const {port} = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** One process of the built server, once it answers. */
export async function startProcess(settings, {port, stdout = 'ignore'} = {}) {
  const PORT = port ?? (await freePort());
  const url = `http://127.0.0.1:${PORT}`;
  const {scripts} = JSON.parse(await readFile(path.join(ROOT, 'package.json'), 'utf8'));
  const child = spawn(process.execPath, scripts.start.split(' ').slice(1), {
    cwd: ROOT,
    env: productionEnv({PUBLIC_URL: url, ...settings, PORT}),
    stdio: ['ignore', stdout, 'inherit'],
  });
  const exited = once(child, 'exit');
  while (!(await fetch(`${url}/health`).catch(() => null))?.ok) {
    if (child.exitCode !== null) throw new Error('The server stopped while starting.');
    await sleep(100);
  }
  return {
    url,
    port: PORT,
    child,
    async peakMegabytes() {
      return Math.round(
        /VmHWM:\s*(\d+)/.exec(await readFile(`/proc/${child.pid}/status`, 'utf8'))[1] / 1024,
      );
    },
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}

/**
 * The built server on a new database, set up by `migrate` and `admin:create` with nothing from
 * dev/ in its process, and a `company` of fixtures that signs in through an SMS gateway.
 */
export async function startBuiltServer({env, stdout, templateUrl} = {}) {
  const gateway = await startSmsGateway();
  const settings = {
    DATABASE_URL: scratchDatabaseUrl(),
    AUTH_SECRET: randomBytes(32).toString('hex'),
    MEDIA_DIR: await mkdtemp(path.join(os.tmpdir(), 'brakeline-media-')),
    SMS_GATEWAY_URL: gateway.url,
    ...env,
  };
  await createDatabase(settings.DATABASE_URL, templateUrl);
  await npmRun(['migrate'], settings);
  await npmRun(
    [
      'admin:create',
      '--',
      '--name',
      'First Admin',
      '--phone',
      '90000 00001',
      '--email',
      'admin@example.test',
    ],
    {...settings, PUBLIC_URL: 'http://localhost'},
  );
  const running = await startProcess(settings, {stdout});

  const company = new Company();
  company.codeFor = async to =>
    /\d{6}/.exec(gateway.messages.find(message => message.to === to).text)[0];
  return {
    ...running,
    settings,
    company: await company.open(running.url),
    async stop() {
      const exitCode = await running.stop();
      gateway.stop();
      await Promise.all([
        dropDatabase(settings.DATABASE_URL),
        rm(settings.MEDIA_DIR, {recursive: true, force: true}),
      ]);
      return exitCode;
    },
  };
}

import {createInterface} from 'node:readline';
import pg from 'pg';
import {startBuiltServer, startProcess} from '../../server/test/support/built-server.ts';

const PIPED = {stdout: 'pipe'};

const CUT_CONNECTIONS = `
  select pg_terminate_backend(pid), xact_start is not null as busy from pg_stat_activity
  where datname = current_database() and pid <> pg_backend_pid() and backend_type = 'client backend'`;

/** Two processes of the built server on one new database, and the ways to harm them. */
export async function startServers(struck) {
  const first = await startBuiltServer({env: {LOG_LEVEL: 'error'}, ...PIPED});
  const database = new pg.Client(first.settings.DATABASE_URL);
  const live = new Set();
  const restarts = [];
  /** The stack of every 500, and every exit that nobody asked for. */
  const mishaps = [];

  function watch(server) {
    live.add(server);
    server.child.on('exit', code => live.delete(server) && mishaps.push(`Exit with code ${code}`));
    createInterface({input: server.child.stdout}).on('line', line => {
      if (line.includes('"server_error"')) mishaps.push(line);
    });
  }

  /** As under a service manager, a server whose connections are cut as it starts is tried again. */
  const start = (triesLeft = 10) =>
    startProcess(first.settings, PIPED).then(watch, error =>
      triesLeft > 0 ? start(triesLeft - 1) : mishaps.push(error.message),
    );

  function kill(server) {
    live.delete(server);
    server.child.kill('SIGKILL');
  }

  watch(first);
  await Promise.all([database.connect(), start()]);
  const sql = async (text, values) => (await database.query(text, values)).rows;

  return {
    company: first.company,
    mishaps,
    sql,
    urls: () => Array.from(live, ({url}) => url),

    /** Kills the server that has run the longest, even if the other is not yet back. */
    killAndRestart() {
      const [oldest] = live;
      if (!oldest) return;
      kill(oldest);
      struck.add('servers killed');
      restarts.push(start());
    },

    async cutConnections() {
      const cut = await sql(CUT_CONNECTIONS);
      struck.add('database connections cut', cut.length);
      struck.add('database connections cut in a transaction', cut.filter(({busy}) => busy).length);
    },

    async stop() {
      await Promise.all([...restarts, database.end()]);
      live.forEach(kill);
      await first.stop();
    },
  };
}

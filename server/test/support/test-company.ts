import {afterAll, afterEach, beforeAll, inject} from 'vitest';
import {startScratchServer} from '../../../dev/server/scratch-server.ts';
import {Database} from '../../src/database/database.ts';
import {Company} from './company.ts';

/**
 * A `Company` on a server and database of this test file's own. It also has that server's
 * `server`, `clock`, `inbox`, `databaseUrl` and `mediaFolder`, and `sql`, which runs as the owner.
 */
export function testCompany(options = {}) {
  const company = new Company();
  beforeAll(async () => {
    const running = await startScratchServer({templateUrl: inject('templateUrl'), ...options});
    const sql = async (text, values) =>
      (await running.server.get(Database).ownerPool.query(text, values)).rows;
    await Object.assign(company, running, {sql}).open(running.url);
  });
  afterEach(() => company.clock.moveTo());
  afterAll(() => company.stop?.());
  return company;
}

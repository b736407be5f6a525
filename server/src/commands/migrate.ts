import {migrate, migrateRoles} from '../database/migrate.ts';
import {readDatabaseUrl} from '../platform/settings.ts';
import {readOptions, runCommand} from './run-command.ts';

const USAGE = 'Usage: npm run migrate [-- --roles-only]';

await runCommand(async () => {
  const {'roles-only': rolesOnly} = readOptions({'roles-only': {type: 'boolean'}}, USAGE);
  await (rolesOnly ? migrateRoles : migrate)(readDatabaseUrl(process.env));
  console.log(rolesOnly ? 'The roles are in place.' : 'The database is up to date.');
});

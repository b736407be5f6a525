import {migrate} from '../database/migrate.ts';
import {readDatabaseUrl} from '../platform/settings.ts';
import {runCommand} from './run-command.ts';

await runCommand(async () => {
  await migrate(readDatabaseUrl(process.env));
  console.log('The database is up to date.');
});

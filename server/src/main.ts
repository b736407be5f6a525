import {runCommand} from './commands/run-command.ts';
import {checkMigrated} from './database/migrate.ts';
import {checkMediaFolder} from './platform/media-store.ts';
import {sendersFrom} from './platform/senders.ts';
import {readSettings, SetupError} from './platform/settings.ts';
import {createServer} from './server.ts';

await runCommand(async () => {
  const settings = readSettings(process.env);
  const senders = sendersFrom(settings);
  await checkMediaFolder(settings.MEDIA_DIR);
  await checkMigrated(settings.DATABASE_URL);

  const server = await createServer({settings, senders});
  await server.enableShutdownHooks(['SIGTERM', 'SIGINT'], {useProcessExit: true}).init();
  await server.listen(settings.PORT, settings.HOST).catch(({message}: Error) => {
    throw new SetupError(`HOST and PORT cannot be used: ${message}.`);
  });
});

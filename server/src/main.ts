import {runCommand} from './commands/run-command.ts';
import {sendersFrom} from './platform/senders.ts';
import {readSettings} from './platform/settings.ts';
import {createServer} from './server.ts';

await runCommand(async () => {
  const settings = readSettings(process.env);
  const server = await createServer({settings, senders: sendersFrom(settings)});
  server.enableShutdownHooks(['SIGTERM', 'SIGINT'], {useProcessExit: true});
  await server.listen(settings.PORT, settings.HOST);
});

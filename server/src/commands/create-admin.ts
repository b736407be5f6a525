import {check, problemMessage, userFields} from '@brakeline/contract';
import {Database} from '../database/database.ts';
import {checkMigrated} from '../database/migrate.ts';
import {createAdmin} from '../modules/users/first-admin.ts';
import {sendersFrom} from '../platform/senders.ts';
import {readSettings, SetupError} from '../platform/settings.ts';
import {readOptions, runCommand} from './run-command.ts';

const USAGE = 'Usage: npm run admin:create -- --name NAME --phone PHONE [--email EMAIL]';

function readAdmin() {
  const text = {type: 'string'} as const;
  const given = readOptions({name: text, phone: text, email: text}, USAGE);
  const {value, problems} = check(userFields.pick({name: true, phone: true, email: true}), given);
  if (!problems) return value;
  const faults = problems.map(problem => `--${problem.field}: ${problemMessage(problem)}`);
  throw new SetupError([...faults, USAGE].join('\n'));
}

await runCommand(async () => {
  const admin = readAdmin();
  const settings = readSettings(process.env);
  if (!sendersFrom(settings).sms && !admin.email) {
    throw new SetupError('No code could reach this admin: give --email, or set SMS_GATEWAY_URL.');
  }
  await checkMigrated(settings.DATABASE_URL);
  const database = new Database(settings.DATABASE_URL);
  await createAdmin(database.owner, {...admin, createdAt: new Date().toISOString()});
  await database.onApplicationShutdown();
  console.log(`${admin.name} can now sign in as an admin.`);
});

import {withoutQuery} from '../database/errors.ts';
import {SetupError} from '../platform/settings.ts';

export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(error instanceof SetupError ? error.message : withoutQuery(error));
    process.exit(1);
  }
}

import {parseArgs, type ParseArgsConfig} from 'node:util';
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

export function readOptions<const Options extends ParseArgsConfig['options']>(
  options: Options,
  usage: string,
) {
  try {
    return {...parseArgs({options}).values};
  } catch (error) {
    throw error instanceof TypeError ? new SetupError(`${error.message}\n${usage}`) : error;
  }
}

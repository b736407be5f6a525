import {buildServer} from '../../server/test/support/built-server.ts';

export async function setup() {
  await buildServer();
}

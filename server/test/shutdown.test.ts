import {once} from 'node:events';
import net from 'node:net';
import {text} from 'node:stream/consumers';
import {afterEach, beforeEach, expect, inject, test, vi} from 'vitest';
import {startScratchServer} from '../../dev/server/scratch-server.ts';
import {Company} from './support/company.ts';
import {holdLocks} from './support/locks.ts';
import {addBatch} from './support/packs.ts';

let running;
let company;

beforeEach(async () => {
  running = await startScratchServer({templateUrl: inject('templateUrl')});
  company = await new Company().open(running.url);
});

afterEach(async () => {
  vi.useRealTimers();
  // Each test has closed the server, and its pools end only once.
  vi.spyOn(running.server, 'close').mockResolvedValue();
  await running.stop();
});

/** A connection that only the server will close. */
function connect(requestLine, ...headers) {
  const socket = net.connect(new URL(running.url).port, '127.0.0.1');
  const {authorization} = company.admin.headers;
  const lines = [`${requestLine} HTTP/1.1`, 'host: localhost', `authorization: ${authorization}`];
  socket.write([...lines, ...headers, '\r\n'].join('\r\n'));
  return socket;
}

const untilNotListening = () =>
  vi.waitUntil(() => !running.fastify.server.listening, {timeout: 30_000});

test('a write in flight is answered, while idle connections are closed at once', async () => {
  const idle = connect('GET /health');
  await once(idle, 'readable');
  const locks = await holdLocks(running.databaseUrl, 'lock regions');
  const write = company.addRegion({name: 'Late'});
  await locks.untilWaitedFor();

  const closed = running.server.close();
  expect(await text(idle)).toMatch(/connection: keep-alive/i);
  await locks.release();
  expect(await write).toMatchObject({name: 'Late'});
  await closed;
});

test('a download in flight is finished, and its connection is not kept', async () => {
  const batch = await addBatch(company, {quantity: 2000});
  const download = connect(`GET /qr-batches/${batch.id}/labels.pdf`);
  await once(download, 'readable');

  vi.useFakeTimers({toFake: ['setTimeout', 'clearTimeout']});
  const closed = running.server.close();
  expect(await text(download)).toMatch(/%%EOF\s+0\r\n\r\n$/);
  await closed;
});

test('a caller who has stalled is cut off after 20 seconds', async () => {
  const stalled = connect('POST /regions', 'content-type: application/json', 'content-length: 9');
  await once(running.fastify.server, 'request');

  vi.useFakeTimers({toFake: ['setTimeout', 'clearTimeout']});
  const closed = running.server.close();
  await untilNotListening();
  vi.advanceTimersByTime(20_000);
  expect(await text(stalled)).toBe('');
  await closed;
});

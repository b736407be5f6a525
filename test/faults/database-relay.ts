import {once} from 'node:events';
import net from 'node:net';

/** The network between a server and its database, on loopback. `url` leads through it. */
export async function startDatabaseRelay(databaseUrl) {
  const url = new URL(databaseUrl);
  const database = {host: url.hostname, port: Number(url.port || 5432)};
  const sockets = new Set();
  let hanging = false;

  const track = socket => {
    sockets.add(socket);
    return socket.on('error', () => {}).on('close', () => sockets.delete(socket));
  };
  const relay = net.createServer({allowHalfOpen: true, noDelay: true}, caller => {
    track(caller);
    if (hanging) return;
    const onward = track(net.connect({...database, noDelay: true}));
    caller.pipe(onward).pipe(caller);
    caller.on('error', () => hanging || onward.destroy());
  });
  const listen = port => once(relay.listen(port, '127.0.0.1'), 'listening');
  await listen(0);
  url.host = `127.0.0.1:${relay.address().port}`;

  return {
    url: url.href,
    refuse() {
      relay.close();
      sockets.forEach(socket => socket.destroy());
    },
    /** Connections stay open, but nothing passes through them ever again. */
    hang() {
      hanging = true;
      sockets.forEach(socket => socket.unpipe());
    },
    /** New connections work again, and PostgreSQL learns that the old ones are gone. */
    async mend() {
      hanging = false;
      for (const socket of sockets) if (socket.remotePort === database.port) socket.destroy();
      if (!relay.listening) await listen(Number(url.port));
    },
  };
}

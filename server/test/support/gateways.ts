import {once} from 'node:events';
import http from 'node:http';
import {text} from 'node:stream/consumers';
import {SMTPServer} from 'smtp-server';

/** An SMS gateway on loopback. Set `status` to make it refuse. */
export async function startSmsGateway() {
  const gateway = {messages: [], status: 202};
  const server = http.createServer((request, response) => {
    gateway.messages.unshift(
      Object.fromEntries(new URL(request.url, 'http://gateway').searchParams),
    );
    response.writeHead(gateway.status, {connection: 'close'}).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${server.address().port}/send?to={to}&text={text}`;
  return Object.assign(gateway, {url, stop: () => server.close()});
}

export async function startMailServer({refusing = false} = {}) {
  const messages = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({address}, _session, done) =>
      done(refusing ? new Error(`<${address}> is unknown here`) : null),
    async onData(stream, {envelope}, done) {
      const [headers, ...body] = (await text(stream)).split('\r\n\r\n');
      messages.unshift({to: envelope.rcptTo[0].address, headers, text: body.join('\n')});
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  return {
    messages,
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    stop: () => new Promise(done => smtp.close(done)),
  };
}

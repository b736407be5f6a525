import {once} from 'node:events';
import http from 'node:http';
import {buffer} from 'node:stream/consumers';
import {setTimeout as sleep} from 'node:timers/promises';

const SHARE = {requestDropped: 0.03, repeated: 0.1, replyDropped: 0.07};
/** In place of 15 minutes, so that phones renew their tokens amid the faults. */
const TOKEN_LIFE_MS = 20_000;

const issuedAt = bearer => JSON.parse(Buffer.from(bearer.split('.')[1], 'base64url')).iat * 1000;

/** A refusal is passed on only if the other copy certainly had no effect either. */
const mostTelling = replies =>
  replies.find(({status}) => status < 300) ??
  replies.find(({status}) => status >= 500) ??
  replies[0];

/** A bad mobile network and a load balancer in one, on loopback. */
export async function startProxy({servers, random, struck}) {
  const agent = new http.Agent({keepAlive: true});
  const startedAt = Date.now();

  async function forward({method, url, headers}, body) {
    const urls = servers.urls();
    if (urls.length === 0) return {status: 502};
    try {
      const reply = await new Promise((resolve, reject) => {
        const options = {method, path: url, headers, agent};
        http.request(random.pick(urls), options, resolve).on('error', reject).end(body);
      });
      const status = reply.statusCode;
      if (status >= 500) struck.add(`replies of ${status}`);
      return {status, headers: reply.headers, body: await buffer(reply)};
    } catch {
      struck.add('requests that died with their server');
      return {status: 502};
    }
  }

  function strikes(name, share) {
    const hit = random.chance(share);
    if (hit) struck.add(name);
    return hit;
  }

  async function replyTo(request) {
    const {headers} = request;
    const body = await buffer(request);
    if (strikes('requests dropped', SHARE.requestDropped)) return undefined;
    const lapsedBefore = Math.max(startedAt, Date.now() - TOKEN_LIFE_MS);
    if (headers.authorization && issuedAt(headers.authorization) < lapsedBefore) {
      delete headers.authorization;
      struck.add('access tokens lapsed');
    }
    const copies = [forward(request, body)];
    if (strikes('requests repeated', SHARE.repeated)) {
      const again = () => forward(request, body);
      copies.push(random.chance(0.5) ? again() : copies[0].then(again));
    }
    const reply = mostTelling(await Promise.all(copies));
    return strikes('replies dropped', SHARE.replyDropped) ? undefined : reply;
  }

  const proxy = http.createServer(async (request, response) => {
    const reply = await replyTo(request);
    if (reply) response.writeHead(reply.status, reply.headers).end(reply.body);
    else response.destroy();
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  // Tokens tell their age in whole seconds, and those renewed from now on must count as new.
  await sleep(1000);

  return {
    url: `http://127.0.0.1:${proxy.address().port}`,
    stop() {
      proxy.close();
      agent.destroy();
    },
  };
}

import {errors, profile} from '@brakeline/contract';
import {AxiosError} from 'axios';
import {randomUUID} from 'node:crypto';
import {outboxRoutes} from '../../src/features/outbox.slice';
import {blank} from './blank';

const ok = data => ({status: 200, data});

export function refuse(code, details?) {
  const [status, message] = errors[code];
  return {status, data: {code, message, details}};
}

/** The API behind axios: it posts each `clientId` once, and counts how often each one arrived. */
export class FakeApi {
  users = [];
  /** Every request that set out, as `POST /scans`. */
  calls = [];
  /** The writes that took effect, in order. */
  posted = [];
  arrivals = new Map();
  uploads = 0;
  offline = false;
  /** More routes, such as `'GET /orders'`, each giving the body of its answer. */
  routes = {};
  private accessTokens = new Map();
  private refreshTokens = new Map();
  private faults = [];

  addUser(fields = {}) {
    const phone = `+9198765432${10 + this.users.length}`;
    const user = {
      ...blank(profile),
      id: randomUUID(),
      role: 'mechanic',
      status: 'active',
      phone,
      ...fields,
    };
    this.users.push(user);
    return user;
  }

  /**
   * What the next calls of a route meet: a reply to give instead, `dropped` on the way there,
   * `lost` on the way back, or a number of milliseconds by which the reply is late.
   */
  next(route, ...outcomes) {
    this.faults.push(...outcomes.map(outcome => ({route, outcome})));
  }

  mend() {
    this.faults = [];
    this.offline = false;
  }

  expireAccessTokens() {
    this.accessTokens.clear();
  }

  endSignIns() {
    this.accessTokens.clear();
    this.refreshTokens.clear();
  }

  count = route => this.calls.filter(call => call === route).length;

  adapter = async config => {
    const route = `${config.method.toUpperCase()} ${config.url}`;
    this.calls.push(route);
    const index = this.offline ? -1 : this.faults.findIndex(fault => fault.route === route);
    const fault = index < 0 ? undefined : this.faults.splice(index, 1)[0].outcome;
    if (this.offline || fault === 'dropped') throw new AxiosError('', 'ERR_NETWORK', config);
    const reply = typeof fault === 'object' ? fault : this.answer(route, config);
    const response = {status: reply.status, data: JSON.stringify(reply.data), headers: {}, config};
    if (fault === 'lost') throw new AxiosError('', 'ETIMEDOUT', config);
    if (typeof fault === 'number') await new Promise(resolve => setTimeout(resolve, fault));
    if (reply.status >= 400) throw new AxiosError('', 'ERR_BAD_RESPONSE', config, null, response);
    return response;
  };

  private answer(route, {data, params, headers}) {
    const body = typeof data === 'string' ? JSON.parse(data) : undefined;
    if (route === 'GET /health') return ok({status: 'ok'});
    if (route === 'POST /auth/sign-out') return ok({});
    if (route === 'POST /auth/otp/verify') {
      return this.signIn(this.users.find(({phone}) => phone === body.identifier));
    }
    if (route === 'POST /auth/refresh')
      return this.signIn(this.refreshTokens.get(body.refreshToken));

    const user = this.accessTokens.get(headers.Authorization?.replace('Bearer ', ''));
    if (!user) return refuse('signed_out');
    if (route === 'GET /me') return ok(user);
    if (user.status !== 'active') return refuse('account_inactive');
    if (route === 'PATCH /me') return ok(Object.assign(user, body));
    if (route === 'POST /media') {
      this.uploads += 1;
      return ok({url: `/media/${randomUUID()}`});
    }
    if (this.routes[route]) return ok(this.routes[route]({...params, ...body}, user));
    const write = Object.values(outboxRoutes).find(({path}) => route === `POST ${path}`);
    return write ? this.post(write, user, body) : refuse('not_found');
  }

  private signIn(user) {
    if (!user) return refuse('signed_out');
    const [accessToken, refreshToken] = [randomUUID(), randomUUID()];
    this.accessTokens.set(accessToken, user);
    this.refreshTokens.set(refreshToken, user);
    return ok({accessToken, refreshToken, user});
  }

  private post({path, answer}, user, body) {
    const {clientId} = body;
    this.arrivals.set(clientId, (this.arrivals.get(clientId) ?? 0) + 1);
    const first = this.posted.find(
      write => write.userId === user.id && write.body.clientId === clientId,
    );
    if (first) {
      const same = JSON.stringify(first.body) === JSON.stringify(body);
      return same ? ok(first.record) : refuse('client_id_reused');
    }
    const record = {...blank(answer), ...body, id: randomUUID(), points: 20};
    this.posted.push({path, userId: user.id, body, record});
    return ok(record);
  }
}

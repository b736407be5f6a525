import {randomUUID} from 'node:crypto';

/** What a refused call throws, so that tests can match `{status, code, details}`. */
class Refused extends Error {
  constructor(call, status, body) {
    super(`${call}: ${status} ${JSON.stringify(body)}`);
    Object.assign(this, {status, code: body.code, details: body.details, body});
  }
}

/** Calls the API over HTTP in its wire form, as another program would. */
export class Client {
  constructor(url, headers = {}) {
    this.url = url;
    this.headers = headers;
  }

  fetch(path, init = {}) {
    return fetch(this.url + path, {...init, headers: {...this.headers, ...init.headers}});
  }

  async send(method, path, body) {
    const json = {body: JSON.stringify(body), headers: {'content-type': 'application/json'}};
    const response = await this.fetch(path, {
      method,
      ...(!body || body instanceof FormData ? {body} : json),
    });
    const answer = await response.json();
    if (!response.ok) throw new Refused(`${method} ${path}`, response.status, answer);
    return answer;
  }

  get(path, query) {
    return this.send('GET', query ? `${path}?${new URLSearchParams(query)}` : path);
  }

  /** Every item of a list, page after page. */
  async all(path, query = {}) {
    const {items, nextCursor} = await this.get(path, {limit: 200, ...query});
    return nextCursor
      ? [...items, ...(await this.all(path, {...query, cursor: nextCursor}))]
      : items;
  }

  /** Adds a fresh `clientId` unless the body has one. */
  post(path, body) {
    return this.send('POST', path, {clientId: randomUUID(), ...body});
  }

  put(path, body) {
    return this.send('PUT', path, body);
  }

  patch(path, body) {
    return this.send('PATCH', path, body);
  }

  delete(path, query) {
    return this.send('DELETE', `${path}?${new URLSearchParams(query)}`);
  }

  upload(path, content, name = 'file') {
    const form = new FormData();
    form.append('file', new Blob([content]), name);
    return this.send('POST', path, form);
  }
}

/** Makes `count` calls at once, and parts their answers from their refusals. */
export async function atOnce(count, call) {
  const outcomes = await Promise.allSettled(Array.from({length: count}, (_, index) => call(index)));
  return {
    answers: outcomes.filter(({status}) => status === 'fulfilled').map(({value}) => value),
    refusals: outcomes.filter(({status}) => status === 'rejected').map(({reason}) => reason),
  };
}

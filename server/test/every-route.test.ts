import {randomUUID} from 'node:crypto';
import {beforeAll, expect, test} from 'vitest';
import {dayFromToday} from './support/company.ts';
import {demoCompany} from './support/demo-company.ts';

const company = demoCompany();

const oddValues = [
  null,
  '',
  '\0',
  'a\0b',
  '\ud800',
  'x'.repeat(5000),
  "%' or 1=1; --",
  -1,
  0,
  1.5,
  2 ** 31,
  1e308,
  '9'.repeat(40),
  '0000-01-01',
  '9999-12-31T23:59:59-23:59',
  'AAAA',
  'YQBi',
  'YQBiAGM',
  true,
  [],
  [null],
  {length: 1},
];

const usualText = {
  phone: '9123456789',
  identifier: '9123456789',
  code: '123456',
  month: `${dayFromToday().slice(0, 7)}-01`,
  path: '/health',
};

let routes;
/** One id from each table, so that a route's ids can be given rows of the right and of the wrong kind. */
let realIds;

beforeAll(async () => {
  const {paths} = await company.visitor.get('/openapi.json');
  routes = Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, {description, parameters, requestBody}]) => {
      const {properties = {}, required = []} =
        requestBody?.content['application/json']?.schema ?? {};
      const inBody = Object.entries(properties).map(([name, schema]) => ({
        name,
        schema,
        in: 'body',
        required: required.includes(name),
      }));
      return {
        method: method.toUpperCase(),
        path,
        roles: description?.match(/admin|salesman|retailer|mechanic/g),
        fields: [...parameters, ...inBody],
      };
    }),
  );
  const tables = await company.sql(
    `select table_name from information_schema.columns where table_schema = 'public' and column_name = 'id'`,
  );
  const rows = await company.sql(
    tables
      .map(({table_name}) => `(select id from ${table_name} order by id desc limit 1)`)
      .join(' union all '),
  );
  realIds = [company.people.retailer.id, ...rows.map(({id}) => id)];
});

function usualValue(name, schema, id) {
  if (name === 'clientId') return randomUUID();
  if (schema.anyOf) return usualValue(name, schema.anyOf[0], id);
  if (schema.enum) return schema.enum[0];
  if (schema.items) return [usualValue(name, schema.items, id)];
  if (schema.properties) {
    return Object.fromEntries(
      Object.entries(schema.properties).map(([inner, field]) => [
        inner,
        usualValue(inner, field, id),
      ]),
    );
  }
  const byFormat = {uuid: id, date: dayFromToday(), 'date-time': new Date().toISOString()};
  const byType = {boolean: true, integer: 1, number: 1};
  return usualText[name] ?? byFormat[schema.format] ?? byType[schema.type] ?? '1';
}

async function call(user, {method, path, fields}, id, changes = {}) {
  const sent = {path: {}, query: {}, body: {}};
  for (const {name, schema, required, in: place} of fields) {
    if (name in changes) sent[place][name] = changes[name];
    else if (required) sent[place][name] = usualValue(name, schema, id);
  }
  const address = path.replace(/{(\w+)}/g, (_slot, name) =>
    encodeURIComponent(String(sent.path[name]).toWellFormed()),
  );
  const json = fields.some(field => field.in === 'body') && {
    body: JSON.stringify(sent.body),
    headers: {'content-type': 'application/json'},
  };
  const response = await user.fetch(`${address}?${new URLSearchParams(sent.query)}`, {
    method,
    ...json,
  });
  return {
    call: `${method} ${path} ${JSON.stringify(changes).slice(0, 80)}`,
    status: response.status,
    text: await response.text(),
  };
}

const isClear = ({status, text}) =>
  status < 300 || (status < 500 && /^{"code":"\w+","message":"./.test(text));

test('only sign-in, health and the API document are open without a token', async () => {
  const open = [];
  for (const route of routes) {
    const {text} = await call(company.visitor, route, randomUUID(), {refreshToken: null});
    if (!text.includes('"code":"signed_out"')) open.push(route.path);
  }
  expect(open.sort()).toEqual([
    '/auth/otp/request',
    '/auth/otp/verify',
    '/auth/refresh',
    '/auth/sign-out',
    '/health',
    '/openapi.json',
  ]);
});

test('a suspended user can only read the profile and ask for deletion', async () => {
  const user = await company.addUser('admin');
  await company.admin.patch(`/users/${user.id}`, {status: 'suspended'});
  const open = [];
  for (const route of routes.filter(({roles}) => roles)) {
    if ((await call(user, route, randomUUID())).status !== 403)
      open.push(`${route.method} ${route.path}`);
  }
  expect(open.sort()).toEqual(['GET /me', 'POST /deletion-requests']);
});

test.each(['salesman', 'retailer', 'mechanic'])(
  "a new %s gets nobody else's record by its id",
  async role => {
    const {id: regionId} = await company.addRegion();
    const stranger = await company.addUser(role, {regionId});
    const others = await company.sql('select id from users where region_id <> $1', [regionId]);
    const leaks = [];
    for (const route of routes.filter(({roles}) => roles)) {
      const idFields = route.fields.filter(({name}) => /^id$|(?<!client)Id$/.test(name));
      for (const id of route.roles.includes(role) ? realIds : realIds.slice(0, 1)) {
        const answer = await call(
          stranger,
          route,
          id,
          Object.fromEntries(idFields.map(({name}) => [name, id])),
        );
        const wronglyAdmitted = !route.roles.includes(role) && answer.status !== 403;
        if (
          wronglyAdmitted ||
          !isClear(answer) ||
          (answer.status < 300 && others.some(other => answer.text.includes(other.id)))
        )
          leaks.push(answer);
      }
    }
    expect(leaks).toEqual([]);
  },
);

test.each(['mechanic', 'retailer', 'salesman', 'admin'])(
  'no odd value from the %s gets anything but a clear answer',
  async role => {
    const user = company.people[role];
    const unclear = [];
    for (const route of routes.filter(({roles = ['mechanic']}) => roles.includes(role))) {
      const ask = async (id, changes) => {
        const answer = await call(user, route, id, changes);
        if (!isClear(answer)) unclear.push(answer);
        return answer;
      };
      let fittingId = realIds[0];
      for (const id of route.fields.some(({required}) => required) ? realIds : []) {
        if ((await ask(id)).status !== 404) fittingId = id;
      }
      for (const {name} of route.fields)
        await Promise.all(oddValues.map(value => ask(fittingId, {[name]: value})));
    }
    expect(unclear).toEqual([]);
  },
  600_000,
);

test.each([
  ['broken JSON', '{"name":', 'application/json', 'unreadable_request'],
  ['a list', '[]', 'application/json', 'unreadable_request'],
  ['a form', 'name=North', 'application/x-www-form-urlencoded', 'unreadable_request'],
  ['over 1 MB', JSON.stringify({name: 'x'.repeat(1024 * 1024)}), 'application/json', 'too_large'],
])('a body that is %s is refused', async (_what, body, type, code) => {
  const response = await company.admin.fetch('/regions', {
    method: 'POST',
    body,
    headers: {'content-type': type},
  });
  expect(await response.json()).toMatchObject({code});
});

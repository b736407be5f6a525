import {randomUUID} from 'node:crypto';
import {beforeEach, describe, expect, test, vi} from 'vitest';
import {createLocalServer} from '../../dev/server/local-server.ts';
import {Jobs} from '../src/platform/jobs.ts';
import {broadcast} from './support/news.ts';
import {addBatch, scan, setBatchStatus} from './support/packs.ts';
import {testCompany} from './support/test-company.ts';

const PATIENCE = {timeout: 40_000};

const send = vi.fn();
beforeEach(() => {
  send.mockReset().mockResolvedValue('sent');
});

const triedOn = token =>
  send.mock.calls.filter(([to]) => to === token).map(([, message]) => message);

async function register(user, token = randomUUID()) {
  await user.put('/push-registration', {token});
  return token;
}

const pushJobs = company =>
  company.sql(`select last_error from graphile_worker.jobs where task_identifier like '%push%'`);
const allSent = company => expect.poll(() => pushJobs(company), PATIENCE).toEqual([]);
const oneFailed = company =>
  expect
    .poll(() => pushJobs(company), PATIENCE)
    .toEqual([{last_error: expect.stringContaining('Down')}]);

describe('with a sender', () => {
  const company = testCompany({senders: {push: {send}}, env: {LOG_LEVEL: 'silent'}});

  test('each reader gets a push in their own language', async () => {
    const retailer = await company.addRetailer({shopName: 'Sai Auto'});
    await retailer.patch('/me', {language: 'hi'});
    const [shop, field] = [await register(retailer), await register(retailer.salesman)];
    const {id, number} = await company.addOrder(retailer, {qty: 4, status: 'dispatched'});
    await allSent(company);

    expect(triedOn(shop)).toEqual([
      {
        userId: retailer.id,
        kind: 'order_dispatched',
        recordId: id,
        title: `ऑर्डर ${number} डिस्पैच हुआ`,
        body: 'ट्रैकिंग नंबर देखें।',
      },
    ]);
    expect(triedOn(field)).toContainEqual(
      expect.objectContaining({title: `New order ${number}`, body: 'Sai Auto · ₹2,000 before GST'}),
    );
  });

  test('an order that fails as it commits notifies nobody', async () => {
    const retailer = await company.addRetailer();
    await register(retailer.salesman);
    await company.sql(`
      create constraint trigger fail_at_commit after insert on orders initially deferred for each row
      when (new.retailer_id = '${retailer.id}') execute function refuse_change()`);

    await expect(company.addOrder(retailer)).rejects.toMatchObject({status: 500});
    await allSent(company);
    expect(send).not.toHaveBeenCalled();
    expect(await retailer.salesman.all('/news', {type: 'notification'})).toEqual([]);
  });

  test('a muted topic stays in the app but is not pushed, and a recall cannot be muted', async () => {
    const {id: regionId} = await company.addRegion();
    const [quiet, keen] = [
      await company.addUser('mechanic', {regionId}),
      await company.addUser('mechanic', {regionId}),
    ];
    const tokens = [await register(quiet), await register(keen)];
    await quiet.patch('/me', {
      mutedTopics: ['orders', 'payments', 'claims', 'accounts', 'announcements'],
    });
    const audience = {roles: ['mechanic'], regionIds: [regionId]};
    expect(await company.admin.get('/broadcasts/audience', audience)).toEqual({
      people: 2,
      byPush: 1,
    });

    await broadcast(company, {...audience, push: true});
    await broadcast(company, {...audience, push: false});
    const batch = await addBatch(company);
    await scan(quiet, batch.codes[0]);
    await setBatchStatus(company, batch, 'recalled');
    await allSent(company);

    expect(tokens.map(triedOn)).toMatchObject([
      [{kind: 'batch_recalled'}],
      [{kind: 'announcement'}],
    ]);
    expect(send).toHaveBeenCalledTimes(2);
    expect(await quiet.get('/news/unread')).toEqual({count: 3});
  });

  test('a token follows its phone’s present user, and ends with sign-out or suspension', async () => {
    const {id: regionId} = await company.addRegion();
    const [earlier, present, leaver, suspended] = await Promise.all(
      [1, 2, 3, 4].map(() => company.addUser('mechanic', {regionId})),
    );
    await register(present);
    const shared = await register(present, await register(earlier));
    await Promise.all([register(leaver), register(suspended)]);
    await company.visitor.post('/auth/sign-out', {refreshToken: leaver.refreshToken});
    await company.admin.patch(`/users/${suspended.id}`, {status: 'suspended'});

    await broadcast(company, {regionIds: [regionId], push: true});
    await allSent(company);
    expect(send.mock.calls).toMatchObject([[shared, {userId: present.id}]]);
    expect(await earlier.get('/push-registration')).toEqual({available: true, registered: false});
  });

  test('only a failed push is tried again, and a dead token is dropped', async () => {
    const {id: regionId} = await company.addRegion();
    const people = await Promise.all([1, 2, 3].map(() => company.addUser('mechanic', {regionId})));
    const [good, shaky, dead] = await Promise.all(people.map(user => register(user)));
    send.mockImplementation(async token => {
      if (token === shaky && triedOn(shaky).length === 1) throw new Error('Down');
      return token === dead ? 'gone' : 'sent';
    });

    await broadcast(company, {regionIds: [regionId], push: true});
    await allSent(company);
    expect([good, shaky, dead].map(token => triedOn(token).length)).toEqual([1, 2, 1]);
    expect(await people[2].get('/push-registration')).toMatchObject({registered: false});
  });

  test('a push that has waited a day is given up', async () => {
    const retailer = await company.addRetailer();
    await register(retailer.salesman);
    send.mockRejectedValue(new Error('Down'));
    await company.addOrder(retailer);
    await oneFailed(company);
    company.clock.moveTo(company.clock.fromNow({hours: 25}));
    await allSent(company);
  });

  test('a broadcast to 50,000 is answered while its pushes wait, and each gets one', async () => {
    const {id: regionId} = await company.addRegion();
    await company.sql(
      `with people as (
        insert into users (id, role, status, name, region_id, created_at)
        select gen_random_uuid(), 'mechanic', 'active', n, $1, now() from generate_series(1, 50000) n
        returning id
      ), sign_ins as (
        insert into sessions (id, user_id, refreshed_at) select id, id, now() from people returning id
      ) insert into push_registrations (token, user_id, session_id) select id, id, id from sign_ins`,
      [regionId],
    );
    let answer;
    send.mockReturnValue(new Promise(resolve => (answer = resolve)));

    await broadcast(company, {regionIds: [regionId], push: true});
    answer('sent');
    await allSent(company);
    expect(send.mock.calls.length).toBe(50_000);
    expect(new Set(send.mock.calls.map(([token]) => token)).size).toBe(50_000);
  });
});

describe('with a sender that is down', () => {
  const company = testCompany({senders: {push: {send}}, env: {LOG_LEVEL: 'silent'}});

  test('the order is placed, and the next server to start sends its push', async ({
    onTestFinished,
  }) => {
    const retailer = await company.addRetailer();
    const token = await register(retailer.salesman);
    send.mockRejectedValue(new Error('Down'));
    const order = await company.addOrder(retailer);
    expect(order.status).toBe('placed');
    await oneFailed(company);

    const jobs = company.server.get(Jobs);
    await jobs.onModuleDestroy();
    vi.spyOn(jobs, 'onModuleDestroy').mockResolvedValue();
    const next = await createLocalServer({
      env: {DATABASE_URL: company.databaseUrl, MEDIA_DIR: company.mediaFolder},
    });
    onTestFinished(() => next.server.close());
    await next.server.init();
    await expect
      .poll(() => next.push.sent, PATIENCE)
      .toMatchObject([{token, message: {recordId: order.id}}]);
  });
});

describe('without a sender', () => {
  const company = testCompany({senders: {push: undefined}});

  test('news arrives in the app, and nothing claims or queues a push', async () => {
    const retailer = await company.addRetailer();
    await register(retailer);
    await company.addOrder(retailer, {status: 'dispatched'});

    expect(await broadcast(company, {push: true})).toMatchObject({push: false});
    expect(await company.admin.get('/broadcasts/audience')).toEqual({people: 3, byPush: 0});
    expect(await retailer.get('/push-registration')).toEqual({available: false, registered: false});
    expect(await retailer.get('/news/unread')).toEqual({count: 2});
    expect(await pushJobs(company)).toEqual([]);
  });
});

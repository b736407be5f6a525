import fc from 'fast-check';
import {refuse} from '../support/fake-api';
import {pass, Phone} from '../support/phone';

jest.useFakeTimers();

const photo = {uri: 'picked/1', name: 'receipt.jpg', type: 'image/jpeg'};

const step = fc.oneof(
  {weight: 4, arbitrary: fc.record({submit: fc.constantFrom('scan', 'payment')})},
  {
    weight: 4,
    arbitrary: fc.record({
      route: fc.constantFrom('POST /scans', 'POST /payments', 'POST /media', 'POST /auth/refresh'),
      fault: fc.constantFrom(
        'dropped',
        'lost',
        300,
        12_000,
        ...['invalid_input', 'server_error', 'unavailable'].map(code => refuse(code)),
      ),
      times: fc.constantFrom(1, 1, 2, 6),
    }),
  },
  {weight: 2, arbitrary: fc.record({wait: fc.constantFrom(5, 25, 400, 9000, 70_000)})},
  {weight: 4, arbitrary: fc.constantFrom('restart', 'signal', 'sync', 'expire', 'switch', 'disk')},
);

async function play(steps) {
  const phone = await Phone.signedIn();
  const {api, device} = phone;
  const disk = device.durableStorage;
  api.addUser();
  // Slow enough for a restart to fall in the middle of a write.
  disk.delayMs = 10;
  const writes = [];

  async function becomeUser(user) {
    api.offline = false;
    const {session} = phone.data;
    const entry = {identifier: user.phone, code: '123456'};
    await Promise.all([session.signOut().then(() => session.signIn(entry)), pass(2000)]);
  }

  function submit(kind) {
    const write = {mark: `W${writes.length}`, userId: phone.state.session.user.id, told: 'nothing'};
    writes.push(write);
    const submitted =
      kind === 'scan'
        ? phone.scan(write.mark)
        : phone.data.outbox.submit(
            kind,
            {amount: 100, mode: 'upi', reference: write.mark},
            {photo},
          );
    submitted.then(
      ({status}) => (write.told = status),
      ({code}) => (write.told = code),
    );
  }

  for (const next of steps) {
    if (next.submit) submit(next.submit);
    if (next.route) api.next(next.route, ...Array(next.times).fill(next.fault));
    if (next === 'signal') api.offline = !api.offline;
    if (next === 'disk') disk.failWrites = !disk.failWrites;
    if (next === 'sync') void phone.data.catchUp();
    if (next === 'expire') api.expireAccessTokens();
    if (next === 'switch')
      await becomeUser(api.users.find(({id}) => id !== phone.state.session.user.id));
    if (next === 'restart') phone.launch();
    await pass(next === 'restart' ? 30 : (next.wait ?? 0));
  }

  api.mend();
  disk.failWrites = false;
  const left = [];
  for (const user of api.users) {
    await becomeUser(user);
    await pass(120_000);
    left.push(...phone.items);
  }
  jest.clearAllTimers();
  return {writes, left, api};
}

it('posts every queued item exactly once, as its owner, or shows it as refused', async () => {
  const seen = {posted: 0, refused: 0, repeated: 0};
  const property = fc.asyncProperty(fc.array(step, {minLength: 15, maxLength: 40}), async steps => {
    const {writes, left, api} = await play(steps);
    expect(left.filter(({state}) => state === 'waiting')).toEqual([]);
    for (const {mark, userId, told} of writes) {
      const isIt = ({code, reference}) => (code ?? reference) === mark;
      const posters = api.posted.filter(({body}) => isIt(body)).map(write => write.userId);
      const refused = left.some(({input, state}) => isIt(input) && state === 'refused');
      const allowed = {sent: [[userId]], not_saved: [[]], queued: refused ? undefined : [[userId]]};
      expect(allowed[told] ?? [[], [userId]]).toContainEqual(posters);
      if (told === 'queued') seen[refused ? 'refused' : 'posted'] += 1;
    }
    expect(left.map(({failure}) => failure?.code)).not.toContain('client_id_reused');
    seen.repeated += Array.from(api.arrivals.values()).filter(count => count > 1).length;
  });
  await fc.assert(property, {seed: 3, numRuns: 150});
  expect(Math.min(...Object.values(seen))).toBeGreaterThan(10);
});

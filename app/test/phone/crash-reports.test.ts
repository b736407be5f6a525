import {NativeModules} from 'react-native';

const secrets = {
  phone: '98765 43210',
  email: 'ramesh@example.com',
  token: 'eyJhbGciOiJIUzI1NiJ9.eyJzdWIiOiJhIn0.c2lnbmF0dXJl',
  refreshToken: 'kQzXvBnMwErTyUiOpAsDfGhJkLzXcVbNmQwErTyUiOp',
  signInCode: 'code=493817',
  packCode: 'HKMN-PQRS-TVWX-YZAB',
  query: 'q=swift',
  body: 'Sai Auto Spares',
  deviceName: 'Ramesh’s phone',
};

// Sentry's own JavaScript runs, down to the envelope that it hands to the native SDK.
const answers = {
  initNativeSdk: true,
  fetchNativeRelease: {id: 'com.brakeline.app', version: '1.0.0', build: '7'},
  fetchNativeDeviceContexts: {
    contexts: {device: {name: secrets.deviceName, model: 'Redmi A3'}},
    breadcrumbs: [
      {type: 'http', data: {url: `https://api.example.com/catalogue?${secrets.query}`}},
    ],
  },
};
const native = new Proxy(
  {},
  {get: (calls, name) => (calls[name] ??= jest.fn(async () => answers[name]))},
);
NativeModules.RNSentry = native;
// As in a release, where Sentry does not ask Metro about stack traces.
global.__DEV__ = false;

// Off Hermes, Sentry brings a Promise of its own, which runs on setImmediate.
jest.useFakeTimers({doNotFake: ['setImmediate']});
ErrorUtils.setGlobalHandler(() => {});
const {startCrashReports} = jest.requireActual('../../src/device/phone/crash-reports');
const reports = startCrashReports('https://key@sentry.invalid/1');

beforeEach(() => reports.identify({id: 'user-1', role: 'mechanic', phone: secrets.phone}));

async function eventSentBy(report) {
  const sent = new Promise(resolve =>
    native.captureEnvelope.mockImplementationOnce(async bytes => resolve(bytes)),
  );
  report();
  const envelope = Buffer.from(await sent, 'base64').toString();
  Object.values(secrets).forEach(secret => expect(envelope).not.toContain(secret));
  return JSON.parse(envelope.split('\n')[2]);
}

test('an unhandled error is sent with its stack, the user’s id and role, and nothing personal', async () => {
  const {phone, email, token, refreshToken, signInCode, packCode, query, body} = secrets;
  const error = new TypeError(
    `Cannot read 'total' of ${phone} ${email} ${token} ${refreshToken} ${signInCode} ${packCode} ` +
      `at /catalogue?${query} from ${JSON.stringify({shopName: body}, null, 2)}`,
  );
  const event = await eventSentBy(() => ErrorUtils.getGlobalHandler()(error, false));
  expect(event.user).toEqual({id: 'user-1'});
  expect(event.tags.role).toBe('mechanic');
  expect(event.contexts.device).toEqual({model: 'Redmi A3'});
  const [thrown] = event.exception.values;
  expect(thrown.value).toBe("Cannot read 'total' of … … … … … … … at … from …");
  expect(thrown.stacktrace.frames.length).toBeGreaterThan(0);
});

test.each([
  [
    'a thrown object',
    {code: 'refused', message: `No account for ${secrets.phone}`, details: secrets},
  ],
  ['a thrown string', `No account for ${secrets.phone}`],
  ['an error that carries its request', Object.assign(new Error('Failed'), {config: secrets})],
  ['the cause of an error', new Error('Not sent', {cause: new Error(secrets.token)})],
])('%s gives nothing away', async (_kind, thrown) => {
  const event = await eventSentBy(() => reports.reportError(thrown));
  expect(event.exception.values.length).toBeGreaterThan(0);
});

test('a failed call is named, and grouped, by its route and status', async () => {
  const call = {method: 'POST', path: '/orders/:id/status', status: 503};
  const event = await eventSentBy(() => reports.reportFailedCall(call));
  expect(event.message).toBe('POST /orders/:id/status failed');
  expect(event.tags.status).toBe('503');
  expect(event.fingerprint).toEqual(['POST', '/orders/:id/status', '503']);
});

test('after sign-out an event names nobody', async () => {
  reports.identify(null);
  const event = await eventSentBy(() => reports.reportError(new Error('Signed out')));
  expect(event.user).toEqual({});
  expect(event.tags.role).toBeFalsy();
});

test('native crashes, which no filter of ours sees, collect no breadcrumbs', () => {
  const [options] = native.initNativeSdk.mock.lastCall;
  expect(options).toMatchObject({maxBreadcrumbs: 0, sendDefaultPii: false});
});

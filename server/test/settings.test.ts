import {expect, test} from 'vitest';
import {sendersFrom} from '../src/platform/senders.ts';
import {readSettings} from '../src/platform/settings.ts';

const valid = {
  DATABASE_URL: 'postgres://brakeline@localhost/brakeline',
  PUBLIC_URL: 'https://brakeline.example.com/',
  AUTH_SECRET: 'x'.repeat(32),
  MEDIA_DIR: '/var/lib/brakeline',
};

test('listens on loopback in India by default', () => {
  expect(readSettings({...valid, PORT: ''})).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 3000,
    TIME_ZONE: 'Asia/Kolkata',
    PUBLIC_URL: 'https://brakeline.example.com',
  });
});

test.each([
  ['DATABASE_URL', undefined],
  ['DATABASE_URL', 'postgres://localhost/brakeline?options=-c%20jit%3Don'],
  ['AUTH_SECRET', undefined],
  ['AUTH_SECRET', 'short'],
  ['PUBLIC_URL', 'http://brakeline.example.com'],
  ['PUBLIC_URL', 'brakeline'],
  ['PORT', 'eighty'],
  ['TRUST_PROXY', 'true'],
  ['TIME_ZONE', 'Asia/Pune'],
  ['SMS_GATEWAY_URL', 'https://sms.example.com/send?to={to}'],
  ['SMS_TEMPLATE', 'Your code'],
])('names %s when it is %s', (name, value) => {
  expect(() => readSettings({...valid, [name]: value})).toThrow(name);
});

test('needs a sender address with SMTP, and some way to send codes', () => {
  expect(() => readSettings({...valid, SMTP_URL: 'smtp://localhost'})).toThrow('MAIL_FROM');
  expect(() => sendersFrom(readSettings(valid))).toThrow('SMTP_URL or SMS_GATEWAY_URL');
});

import {afterAll, expect, test} from 'vitest';
import {smtpSender} from '../src/platform/mail.ts';
import {gatewaySender} from '../src/platform/sms.ts';
import {startMailServer, startSmsGateway} from './support/gateways.ts';
import {testCompany} from './support/test-company.ts';

const [mail, sms] = await Promise.all([startMailServer(), startSmsGateway()]);
const company = testCompany({
  env: {LOG_LEVEL: 'silent', SMS_TEMPLATE: 'Code {code} & thanks - BRKLNE'},
  senders: {
    mail: smtpSender(mail.url, 'Brakeline <codes@example.test>'),
    sms: gatewaySender(sms.url),
  },
});
company.codeFor = async to =>
  /\d{6}/.exec([...mail.messages, ...sms.messages].find(message => message.to === to).text)[0];
afterAll(sms.stop);

const ask = identifier => company.visitor.post('/auth/otp/request', {identifier});

test('the SMS gateway gets the number and the registered wording', async () => {
  const {phone} = await company.addUser('mechanic');
  expect(sms.messages[0]).toEqual({
    to: phone,
    text: expect.stringMatching(/^Code \d{6} & thanks - BRKLNE$/),
  });
});

test('a code that the gateway refuses is an error, and does not delay the next try', async () => {
  const {phone} = await company.addAccount('mechanic');
  sms.status = 500;
  await expect(ask(phone)).rejects.toMatchObject({status: 503, code: 'code_not_sent'});
  sms.status = 202;
  expect(await ask(phone)).toEqual({sentBy: 'sms'});
});

test('e-mail goes out by SMTP, and fails plainly when the mail server is down', async () => {
  const {id, email} = await company.addAccount('mechanic', {email: 'ravi@example.test'});
  expect((await company.signIn(email)).id).toBe(id);
  expect(mail.messages[0].headers).toContain('From: Brakeline <codes@example.test>');

  await mail.stop();
  await expect(ask(email)).rejects.toMatchObject({status: 503, code: 'code_not_sent'});
});

import {type MailSender, smtpSender} from './mail.ts';
import type {PushSender} from './push.ts';
import {type Settings, SetupError} from './settings.ts';
import {gatewaySender, type SmsSender} from './sms.ts';

/** The ways in which the server reaches people. An entry point hands in those that it has. */
export abstract class Senders {
  abstract readonly mail?: MailSender;
  abstract readonly sms?: SmsSender;
  abstract readonly push?: PushSender;
}

export function sendersFrom({SMTP_URL, MAIL_FROM, SMS_GATEWAY_URL}: Settings): Senders {
  if (!SMTP_URL && !SMS_GATEWAY_URL) {
    throw new SetupError('Set SMTP_URL or SMS_GATEWAY_URL, or nobody can be sent a sign-in code.');
  }
  return {
    mail: SMTP_URL && MAIL_FROM ? smtpSender(SMTP_URL, MAIL_FROM) : undefined,
    sms: SMS_GATEWAY_URL ? gatewaySender(SMS_GATEWAY_URL) : undefined,
  };
}

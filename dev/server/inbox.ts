import type {MailSender} from '../../server/src/platform/mail.ts';
import type {SmsSender} from '../../server/src/platform/sms.ts';

export interface InboxMessage {
  by: 'sms' | 'email';
  to: string;
  text: string;
  at: string;
}

/** Stands in for the mail server and the SMS gateway, and keeps what they would have sent. */
export class Inbox {
  /** Newest first. */
  readonly messages: InboxMessage[] = [];
  readonly mail: MailSender = {send: async mail => this.receive('email', mail)};
  readonly sms: SmsSender = {send: async sms => this.receive('sms', sms)};

  private receive(by: InboxMessage['by'], {to, text}: {to: string; text: string}): void {
    this.messages.unshift({by, to, text, at: new Date().toISOString()});
  }
}

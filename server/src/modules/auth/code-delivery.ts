import type {Language} from '@brakeline/contract';
import {Inject, Injectable} from '@nestjs/common';
import {Refusal} from '../../platform/refusal.ts';
import {Senders} from '../../platform/senders.ts';
import {SETTINGS, type Settings} from '../../platform/settings.ts';
import type {Account} from './auth.queries.ts';

const wording: Record<Language, {subject: string; text: string}> = {
  en: {
    subject: 'Your Brakeline sign-in code',
    text: '{code} is your Brakeline sign-in code. Do not share it with anyone.',
  },
  hi: {
    subject: 'आपका Brakeline साइन-इन कोड',
    text: '{code} आपका Brakeline साइन-इन कोड है। इसे किसी को न बताएँ।',
  },
};

@Injectable()
export class CodeDelivery {
  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly senders: Senders,
  ) {}

  /** Sends to what the user typed or, if the company cannot, to the account's other address. */
  async send(
    {phone, email, language}: Account,
    identifier: string,
    code: string,
  ): Promise<'sms' | 'email'> {
    const {mail, sms} = this.senders;
    const refuse = (cause: unknown) => {
      throw new Refusal('code_not_sent', undefined, {cause});
    };
    if (mail && email && (identifier === email || !sms)) {
      const {subject, text} = wording[language];
      await mail.send({to: email, subject, text: text.replace('{code}', code)}).catch(refuse);
      return 'email';
    }
    if (!sms || !phone) throw new Refusal('no_way_to_send');
    // Carriers block text that differs from the registered template, so it has one language.
    const template = this.settings.SMS_TEMPLATE ?? wording.en.text;
    await sms.send({to: phone, text: template.replaceAll('{code}', code)}).catch(refuse);
    return 'sms';
  }
}

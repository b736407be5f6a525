import {createTransport} from 'nodemailer';

const TIMEOUT_MS = 5000;

type SmtpError = Error & {response?: string; responseCode?: number; command?: string};

export interface MailSender {
  send(mail: {to: string; subject: string; text: string}): Promise<void>;
}

export function smtpSender(url: string, from: string): MailSender {
  // Given an address, nodemailer takes its other options only from that address's query.
  const address = new URL(url);
  for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    if (!address.searchParams.has(option)) address.searchParams.set(option, String(TIMEOUT_MS));
  }
  const transport = createTransport(address.href);
  return {
    async send(mail) {
      await transport.sendMail({from, ...mail}).catch((error: SmtpError) => {
        if (!error.response) throw error;
        // The server's own words may quote the recipient or the message.
        throw new Error(`The mail server answered ${error.responseCode} to ${error.command}.`);
      });
    },
  };
}

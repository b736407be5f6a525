import {RESEND_AFTER_SECONDS} from '@brakeline/contract';
import {useState} from 'react';
import * as z from 'zod';
import {useWrite} from '../../hooks/use-write';
import {authApi} from '../../services/auth.api';

export interface SentCode {
  identifier: string;
  /** Unknown where the code went out on an earlier request. */
  sentBy?: 'sms' | 'email';
  /** When another can be asked for, in milliseconds. */
  resendAt: number;
}

const tooSoon = z.object({
  code: z.literal('resend_too_soon'),
  details: z.object({retryAfter: z.number()}),
});

const after = (seconds: number) => Date.now() + seconds * 1000;

export function useCodeRequest() {
  const [requestCode] = useWrite(authApi.requestCode);
  const [sent, setSent] = useState<SentCode>();

  async function send(identifier: string) {
    const {sentBy} = await requestCode({identifier});
    setSent({identifier, sentBy, resendAt: after(RESEND_AFTER_SECONDS)});
  }

  /** After a restart or a lost reply a code is already on its way, and needs somewhere to go. */
  const sendUnlessJustSent = (identifier: string) =>
    send(identifier).catch(error => {
      const wait = tooSoon.safeParse(error).data?.details.retryAfter;
      if (wait === undefined) throw error;
      setSent({identifier, resendAt: after(wait)});
    });

  return {sent, send, sendUnlessJustSent};
}

import type {PushMessage} from '@brakeline/contract';
import type {PushSender} from '../../server/src/platform/push.ts';

/** Stands in for a push service: it keeps each message until its device comes for it. */
export class LocalPush implements PushSender {
  /** Oldest first. */
  readonly sent: {token: string; message: PushMessage; collected: boolean}[] = [];

  async send(token: string, message: PushMessage) {
    this.sent.push({token, message, collected: false});
    return 'sent' as const;
  }

  collect(token: string): PushMessage[] {
    const waiting = this.sent.filter(push => push.token === token && !push.collected);
    for (const push of waiting) push.collected = true;
    return waiting.map(({message}) => message);
  }
}

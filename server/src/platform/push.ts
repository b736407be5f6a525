import type {PushMessage} from '@brakeline/contract';

/** The server's half of a push service. The app's half is its `PushChannel`. */
export interface PushSender {
  /** Gives `gone` for a token that will never work again, and rejects if a later try might. */
  send(token: string, message: PushMessage): Promise<'sent' | 'gone'>;
}

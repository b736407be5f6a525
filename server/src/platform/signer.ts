import {createHmac} from 'node:crypto';
import {createSigner, createVerifier} from 'fast-jwt';
import {Refusal} from './refusal.ts';

/** What a token lets its holder do: act within a sign-in, and with `path` only open that file. */
export interface Pass {
  sessionId: string;
  path?: string;
}

/** Everything that rests on `AUTH_SECRET`. */
export class Signer {
  private readonly sign;
  private readonly verify: (token: string) => Pass;

  constructor(private readonly secret: string) {
    const key = this.keyedHash('tokens');
    this.sign = createSigner({key, algorithm: 'HS256'});
    this.verify = createVerifier({
      key,
      algorithms: ['HS256'],
      requiredClaims: ['exp'],
      cache: true,
    });
  }

  keyedHash(...parts: unknown[]): string {
    return createHmac('sha256', this.secret).update(JSON.stringify(parts)).digest('base64url');
  }

  issue(pass: Pass, minutes: number): string {
    return this.sign({...pass, exp: Math.floor(Date.now() / 1000) + minutes * 60});
  }

  read(token: string): Pass {
    try {
      return this.verify(token);
    } catch {
      throw new Refusal('signed_out');
    }
  }
}

import {randomInt} from 'node:crypto';
import type {CodeEntry, CodeRequest} from '@brakeline/contract';
import {Injectable} from '@nestjs/common';
import {Database} from '../../database/database.ts';
import {newId} from '../../database/ids.ts';
import {Clock} from '../../platform/clock.ts';
import {Refusal} from '../../platform/refusal.ts';
import {Signer} from '../../platform/signer.ts';
import {ProfileService} from '../users/profile.service.ts';
import {type Account, findAccount, insertCode, spendCode} from './auth.queries.ts';
import {CodeDelivery} from './code-delivery.ts';
import {SessionsService} from './sessions.service.ts';
import {SignInLimits} from './sign-in-limits.ts';

const CODE_MINUTES = 10;

@Injectable()
export class SignInService {
  constructor(
    private readonly database: Database,
    private readonly signer: Signer,
    private readonly clock: Clock,
    private readonly limits: SignInLimits,
    private readonly delivery: CodeDelivery,
    private readonly sessions: SessionsService,
    private readonly profiles: ProfileService,
  ) {}

  async requestCode({identifier}: CodeRequest, address: string) {
    const account = await this.accountOf(identifier, address);
    return this.limits.sending({userId: account.id, address}, async () => {
      const code = String(randomInt(1_000_000)).padStart(6, '0');
      await this.database.asSystem(tx =>
        insertCode(tx, {
          id: newId(),
          userId: account.id,
          codeHash: this.hashOf(account, code),
          expiresAt: this.clock.fromNow({minutes: CODE_MINUTES}),
        }),
      );
      return {sentBy: await this.delivery.send(account, identifier, code)};
    });
  }

  async verifyCode({identifier, code}: CodeEntry, address: string) {
    const account = await this.accountOf(identifier, address);
    const {id} = account;
    return this.limits.guessing({userId: id, address}, () =>
      this.database.asSystem(async tx => {
        if (!(await spendCode(tx, id, this.hashOf(account, code), this.clock.now())))
          return undefined;
        return {...(await this.sessions.open(tx, id)), user: await this.profiles.get({id, tx})};
      }),
    );
  }

  private async accountOf(identifier: string, address: string): Promise<Account> {
    const [account] = await this.database.asSystem(tx => findAccount(tx, identifier));
    await this.limits.noteLookUp(address, Boolean(account));
    if (!account) throw new Refusal('no_account');
    return account;
  }

  // Phone and e-mail are part of it, so that changing either voids the codes sent there.
  private hashOf({id, phone, email}: Account, code: string): string {
    return this.signer.keyedHash('sign-in code', id, phone, email, code);
  }
}

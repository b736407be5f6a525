import {file, type Route} from '@brakeline/contract';
import {Injectable} from '@nestjs/common';
import type {FastifyRequest} from 'fastify';
import {Database} from '../../database/database.ts';
import type {SignedInUser, WorkTraits} from '../../database/sign-ins.ts';
import type {Transaction} from '../../database/transaction.ts';
import type {Actor} from '../actor.ts';
import {Refusal} from '../refusal.ts';
import {Signer} from '../signer.ts';
import type {SignedInAccess} from './decorators.ts';
import {splitLink} from './links.ts';

/** Decides who is calling, and whether they may. */
@Injectable()
export class Guard {
  constructor(
    private readonly signer: Signer,
    private readonly database: Database,
  ) {}

  /** The sign-in behind a request's access token, or behind its short-lived link to a file. */
  sessionOf(request: FastifyRequest, route: Route): string {
    const bearer = /^Bearer (.+)/i.exec(request.headers.authorization ?? '')?.[1];
    const link = !bearer && route.answer === file ? splitLink(request.url) : undefined;
    const pass = this.signer.read(bearer ?? link?.token ?? '');
    if (pass.path !== link?.path) throw new Refusal('signed_out');
    return pass.sessionId;
  }

  admit<Result>(
    sessionId: string,
    access: SignedInAccess,
    work: (actor: Actor) => Promise<Result>,
    traits?: WorkTraits,
  ): Promise<Result> {
    const ifAllowed = (tx: Transaction, user: SignedInUser | undefined) => {
      if (!user) throw new Refusal('signed_out');
      if (user.status !== 'active' && !access.anyStatus) throw new Refusal('account_inactive');
      if (!access.roles.includes(user.role)) throw new Refusal('forbidden');
      return work({sessionId, tx, ...user});
    };
    return this.database.asSignedIn(sessionId, ifAllowed, traits);
  }
}

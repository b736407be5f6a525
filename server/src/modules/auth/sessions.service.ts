import {randomUUID, timingSafeEqual} from 'node:crypto';
import type {Tokens} from '@brakeline/contract';
import {Injectable} from '@nestjs/common';
import {Database} from '../../database/database.ts';
import type {Transaction} from '../../database/transaction.ts';
import {Clock} from '../../platform/clock.ts';
import {Jobs} from '../../platform/jobs.ts';
import {Refusal} from '../../platform/refusal.ts';
import {Signer} from '../../platform/signer.ts';
import {
  deleteExpired,
  deleteSession,
  insertSession,
  lockSession,
  updateSession,
} from './auth.queries.ts';

const ACCESS_MINUTES = 15;
const LAPSE_DAYS = 30;

/** A refresh token is a signed session id and generation, so none needs to be stored. */
@Injectable()
export class SessionsService {
  constructor(
    private readonly database: Database,
    private readonly signer: Signer,
    private readonly clock: Clock,
    jobs: Jobs,
  ) {
    jobs.daily('remove_expired_sign_ins', () => this.removeExpired());
  }

  async open(tx: Transaction, userId: string): Promise<Tokens> {
    const id = randomUUID();
    await insertSession(tx, {id, userId, refreshedAt: this.clock.now()});
    return this.tokensFor(id, 0);
  }

  /**
   * The token before the current one still works, since its reply may have been lost.
   * Any older one can only be a copy, so it ends the sign-in.
   */
  async refresh(refreshToken: string): Promise<Tokens> {
    const held = this.read(refreshToken);
    if (!held) throw new Refusal('signed_out');
    const generation = held.generation + 1;
    const renewed = await this.database.asSystem(async tx => {
      const [session] = await lockSession(tx, held.id);
      const isLive =
        session && generation >= session.generation && session.refreshedAt > this.lapsedBefore();
      if (isLive) await updateSession(tx, held.id, {generation, refreshedAt: this.clock.now()});
      else await deleteSession(tx, held.id);
      return isLive;
    });
    if (!renewed) throw new Refusal('signed_out');
    return this.tokensFor(held.id, generation);
  }

  async end(refreshToken: string) {
    const held = this.read(refreshToken);
    if (held) await this.database.asSystem(tx => deleteSession(tx, held.id));
    return {};
  }

  removeExpired(): Promise<void> {
    return deleteExpired(this.database.owner, this.clock.now(), this.lapsedBefore());
  }

  private lapsedBefore(): string {
    return this.clock.fromNow({days: -LAPSE_DAYS});
  }

  private tokensFor(sessionId: string, generation: number): Tokens {
    return {
      accessToken: this.signer.issue({sessionId}, ACCESS_MINUTES),
      refreshToken: this.refreshTokenOf(sessionId, generation),
    };
  }

  private refreshTokenOf(id: string, generation: number): string {
    return `${id}.${generation}.${this.signer.keyedHash('refresh token', id, generation)}`;
  }

  private read(refreshToken: string) {
    const [id = '', count] = refreshToken.split('.');
    const generation = Number(count);
    const given = Buffer.from(refreshToken);
    const expected = Buffer.from(this.refreshTokenOf(id, generation));
    return given.length === expected.length && timingSafeEqual(given, expected)
      ? {id, generation}
      : undefined;
  }
}

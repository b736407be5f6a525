import {RESEND_AFTER_SECONDS} from '@brakeline/contract';
import {Injectable} from '@nestjs/common';
import type pg from 'pg';
import {RateLimiterPostgres, RateLimiterRes} from 'rate-limiter-flexible';
import {Database} from '../../database/database.ts';
import {DatabaseUnavailable} from '../../database/errors.ts';
import {Refusal} from '../../platform/refusal.ts';

const HOUR = 3600;
const PAUSE_SECONDS = 15 * 60;

export interface Attempt {
  userId: string;
  address: string;
}

type Counter = readonly [limiter: RateLimiterPostgres, key: string];

const pairKey = ({userId, address}: Attempt) => `${userId} ${address}`;
const giveBack = (counters: Counter[]) =>
  Promise.all(counters.map(([limiter, key]) => limiter.reward(key)));

/**
 * Every attempt is counted before it is made, so that parallel requests cannot slip past a limit,
 * and is given back if it turns out not to count.
 */
@Injectable()
export class SignInLimits {
  private readonly resend;
  private readonly sendsFromAddress;
  private readonly sendsToAccount;
  private readonly guessesFromAddress;
  private readonly guessesAtAccount;
  /** Carriers put thousands of phones behind one address, so only its failures count. */
  private readonly addressFailures;

  constructor({ownerPool}: Database) {
    const storeClient = {
      query: (query: pg.QueryConfig) =>
        ownerPool.query(query).catch((cause: unknown) => {
          throw new DatabaseUnavailable(cause);
        }),
    };
    const limiter = (keyPrefix: string, points: number, duration = HOUR) =>
      new RateLimiterPostgres({
        storeClient,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        clearExpiredByTimeout: false,
        keyPrefix,
        points,
        duration,
      });
    this.resend = limiter('resend', 1, RESEND_AFTER_SECONDS);
    this.sendsFromAddress = limiter('sends_from_address', 5);
    this.sendsToAccount = limiter('sends_to_account', 15);
    this.guessesFromAddress = limiter('guesses_from_address', 5);
    this.guessesAtAccount = limiter('guesses_at_account', 30);
    this.addressFailures = limiter('address_failures', 100, PAUSE_SECONDS);
  }

  /** Once an address is over its limit, known and unknown identifiers get the same answer. */
  async noteLookUp(address: string, isKnown: boolean): Promise<void> {
    if (!isKnown) return this.take([[this.addressFailures, address]]);
    const failures = await this.addressFailures.get(address);
    if (failures?.remainingPoints === 0) throw this.refusal(this.addressFailures, failures);
  }

  async sending<Result>(attempt: Attempt, send: () => Promise<Result>): Promise<Result> {
    const counters: Counter[] = [
      [this.resend, pairKey(attempt)],
      [this.sendsFromAddress, pairKey(attempt)],
      [this.sendsToAccount, attempt.userId],
    ];
    await this.take(counters);
    try {
      return await send();
    } catch (error) {
      await giveBack(counters);
      throw error;
    }
  }

  /** `guess` gives nothing when the code is wrong. */
  async guessing<Result>(
    attempt: Attempt,
    guess: () => Promise<Result | undefined>,
  ): Promise<Result> {
    const pair = pairKey(attempt);
    const wider: Counter[] = [
      [this.guessesAtAccount, attempt.userId],
      [this.addressFailures, attempt.address],
    ];
    await this.take([[this.guessesFromAddress, pair], ...wider]);
    const result = await guess();
    if (result) {
      // The code is spent by now, so a failure to clear the counts must not cost the sign-in.
      await Promise.allSettled([
        giveBack(wider),
        this.guessesFromAddress.delete(pair),
        this.resend.delete(pair),
      ]);
      return result;
    }
    const guesses = await this.guessesFromAddress.get(pair);
    // Far over the limit, so that refused requests giving their count back cannot end the pause.
    if (guesses?.remainingPoints === 0)
      await this.guessesFromAddress.set(pair, 1_000_000, PAUSE_SECONDS);
    throw new Refusal('code_wrong');
  }

  /** Counts an attempt on every counter, or on none if one of them is full. */
  private async take(counters: Counter[]): Promise<void> {
    for (const [index, [limiter, key]] of counters.entries()) {
      await limiter.consume(key).catch(async (outcome: unknown) => {
        if (!(outcome instanceof RateLimiterRes)) throw outcome;
        await giveBack(counters.slice(0, index + 1));
        throw this.refusal(limiter, outcome);
      });
    }
  }

  private refusal(limiter: RateLimiterPostgres, {msBeforeNext}: RateLimiterRes): Refusal {
    const retryAfter = Math.ceil(msBeforeNext / 1000);
    const code = limiter === this.resend ? 'resend_too_soon' : 'too_many_attempts';
    return new Refusal(code, {retryAfter, minutes: Math.ceil(retryAfter / 60)});
  }
}

import type pg from 'pg';
import {postgresError} from './errors.ts';

const BEAT_MS = 1000;
const MOST_MISSED_BEATS = 5;

/**
 * Tells a database that has gone silent from one that is busy, by asking on a connection that does
 * nothing else. A time limit on queries could not: an import or a wait for a lock may take long.
 */
export class Heartbeat {
  isSilent = false;
  private missed = 0;
  private asking = false;
  private timer?: NodeJS.Timeout;

  constructor(
    private readonly pool: pg.Pool,
    private readonly onSilence: () => void,
  ) {}

  start(): void {
    this.timer = setInterval(() => this.beat(), BEAT_MS).unref();
    void this.ask();
  }

  async stop(): Promise<void> {
    await this.pool.end();
    clearInterval(this.timer);
  }

  // Beats are counted instead of seconds, so that a stall of this process counts as only one.
  private beat(): void {
    if (++this.missed > MOST_MISSED_BEATS) {
      this.missed = 0;
      this.isSilent = true;
      this.onSilence();
    }
    if (!this.asking) void this.ask();
  }

  private async ask(): Promise<void> {
    this.asking = true;
    // A refusal by PostgreSQL itself, such as "too many clients", is a sign of life too.
    const answer = await this.pool.query('select').catch(postgresError);
    this.asking = false;
    if (!answer) return;
    this.missed = 0;
    this.isSilent = false;
  }
}

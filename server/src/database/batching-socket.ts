import {Socket} from 'node:net';

/**
 * pg corks its socket around each prepared statement. Staying corked for the rest of this turn of
 * the event loop sends neighbouring statements in one write, and writes are the server's largest cost.
 */
export class BatchingSocket extends Socket {
  override uncork(): void {
    setImmediate(() => super.uncork());
  }
}

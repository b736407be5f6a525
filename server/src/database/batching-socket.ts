import {Socket} from 'node:net';

/**
 * pg corks its socket around each prepared statement. Staying corked until the work in hand is
 * done sends neighbouring statements in one write, and writes are the server's largest cost.
 */
export class BatchingSocket extends Socket {
  override uncork(): void {
    process.nextTick(() => super.uncork());
  }
}

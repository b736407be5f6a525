import type {Server} from 'node:http';

const SWEEP_MS = 100;
const GRACE_MS = 20_000;

/**
 * Lets a closing server finish its answers, for a while. Node alone would wait for a stalled phone
 * without end, and keep the connection of a download that has finished meanwhile.
 */
export function drain(server: Server): void {
  if (!server.listening) return;
  const sweep = setInterval(() => server.closeIdleConnections(), SWEEP_MS);
  const deadline = setTimeout(() => server.closeAllConnections(), GRACE_MS);
  server.once('close', () => {
    clearInterval(sweep);
    clearTimeout(deadline);
  });
}

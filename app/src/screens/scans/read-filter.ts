const OUT_OF_VIEW_MS = 3000;
const LEAST_CARD_MS = 1500;

/** Picks the camera's reads that are new scans. It reports a code many times a second. */
export class ReadFilter {
  private readonly lastSeen = new Map<string, number>();
  private lastTaken = -Infinity;

  /**
   * A code that was taken stays a repeat until it has been out of view for three seconds.
   * A new one waits until the screen is `ready`, and the last card has had time to be read.
   */
  takes(code: string, now: number, ready: boolean): boolean {
    for (const [seen, at] of this.lastSeen) {
      if (now - at >= OUT_OF_VIEW_MS) this.lastSeen.delete(seen);
    }
    const repeat = this.lastSeen.has(code);
    const taken = !repeat && ready && now - this.lastTaken >= LEAST_CARD_MS;
    if (repeat || taken) this.lastSeen.set(code, now);
    if (taken) this.lastTaken = now;
    return taken;
  }
}

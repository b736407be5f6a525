import {Clock} from '../../server/src/platform/clock.ts';

/** A clock that can be set to any moment, and runs on from there. */
export class MovableClock extends Clock {
  private offset = 0;

  constructor(timeZone = 'Asia/Kolkata') {
    super(timeZone, () => Date.now() + this.offset);
  }

  /** Without a moment, returns to the present. */
  moveTo(moment?: string): void {
    this.offset = moment ? Date.parse(moment) - Date.now() : 0;
  }
}

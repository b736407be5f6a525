import {DateTime, type DurationLike} from 'luxon';

/** The time, and the company's calendar. Instants are ISO 8601 and days `YYYY-MM-DD`. */
export class Clock {
  private lastAsked = {minute: NaN, day: ''};

  constructor(
    readonly timeZone: string,
    private readonly milliseconds: () => number = () => Date.now(),
  ) {}

  now(): string {
    return new Date(this.milliseconds()).toISOString();
  }

  /** The instant that far ahead, or back if the duration is negative. */
  fromNow(duration: DurationLike): string {
    return this.local().plus(duration).toJSDate().toISOString();
  }

  /** Looking a time zone up is slow, and the day changes only on the minute. */
  today(): string {
    const minute = Math.floor(this.milliseconds() / 60_000);
    if (minute !== this.lastAsked.minute)
      this.lastAsked = {minute, day: this.local().toFormat('yyyy-MM-dd')};
    return this.lastAsked.day;
  }

  /** Now in the company's zone, for calendar arithmetic. */
  local(): DateTime {
    return DateTime.fromMillis(this.milliseconds(), {zone: this.timeZone, locale: 'en-US'});
  }
}

import {BLOCK_LENGTHS} from '../../database/summary-facts.ts';

const DAY = 86_400_000;
const numberOf = (day: string) => Date.parse(day) / DAY;
const dayOf = (number: number) => new Date(number * DAY).toISOString().slice(0, 10);

export interface Block {
  days: number;
  firstDay: string;
}

/** The fewest blocks that cover exactly these days. */
export function blocksCovering(from: string, to: string): Block[] {
  const blocks: Block[] = [];
  const end = numberOf(to) + 1;
  for (let next = numberOf(from); next < end;) {
    const start = next;
    const days = BLOCK_LENGTHS.find(length => start % length === 0 && start + length <= end) ?? 1;
    blocks.push({days, firstDay: dayOf(start)});
    next += days;
  }
  return blocks;
}

/** The last day of the last block of this length that is complete by the end of `day`. */
export function lastBlockEnd(days: number, day: string): string {
  const next = numberOf(day) + 1;
  return dayOf(next - (next % days) - 1);
}

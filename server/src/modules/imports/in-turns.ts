import {setImmediate} from 'node:timers/promises';

const ITEMS_PER_TURN = 500;

/** A long loop that lets the server answer other requests as it goes. */
export async function inTurns<Item>(items: Iterable<Item>, step: (item: Item) => void) {
  let done = 0;
  for (const item of items) {
    step(item);
    if (++done % ITEMS_PER_TURN === 0) await setImmediate();
  }
}

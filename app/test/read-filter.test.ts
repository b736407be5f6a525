import {ReadFilter} from '../src/screens/scans/read-filter';

/** The times at which the code is taken, when the camera sees it five times a second. */
function hold(filter, code, from, to, ready = true) {
  const taken = [];
  for (let now = from; now <= to; now += 200) if (filter.takes(code, now, ready)) taken.push(now);
  return taken;
}

test('a pack held in view is taken once, and again only after three seconds out of view', () => {
  const filter = new ReadFilter();
  expect(hold(filter, 'A', 0, 20_000)).toEqual([0]);
  expect(hold(filter, 'A', 22_800, 24_000)).toEqual([]);
  expect(hold(filter, 'A', 27_000, 30_000)).toEqual([27_000]);
});

test('two packs in view are each taken once, with time to read the first card', () => {
  const filter = new ReadFilter();
  const taken = [];
  for (let now = 0; now < 10_000; now += 500) {
    for (const code of ['A', 'B']) if (filter.takes(code, now, true)) taken.push([code, now]);
  }
  expect(taken).toEqual([
    ['A', 0],
    ['B', 1500],
  ]);
});

test('a pack seen while the screen is busy is taken once it is ready', () => {
  const filter = new ReadFilter();
  expect(hold(filter, 'A', 0, 5000, false)).toEqual([]);
  expect(hold(filter, 'A', 5200, 9000)).toEqual([5200]);
});

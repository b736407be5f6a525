import pg from 'pg';
import {setTimeout as sleep} from 'node:timers/promises';
import {expect, test, vi} from 'vitest';
import {together} from '../src/database/together.ts';

test('throws the cause, though a failure that follows from it is heard first', async () => {
  const cause = new Error('the cause');
  const follower = Object.assign(new pg.DatabaseError('aborted', 0, 'error'), {code: '25P02'});
  const steps = [sleep(5).then(() => Promise.reject(cause)), Promise.reject(follower)];
  await expect(together(steps)).rejects.toBe(cause);
});

test('lets every step end after a failure, and runs a query only once', async () => {
  const ended = vi.fn();
  const query = {then: resolve => sleep(5).then(ended).then(resolve)};
  await expect(together([Promise.reject(new Error('refused')), query])).rejects.toThrow('refused');
  expect(ended).toHaveBeenCalledOnce();
});

import type {NestFastifyApplication} from '@nestjs/platform-fastify';
import type {MovableClock} from '../server/movable-clock.ts';
import {planAccounts} from './accounts.ts';
import {planCommission} from './commission.ts';
import {DAYS_OF_TRADE} from './company.ts';
import {planLedger} from './ledger.ts';
import {planNews} from './news.ts';
import {seedParts} from './parts.ts';
import {seedPeople} from './people.ts';
import {planRewards} from './rewards.ts';
import {planScans} from './scans.ts';
import {Stage} from './stage.ts';
import {planTrade} from './trade.ts';

/** Each sets its area up on the company's first day, and plans the scenes that follow. */
const plans = [
  planCommission,
  planRewards,
  planTrade,
  planLedger,
  planScans,
  planAccounts,
  planNews,
];

/** Fills a system that holds only the test admin. */
export async function seedDemoCompany(
  server: NestFastifyApplication,
  clock: MovableClock,
): Promise<void> {
  const stage = new Stage(server, clock);
  clock.moveTo(clock.fromNow({days: -DAYS_OF_TRADE - 1}));
  const people = await seedPeople(stage);
  const company = {...people, stage, products: await seedParts(stage, people)};
  for (const plan of plans) await plan(company);
  await stage.playAll();
}

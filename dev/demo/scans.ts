import {randomBytes} from 'node:crypto';
import {
  batchRoutes,
  claimRoutes,
  PACK_CODE_RANDOM_BYTES,
  packCodeFrom,
  scanRoutes,
  type User,
} from '@brakeline/contract';
import {Database} from '../../server/src/database/database.ts';
import {CodeMakingService} from '../../server/src/modules/scans/code-making.service.ts';
import {findLabels} from '../../server/src/modules/scans/codes.queries.ts';
import {found} from '../../server/src/platform/refusal.ts';
import {DAYS_OF_TRADE, type DemoCompany} from './company.ts';

const BATCHES_ON_SALE = 8;
const DAYS_SINCE_RECALL = 6;

/** Passes its check, as a careful forger's would, but was never issued. */
export const forgedCode = () => packCodeFrom(randomBytes(PACK_CODE_RANDOM_BYTES));

async function addBatch({stage, admin, products}: DemoCompany, active = true) {
  const quantity = stage.random.pick([120, 240, 480]);
  const productId = stage.random.pick(products).id;
  const {id} = await stage.call(admin, batchRoutes.create, {productId, quantity, active});
  await stage.server.get(CodeMakingService).finish(id);
  const labels = await stage.server
    .get(Database)
    .asSystem(tx => findLabels(tx, {batchId: id, first: 1, last: quantity}));
  return {id, takeCode: () => found(labels.splice(0, 1)).code};
}

const planScan = ({stage}: DemoCompany, daysAgo: number, mechanic: User, code: string) =>
  stage.daysAgo(daysAgo, () => stage.call(mechanic, scanRoutes.record, {code}));

function planFittings(company: DemoCompany, takeCode: () => string): void {
  const {random} = company.stage;
  for (const mechanic of company.mechanics) {
    const longestGap = mechanic === company.mechanic ? 5 : 24;
    for (let day = 0; day < DAYS_OF_TRADE; day += random.between(1, longestGap))
      planScan(company, day, mechanic, takeCode());
  }
}

function planCounterfeits(company: DemoCompany, takeCode: () => string): void {
  const {mechanics, mechanic: login, stage} = company;
  // The test login comes last to each copy, and reads one pack of his own twice.
  for (const finders of [mechanics.slice(0, 6), mechanics.slice(3, 6), [login, login]]) {
    const code = takeCode();
    finders.forEach((mechanic, place) => planScan(company, 1 + place * 3, mechanic, code));
  }
  for (const mechanic of [login, ...mechanics.slice(-4), ...mechanics.slice(-3)])
    planScan(company, stage.random.between(1, 20), mechanic, forgedCode());
}

async function planRecall(company: DemoCompany): Promise<void> {
  const {stage, admin, mechanics} = company;
  const {id, takeCode} = await addBatch(company);
  for (const mechanic of mechanics.slice(0, 3)) {
    stage.daysAgo(DAYS_SINCE_RECALL + stage.random.between(1, 6), async () => {
      const scan = await stage.call(mechanic, scanRoutes.record, {code: takeCode()});
      await stage.call(mechanic, claimRoutes.submit, {
        kind: 'product_issue',
        scanId: scan.id,
        description: 'The lining has lifted from the back plate at one corner.',
        photoUrls: [],
      });
    });
  }
  const recall = {id, status: 'recalled', reason: 'The lining may not be fully bonded.'} as const;
  stage.daysAgo(DAYS_SINCE_RECALL, () => stage.call(admin, batchRoutes.changeStatus, recall));
  planScan(company, DAYS_SINCE_RECALL - 2, company.mechanic, takeCode());
}

export async function planScans(company: DemoCompany): Promise<void> {
  const onSale = await Promise.all(Array.from({length: BATCHES_ON_SALE}, () => addBatch(company)));
  const takeCode = () => company.stage.random.pick(onSale).takeCode();
  planFittings(company, takeCode);
  planCounterfeits(company, takeCode);
  company.stage.daysAgo(40, () => planRecall(company));
  company.stage.daysAgo(2, () => addBatch(company, false));
}

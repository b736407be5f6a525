import {commissionRateRoutes, commissionRoutes, targetRoutes} from '@brakeline/contract';
import type {DemoCompany} from './company.ts';

const MONTHS = 6;
const MONTHLY_TARGET_PER_SHOP = 35_000_00;

async function setTargets({stage, admin, salesmen, retailers}: DemoCompany): Promise<void> {
  for (const {id: salesmanId} of salesmen) {
    const shops = retailers.filter(shop => shop.assignedSalesmanId === salesmanId).length;
    await stage.call(admin, targetRoutes.set, {
      salesmanId,
      month: stage.clock.today(),
      amount: shops * MONTHLY_TARGET_PER_SHOP + stage.random.between(1, 4) * 5_000_00,
    });
  }
}

async function payEarlierMonths({stage, admin, salesmen}: DemoCompany): Promise<void> {
  const to = stage.clock.local().startOf('month').minus({days: 1}).toFormat('yyyy-MM-dd');
  for (const {id: salesmanId} of salesmen) {
    const unpaid = await stage.call(admin, commissionRoutes.unpaid, {salesmanId, to});
    await stage.call(admin, commissionRoutes.markAllPaid, {salesmanId, to, ...unpaid});
  }
}

export async function planCommission(company: DemoCompany): Promise<void> {
  const {stage, admin, salesmen} = company;
  await stage.call(admin, commissionRateRoutes.set, {rate: 2_00});
  await stage.call(admin, commissionRateRoutes.set, {salesmanId: salesmen.at(-1)?.id, rate: 2_50});
  for (let months = 0; months < MONTHS; months++) {
    const firstDay = stage.present.minus({months}).set({day: 1});
    stage.daysAgo(Math.round(stage.present.diff(firstDay).as('days')), async () => {
      await setTargets(company);
      await payEarlierMonths(company);
    });
  }
}

import {
  type Bill,
  billRoutes,
  type Order,
  orderRoutes,
  paymentModes,
  paymentRoutes,
  priceRoutes,
  shareOf,
  type User,
} from '@brakeline/contract';
import {found} from '../../server/src/platform/refusal.ts';
import {type DemoCompany, DAYS_OF_TRADE} from './company.ts';

const carriers = ['Deccan Roadways', 'Sahyadri Cargo', 'Ganga Freight Lines'];
const CREDIT_DAYS = 30;
const GST_PERCENT = 18;

async function placeOrder({stage, admin, products}: DemoCompany, retailer: User): Promise<Order> {
  const {random} = stage;
  const wanted = new Set(
    Array.from({length: random.between(2, 5)}, () => random.pick(products).id),
  );
  const lines = await Promise.all(
    [...wanted].map(async productId => {
      const qty = random.pick([2, 4, 4, 6, 10]);
      const {items} = await stage.call(admin, priceRoutes.list, {
        productId,
        regionId: retailer.regionId ?? undefined,
      });
      return {productId, qty, unitPrice: found(items).unitPrice};
    }),
  );
  const booker =
    retailer.assignedSalesmanId && random.chance(0.5)
      ? {id: retailer.assignedSalesmanId}
      : retailer;
  return stage.call(booker, orderRoutes.place, {retailerId: retailer.id, lines});
}

function fulfil(company: DemoCompany, order: Order): void {
  const {stage, admin} = company;
  const {random} = stage;
  const {id} = order;
  if (random.chance(0.05)) {
    const cancel = {id, status: 'cancelled', reason: 'Ordered twice by mistake'} as const;
    return stage.hoursLater(1, () =>
      stage.call({id: order.retailerId}, orderRoutes.changeStatus, cancel),
    );
  }
  stage.hoursLater(23, () =>
    stage.call(admin, orderRoutes.changeStatus, {id, status: 'confirmed'}),
  );
  stage.hoursLater(49, async () => {
    const trackingNo = `LR ${random.between(100, 999)} ${random.between(100, 999)}`;
    await stage.call(admin, orderRoutes.changeStatus, {
      id,
      status: 'dispatched',
      carrier: random.pick(carriers),
      trackingNo,
    });
    pay(company, await bill(company, order));
  });
  stage.hoursLater(120, () =>
    stage.call(admin, orderRoutes.changeStatus, {id, status: 'delivered'}),
  );
}

function bill({stage, admin}: DemoCompany, order: Order): Promise<Bill> {
  const today = stage.clock.local();
  const year = today.minus({months: 3}).year % 100;
  return stage.call(admin, billRoutes.attach, {
    orderId: order.id,
    billNo: `BL/${year}-${year + 1}/${order.number}`,
    amount: shareOf(order.total, 100 + GST_PERCENT, 100),
    billDate: stage.clock.today(),
    dueDate: today.plus({days: CREDIT_DAYS}).toFormat('yyyy-MM-dd'),
  });
}

function pay({stage, admin}: DemoCompany, {id: billId, retailerId, amount}: Bill): void {
  const {random} = stage;
  const days = random.chance(0.2) ? random.between(50, 140) : random.between(10, 35);
  stage.hoursLater(days * 24, async () => {
    const mode = random.pick(paymentModes);
    const reference = mode === 'cash' ? '' : String(random.between(100_000, 999_999));
    const {id} = await stage.call({id: retailerId}, paymentRoutes.record, {
      amount,
      mode,
      reference,
      billId,
    });
    stage.hoursLater(72, () => stage.call(admin, paymentRoutes.decide, {id, decision: 'approve'}));
  });
}

export function planTrade(company: DemoCompany): void {
  const {stage} = company;
  for (const retailer of company.retailers) {
    // The test login has an order at every stage.
    const days = retailer === company.retailer ? [0, 2, 4] : [];
    for (
      let day = stage.random.between(1, 12);
      day < DAYS_OF_TRADE;
      day += stage.random.between(9, 22)
    )
      days.push(day);
    for (const day of days)
      stage.daysAgo(day, async () => fulfil(company, await placeOrder(company, retailer)));
  }
}

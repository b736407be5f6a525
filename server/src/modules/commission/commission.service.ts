import {type Paise, shareOf} from '@brakeline/contract';
import {Injectable} from '@nestjs/common';
import {newId} from '../../database/ids.ts';
import type {orders} from '../../database/schema/index.ts';
import {together} from '../../database/together.ts';
import type {Actor} from '../../platform/actor.ts';
import {Clock} from '../../platform/clock.ts';
import {found} from '../../platform/refusal.ts';
import {findCommissionsOf, findShopName, insertCommission} from './commission.queries.ts';
import {findRatesFor} from './rates.queries.ts';

type DeliveredOrder = typeof orders.$inferSelect;

/** Rates are in hundredths of a percent. */
const commissionOn = (value: Paise, rate: number): Paise => shareOf(value, rate, 100_00);

@Injectable()
export class CommissionService {
  constructor(private readonly clock: Clock) {}

  /** Writes a row even without a rate, since target progress is read from these rows. */
  async accrue({tx}: Actor, order: DeliveredOrder): Promise<void> {
    const {salesmanId, retailerId, regionId, total} = order;
    const [rates, shops] = await together([
      findRatesFor(tx, {salesmanId}),
      findShopName(tx, {retailerId}),
    ]);
    const rate = rates[0]?.rate ?? 0;
    await insertCommission(tx, {
      id: newId(),
      salesmanId,
      orderId: order.id,
      regionId,
      shopName: found(shops).shopName,
      orderNumber: order.number,
      orderTotal: total,
      rate,
      amount: commissionOn(total, rate),
      date: this.clock.today(),
    });
  }

  /** Adds the row that brings an order's commission to that of the goods kept, at its first rate. */
  async shrinkForReturn(
    {tx}: Actor,
    order: Pick<DeliveredOrder, 'id'>,
    returnedInAll: Paise,
  ): Promise<void> {
    await tx.lock(`commission of ${order.id}`);
    const rows = await findCommissionsOf(tx, {orderId: order.id});
    const delivery = rows.find(({returned}) => returned === null);
    if (!delivery) return;
    const earned = rows.reduce((sum, {amount}) => sum + amount, 0);
    const returnedBefore = rows.reduce((sum, {returned}) => sum + (returned ?? 0), 0);
    await insertCommission(tx, {
      ...delivery,
      id: newId(),
      returned: returnedInAll - returnedBefore,
      amount: commissionOn(delivery.orderTotal - returnedInAll, delivery.rate) - earned,
      status: 'accrued',
      date: this.clock.today(),
      paidOn: null,
    });
  }
}

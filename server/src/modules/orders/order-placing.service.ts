import {type NewOrder, type Order, orderTotal, priceChanges} from '@brakeline/contract';
import {Injectable} from '@nestjs/common';
import type {Actor} from '../../platform/actor.ts';
import {Clock} from '../../platform/clock.ts';
import {once} from '../../platform/idempotency.ts';
import {found, Refusal} from '../../platform/refusal.ts';
import {AuditService} from '../audit/audit.service.ts';
import {findOffers} from '../catalogue/catalogue.queries.ts';
import {NotificationsService} from '../notifications/notifications.service.ts';
import {activeSalesmanOf, retailerFor} from '../trade/retailer.ts';
import {findOrder, insertHistory, insertLines, insertOrder} from './orders.queries.ts';

@Injectable()
export class OrderPlacingService {
  constructor(
    private readonly clock: Clock,
    private readonly audit: AuditService,
    private readonly notifications: NotificationsService,
  ) {}

  async place(actor: Actor, order: NewOrder): Promise<Order> {
    let placed: Order | undefined;
    const id = await once(
      actor,
      'order',
      order,
      async newId => (placed = await this.create(actor, newId, order)),
    );
    return placed ?? found(await findOrder(actor.tx, {id}));
  }

  private async create(
    actor: Actor,
    id: string,
    {clientId, retailerId, lines}: NewOrder,
  ): Promise<Order> {
    const {tx} = actor;
    const retailer = await retailerFor(actor, retailerId);
    if (retailer.status !== 'active') throw new Refusal('retailer_inactive');
    const salesman = await activeSalesmanOf(tx, retailer);
    if (!salesman) throw new Refusal('no_salesman');
    await this.checkPrices(actor, retailer.regionId, lines);

    const total = orderTotal(lines);
    const createdAt = this.clock.now();
    // Sent together, and run by the database in this order.
    const [, , , stored] = await Promise.all([
      insertOrder(tx, {
        id,
        clientId,
        retailerId: retailer.id,
        salesmanId: salesman.id,
        bookedBy: actor.id,
        regionId: retailer.regionId,
        total,
        placedOn: this.clock.today(),
        createdAt,
      }),
      insertLines(tx, {
        orderId: id,
        productIds: lines.map(line => line.productId),
        quantities: lines.map(line => line.qty),
        unitPrices: lines.map(line => line.unitPrice),
      }),
      insertHistory(tx, {
        orderId: id,
        status: 'placed',
        byUser: actor.id,
        byRole: actor.role,
        total,
        at: createdAt,
      }),
      findOrder(tx, {id}),
    ]);
    const order = found(stored);

    await this.audit.record(actor, 'create', 'order', id, {total});
    await this.notifications.notify(actor, {
      kind: 'order_placed',
      recordId: id,
      subjectId: retailer.id,
      label: String(order.number),
      amount: total,
      to: [salesman.id, retailer.id],
      toAdmins: true,
    });
    return order;
  }

  /** The buyer agrees to every price, so one that differs from what they saw refuses the order. */
  private async checkPrices(
    {tx}: Actor,
    regionId: string,
    lines: NewOrder['lines'],
  ): Promise<void> {
    const offers = await findOffers(tx, {regionId, productIds: lines.map(line => line.productId)});
    const offerOf = new Map(offers.map(offer => [offer.productId, offer]));
    const changed = lines
      .filter(({productId, unitPrice}) => offerOf.get(productId)?.unitPrice !== unitPrice)
      .map(
        ({productId}) =>
          offerOf.get(productId) ?? {productId, partNumber: null, name: null, unitPrice: null},
      );
    if (changed.length > 0) throw new Refusal('price_changed', priceChanges.encode(changed));
  }
}

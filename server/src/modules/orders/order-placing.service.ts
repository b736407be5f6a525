import {type NewOrder, type Order, orderTotal, priceChanges} from '@brakeline/contract';
import {Injectable} from '@nestjs/common';
import {together} from '../../database/together.ts';
import type {Actor} from '../../platform/actor.ts';
import {Clock} from '../../platform/clock.ts';
import {createOnce} from '../../platform/idempotency.ts';
import {found, Refusal} from '../../platform/refusal.ts';
import {AuditService} from '../audit/audit.service.ts';
import {findOffers, type Offer} from '../catalogue/catalogue.queries.ts';
import {NotificationsService} from '../notifications/notifications.service.ts';
import {activeSalesmanOf, retailerFor, retailerIdFor} from '../trade/retailer.ts';
import {findOrder, insertHistory, insertLines, insertOrder} from './orders.queries.ts';

/** The buyer agrees to every price, so one that differs from what they saw refuses the order. */
function checkPrices(lines: NewOrder['lines'], offers: Offer[]): void {
  const offerOf = new Map(offers.map(offer => [offer.productId, offer]));
  const changed = lines
    .filter(({productId, unitPrice}) => offerOf.get(productId)?.unitPrice !== unitPrice)
    .map(
      ({productId}) =>
        offerOf.get(productId) ?? {productId, partNumber: null, name: null, unitPrice: null},
    );
  if (changed.length > 0) throw new Refusal('price_changed', priceChanges.encode(changed));
}

@Injectable()
export class OrderPlacingService {
  constructor(
    private readonly clock: Clock,
    private readonly audit: AuditService,
    private readonly notifications: NotificationsService,
  ) {}

  place(actor: Actor, order: NewOrder): Promise<Order> {
    return createOnce(actor, 'order', order, {
      create: id => this.create(actor, id, order),
      find: async id => found(await findOrder(actor.tx, {id})),
    });
  }

  private async create(actor: Actor, id: string, asked: NewOrder): Promise<Order> {
    const {tx} = actor;
    const {clientId, lines} = asked;
    const retailerId = retailerIdFor(actor, asked.retailerId);
    const productIds = lines.map(line => line.productId);
    const [retailer, offers, salesman] = await together([
      retailerFor(actor, retailerId),
      findOffers(tx, {retailerId, productIds}),
      // Last, since it changes the transaction's role.
      activeSalesmanOf(tx, retailerId),
    ]);
    if (retailer.status !== 'active') throw new Refusal('retailer_inactive');
    if (!salesman) throw new Refusal('no_salesman');
    checkPrices(lines, offers);

    const total = orderTotal(lines);
    const createdAt = this.clock.now();
    const placed = {
      id,
      clientId,
      retailerId,
      salesmanId: salesman.id,
      bookedBy: actor.id,
      regionId: retailer.regionId,
      status: 'placed',
      total,
      placedOn: this.clock.today(),
      createdAt,
    } as const;
    const [numbered] = await together([
      insertOrder(tx, placed),
      insertLines(tx, {
        orderId: id,
        productIds,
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
    ]);
    const order = {...placed, ...found(numbered), shopName: retailer.shopName};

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
}

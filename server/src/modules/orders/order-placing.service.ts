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
import {retailerFor, retailerIdFor} from '../trade/retailer.ts';
import {findOrder, insertHistory, insertLines, insertOrder} from './orders.queries.ts';

function readTerms(actor: Actor, order: NewOrder) {
  const retailerId = retailerIdFor(actor, order.retailerId);
  const productIds = order.lines.map(line => line.productId);
  return together([retailerFor(actor, retailerId), findOffers(actor.tx, {retailerId, productIds})]);
}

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

  async place(actor: Actor, order: NewOrder): Promise<Order> {
    // Not awaited yet, so that these reads travel with the claim on the `clientId`.
    const terms = readTerms(actor, order);
    const [placed] = await together([
      createOnce(actor, 'order', order, {
        create: async id => this.create(actor, id, order, await terms),
        find: async id => found(await findOrder(actor.tx, {id})),
      }),
      terms,
    ]);
    return placed;
  }

  private async create(
    actor: Actor,
    id: string,
    {clientId, lines}: NewOrder,
    [retailer, offers]: Awaited<ReturnType<typeof readTerms>>,
  ): Promise<Order> {
    const {tx} = actor;
    const salesmanId = retailer.activeSalesmanId;
    if (retailer.status !== 'active') throw new Refusal('retailer_inactive');
    if (!salesmanId) throw new Refusal('no_salesman');
    checkPrices(lines, offers);

    const total = orderTotal(lines);
    const createdAt = this.clock.now();
    const placed = {
      id,
      clientId,
      retailerId: retailer.id,
      salesmanId,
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
    ]);
    const order = {number: found(numbered).number, shopName: retailer.shopName, ...placed};

    await this.audit.record(actor, 'create', 'order', id, {total});
    await this.notifications.notify(actor, {
      kind: 'order_placed',
      recordId: id,
      subjectId: retailer.id,
      label: String(order.number),
      amount: total,
      to: [salesmanId, retailer.id],
      toAdmins: true,
    });
    return order;
  }
}

import {
  nextStatuses,
  type OrderDetail,
  orderTotal,
  type Paise,
  type StatusChange,
} from '@brakeline/contract';
import {Injectable} from '@nestjs/common';
import {together} from '../../database/together.ts';
import type {Actor} from '../../platform/actor.ts';
import {Clock} from '../../platform/clock.ts';
import {found, invalidInput, Refusal} from '../../platform/refusal.ts';
import {AuditService} from '../audit/audit.service.ts';
import {CommissionService} from '../commission/commission.service.ts';
import {anyStands, findBillsOfOrder} from '../ledger/bills.queries.ts';
import {BillsService} from '../ledger/bills.service.ts';
import {NotificationsService} from '../notifications/notifications.service.ts';
import {PointsService} from '../points/points.service.ts';
import {retailerFor} from '../trade/retailer.ts';
import {
  findLines,
  findOrder,
  insertDispatch,
  insertHistory,
  lockOrder,
  type OrderRow,
  updateLineQuantity,
  updateOrder,
} from './orders.queries.ts';
import {OrdersService} from './orders.service.ts';

@Injectable()
export class OrderStatusService {
  constructor(
    private readonly clock: Clock,
    private readonly orders: OrdersService,
    private readonly bills: BillsService,
    private readonly commission: CommissionService,
    private readonly points: PointsService,
    private readonly notifications: NotificationsService,
    private readonly audit: AuditService,
  ) {}

  async change(actor: Actor, change: StatusChange): Promise<OrderDetail> {
    const {id, status, reason, lines} = change;
    const order = await this.lockForMove(actor, change);
    if (lines && status !== 'confirmed') throw new Refusal('cut_invalid');
    const total = lines ? await this.lowerQuantities(actor, id, lines) : order.total;

    await updateOrder(actor.tx, id, {status});
    await insertHistory(actor.tx, {
      orderId: id,
      status,
      byUser: actor.id,
      byRole: actor.role,
      total,
      reason,
      at: this.clock.now(),
    });
    if (status === 'dispatched') await this.dispatch(actor, order, change);
    if (status === 'delivered') await this.deliver(actor, order);
    if (status === 'cancelled' && order.billed) await this.bills.reverseAllOf(actor, id, reason);
    await this.audit.record(actor, 'update', 'order', id, {status, total, reason});
    return this.orders.get(actor, id);
  }

  private async lockForMove({role, tx}: Actor, {id, status}: StatusChange) {
    await lockOrder(tx, {id});
    const [rows, bills] = await together([findOrder(tx, {id}), findBillsOfOrder(tx, {id})]);
    const order = {...found(rows), billed: anyStands(bills)};
    if (nextStatuses(order, role).includes(status)) return order;
    throw new Refusal(
      nextStatuses(order, 'admin').includes(status) ? 'admin_only_change' : 'order_move_refused',
    );
  }

  private async lowerQuantities(
    {tx}: Actor,
    orderId: string,
    cuts: NonNullable<StatusChange['lines']>,
  ): Promise<Paise> {
    const ordered = new Map(
      (await findLines(tx, {id: orderId})).map(line => [line.productId, line.qty]),
    );
    if (cuts.some(({productId, qty}) => qty > (ordered.get(productId) ?? -1)))
      throw new Refusal('cut_invalid');
    await together(cuts.map(cut => updateLineQuantity(tx, {...cut, orderId})));
    const total = orderTotal(await findLines(tx, {id: orderId}));
    if (total === 0) throw new Refusal('cut_invalid');
    await updateOrder(tx, orderId, {total});
    return total;
  }

  private async deliver(actor: Actor, order: OrderRow): Promise<void> {
    await this.commission.accrue(actor, order);
    await this.points.awardForDelivery(actor, order, await findLines(actor.tx, {id: order.id}));
  }

  /** The company's own van has no tracking number, so either that or the carrier is enough. */
  private async dispatch(
    actor: Actor,
    order: OrderRow,
    {carrier = '', trackingNo = ''}: StatusChange,
  ): Promise<void> {
    if (!carrier && !trackingNo) throw invalidInput([{field: 'carrier', code: 'required'}]);
    await insertDispatch(actor.tx, {
      orderId: order.id,
      carrier,
      trackingNo,
      dispatchedAt: this.clock.now(),
    });
    const retailer = await retailerFor(actor, order.retailerId);
    await this.notifications.notify(actor, {
      kind: 'order_dispatched',
      recordId: order.id,
      subjectId: retailer.id,
      label: String(order.number),
      to: [retailer.id, retailer.assignedSalesmanId],
    });
  }
}

import type {Order, OrderLine, Paise, PointsEntry} from '@brakeline/contract';
import {Injectable} from '@nestjs/common';
import {newId} from '../../database/ids.ts';
import {together} from '../../database/together.ts';
import type {Transaction} from '../../database/transaction.ts';
import type {Actor} from '../../platform/actor.ts';
import {Clock} from '../../platform/clock.ts';
import {found, Refusal} from '../../platform/refusal.ts';
import {pointsForLines, pointsKept} from './order-points.ts';
import {endHold, findAccount, findOrderPoints, insertEntry} from './points.queries.ts';
import {findRuleInForce} from './reward-rules.queries.ts';

type DeliveredOrder = Pick<Order, 'id' | 'number' | 'retailerId' | 'total'>;
type DeliveredLine = Pick<OrderLine, 'productId' | 'qty' | 'unitPrice'>;
type NewEntry = Pick<PointsEntry, 'userId' | 'delta' | 'reason' | 'refId'> &
  Partial<Pick<PointsEntry, 'status' | 'note' | 'forReturn'>>;

const fromOrder = ({id, number, retailerId}: DeliveredOrder) =>
  ({userId: retailerId, reason: 'order', refId: id, note: String(number)}) as const;

const lockPoints = (tx: Transaction, userId: string) => tx.lock(`points ${userId}`);

/** Moves points for the scans, orders and claims that cause it, in their transactions. */
@Injectable()
export class PointsService {
  constructor(private readonly clock: Clock) {}

  async pointsForScan(tx: Transaction, productId: string, day: string): Promise<number> {
    const [rule] = await tx.asSystem(() => findRuleInForce(tx, {role: 'mechanic', productId, day}));
    return rule?.perScan ?? 0;
  }

  awardForScan({id: userId, tx}: Actor, scanId: string, points: number): Promise<void> {
    return this.add(tx, {userId, delta: points, reason: 'scan', refId: scanId});
  }

  async awardForDelivery(
    {tx}: Actor,
    order: DeliveredOrder,
    lines: readonly DeliveredLine[],
  ): Promise<void> {
    const day = this.clock.today();
    const rated = await together(
      lines.map(async ({productId, qty, unitPrice}) => {
        const [rule] = await findRuleInForce(tx, {role: 'retailer', productId, day});
        return {qty, unitPrice, rate: rule?.perOrderValue ?? 0};
      }),
    );
    await this.add(tx, {...fromOrder(order), delta: pointsForLines(rated)});
  }

  /** `returnedInAll` covers every return that stands, so it falls when one is reversed. */
  async shrinkForReturn({tx}: Actor, order: DeliveredOrder, returnedInAll: Paise): Promise<void> {
    await lockPoints(tx, order.retailerId);
    const {earned, left} = found(await findOrderPoints(tx, fromOrder(order)));
    const delta = pointsKept(earned, order.total, returnedInAll) - left;
    await this.add(tx, {...fromOrder(order), delta, forReturn: true});
  }

  /** Sets the actor's points aside for a redemption, or refuses if they have too few. */
  async hold(
    {id: userId, tx}: Actor,
    claimId: string,
    {title, pointsCost}: {title: string; pointsCost: number},
  ): Promise<void> {
    await lockPoints(tx, userId);
    const {balance} = found(await findAccount(tx, {id: userId}));
    if (balance < pointsCost) throw new Refusal('not_enough_points', {short: pointsCost - balance});
    await this.add(tx, {
      userId,
      delta: -pointsCost,
      reason: 'redemption',
      refId: claimId,
      status: 'pending',
      note: title,
    });
  }

  /** Spends the points held for a redemption if it was approved, and otherwise gives them back. */
  async settle({tx}: Actor, claim: {id: string; userId: string}, approved: boolean): Promise<void> {
    await endHold(tx, {userId: claim.userId, refId: claim.id}, approved ? 'posted' : 'reversed');
  }

  private async add(tx: Transaction, entry: NewEntry): Promise<void> {
    if (entry.delta === 0) return;
    await tx.asSystem(() =>
      insertEntry(tx, {status: 'posted', ...entry, id: newId(), createdAt: this.clock.now()}),
    );
  }
}

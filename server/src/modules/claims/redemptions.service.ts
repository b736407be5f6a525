import type {Claim, NewRedemption} from '@brakeline/contract';
import {Injectable} from '@nestjs/common';
import type {Actor} from '../../platform/actor.ts';
import {found, Refusal} from '../../platform/refusal.ts';
import {PointsService} from '../points/points.service.ts';
import {addStock, lockIncentive} from './incentives.queries.ts';

/** Moves a redemption's points and its unit of stock, always together. */
@Injectable()
export class RedemptionsService {
  constructor(private readonly points: PointsService) {}

  /** Gives the terms that the claim keeps. */
  async hold(actor: Actor, claimId: string, asked: Omit<NewRedemption, 'clientId'>) {
    const {tx} = actor;
    const incentive = found(await tx.asSystem(() => lockIncentive(tx, asked.incentiveId)));
    const {id, title, pointsCost} = incentive;
    if (!incentive.active) throw new Refusal('incentive_withdrawn');
    if (incentive.stock === 0) throw new Refusal('out_of_stock');
    if ((asked.pointsCost ?? pointsCost) !== pointsCost)
      throw new Refusal('cost_changed', {pointsCost});

    await this.points.hold(actor, claimId, incentive);
    await tx.asSystem(() => addStock(tx, id, -1));
    return {incentiveId: id, incentiveTitle: title, pointsCost};
  }

  async settle(actor: Actor, claim: Claim): Promise<void> {
    if (!claim.incentiveId) return;
    const approved = claim.status === 'approved';
    await this.points.settle(actor, claim, approved);
    if (!approved) await addStock(actor.tx, claim.incentiveId, 1);
  }
}

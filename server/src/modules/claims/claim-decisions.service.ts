import type {Claim, ClaimStatus, Decision} from '@brakeline/contract';
import {Injectable} from '@nestjs/common';
import type {Actor} from '../../platform/actor.ts';
import {Clock} from '../../platform/clock.ts';
import {Refusal} from '../../platform/refusal.ts';
import {AuditService} from '../audit/audit.service.ts';
import {NotificationsService} from '../notifications/notifications.service.ts';
import {moveClaimFrom} from './claims.queries.ts';
import {ClaimsService} from './claims.service.ts';
import {RedemptionsService} from './redemptions.service.ts';

@Injectable()
export class ClaimDecisionsService {
  constructor(
    private readonly clock: Clock,
    private readonly claims: ClaimsService,
    private readonly redemptions: RedemptionsService,
    private readonly notifications: NotificationsService,
    private readonly audit: AuditService,
  ) {}

  async decide(actor: Actor, {id, decision, reason}: Decision): Promise<Claim> {
    const status = decision === 'approve' ? 'approved' : 'rejected';
    const moved = await moveClaimFrom(actor.tx, id, 'submitted', {
      status,
      decisionReason: reason,
      decidedBy: actor.id,
      decidedAt: this.clock.now(),
    });
    const claim = await this.claims.get(actor, id);
    if (!moved) throw new Refusal('already_decided');

    await this.redemptions.settle(actor, claim);
    const pointsCost = claim.pointsCost ?? undefined;
    await this.audit.record(actor, decision, 'claim', id, {pointsCost, reason});
    await this.tellOwner(actor, claim, status);
    return claim;
  }

  async fulfil(actor: Actor, id: string): Promise<Claim> {
    const status = 'fulfilled';
    const fulfilledAt = this.clock.now();
    const moved = await moveClaimFrom(actor.tx, id, 'approved', {status, fulfilledAt});
    const claim = await this.claims.get(actor, id);
    if (!moved) throw new Refusal('claim_not_approved');

    await this.audit.record(actor, 'update', 'claim', id, {status});
    await this.tellOwner(actor, claim, status);
    return claim;
  }

  private tellOwner(actor: Actor, claim: Claim, status: Exclude<ClaimStatus, 'submitted'>) {
    return this.notifications.notify(actor, {
      kind: `claim_${status}`,
      recordId: claim.id,
      subjectId: claim.userId,
      label: claim.incentiveTitle ?? claim.scan?.product?.partNumber,
      to: [claim.userId],
    });
  }
}

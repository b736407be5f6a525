import {
  type ById,
  type ClaimFilters,
  claimRoutes,
  type Decision,
  earningRoles,
  type NewClaim,
  type NewRedemption,
} from '@brakeline/contract';
import {Controller} from '@nestjs/common';
import type {Actor} from '../../platform/actor.ts';
import {Allow, CurrentActor, Input, Serves} from '../../platform/http/decorators.ts';
import {ClaimDecisionsService} from './claim-decisions.service.ts';
import {ClaimsService} from './claims.service.ts';

@Controller()
export class ClaimsController {
  constructor(
    private readonly claims: ClaimsService,
    private readonly decisions: ClaimDecisionsService,
  ) {}

  @Serves(claimRoutes.list)
  @Allow('admin', ...earningRoles)
  list(@CurrentActor() actor: Actor, @Input() filters: ClaimFilters) {
    return this.claims.list(actor, filters);
  }

  @Serves(claimRoutes.get)
  @Allow('admin', ...earningRoles)
  get(@CurrentActor() actor: Actor, @Input() {id}: ById) {
    return this.claims.get(actor, id);
  }

  @Serves(claimRoutes.submit)
  @Allow(...earningRoles)
  submit(@CurrentActor() actor: Actor, @Input() claim: NewClaim) {
    return this.claims.submit(actor, claim);
  }

  @Serves(claimRoutes.redeem)
  @Allow(...earningRoles)
  redeem(@CurrentActor() actor: Actor, @Input() redemption: NewRedemption) {
    return this.claims.submit(actor, {...redemption, kind: 'redemption'});
  }

  @Serves(claimRoutes.awaiting)
  @Allow('admin')
  awaiting(@CurrentActor() actor: Actor, @Input() filters: ClaimFilters) {
    return this.claims.awaiting(actor, filters);
  }

  @Serves(claimRoutes.decide)
  @Allow('admin')
  decide(@CurrentActor() actor: Actor, @Input() decision: Decision) {
    return this.decisions.decide(actor, decision);
  }

  @Serves(claimRoutes.fulfil)
  @Allow('admin')
  fulfil(@CurrentActor() actor: Actor, @Input() {id}: ById) {
    return this.decisions.fulfil(actor, id);
  }
}

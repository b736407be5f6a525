import {
  type ById,
  type CampaignChanges,
  type CampaignFilters,
  campaignRoutes,
  type Decision,
  type NewCampaign,
  type Paging,
} from '@brakeline/contract';
import {Controller} from '@nestjs/common';
import type {Actor} from '../../platform/actor.ts';
import {Allow, CurrentActor, Input, Serves} from '../../platform/http/decorators.ts';
import {CampaignsService} from './campaigns.service.ts';

@Controller()
export class CampaignsController {
  constructor(private readonly campaigns: CampaignsService) {}

  @Serves(campaignRoutes.list)
  @Allow('admin')
  list(@CurrentActor() actor: Actor, @Input() filters: CampaignFilters) {
    return this.campaigns.list(actor, filters);
  }

  @Serves(campaignRoutes.create)
  @Allow('admin')
  create(@CurrentActor() actor: Actor, @Input() draft: NewCampaign) {
    return this.campaigns.create(actor, draft);
  }

  @Serves(campaignRoutes.update)
  @Allow('admin')
  update(@CurrentActor() actor: Actor, @Input() changes: CampaignChanges) {
    return this.campaigns.update(actor, changes);
  }

  @Serves(campaignRoutes.submit)
  @Allow('admin')
  submit(@CurrentActor() actor: Actor, @Input() {id}: ById) {
    return this.campaigns.submit(actor, id);
  }

  @Serves(campaignRoutes.withdraw)
  @Allow('admin')
  withdraw(@CurrentActor() actor: Actor, @Input() {id}: ById) {
    return this.campaigns.withdraw(actor, id);
  }

  @Serves(campaignRoutes.awaiting)
  @Allow('admin')
  awaiting(@CurrentActor() actor: Actor, @Input() paging: Paging) {
    return this.campaigns.awaiting(actor, paging);
  }

  @Serves(campaignRoutes.decide)
  @Allow('admin')
  decide(@CurrentActor() actor: Actor, @Input() decision: Decision) {
    return this.campaigns.decide(actor, decision);
  }
}

import {
  type NewRewardRule,
  type RewardRuleChanges,
  type RewardRuleFilters,
  rewardRuleRoutes,
} from '@brakeline/contract';
import {Controller} from '@nestjs/common';
import type {Actor} from '../../platform/actor.ts';
import {Allow, CurrentActor, Input, Serves} from '../../platform/http/decorators.ts';
import {RewardRulesService} from './reward-rules.service.ts';

@Controller()
export class RewardRulesController {
  constructor(private readonly rules: RewardRulesService) {}

  @Serves(rewardRuleRoutes.list)
  @Allow('admin')
  list(@CurrentActor() actor: Actor, @Input() filters: RewardRuleFilters) {
    return this.rules.list(actor, filters);
  }

  @Serves(rewardRuleRoutes.create)
  @Allow('admin')
  create(@CurrentActor() actor: Actor, @Input() rule: NewRewardRule) {
    return this.rules.create(actor, rule);
  }

  @Serves(rewardRuleRoutes.update)
  @Allow('admin')
  update(@CurrentActor() actor: Actor, @Input() changes: RewardRuleChanges) {
    return this.rules.update(actor, changes);
  }
}

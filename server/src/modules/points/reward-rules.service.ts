import {
  hasValidDays,
  type NewRewardRule,
  type RewardRule,
  type RewardRuleChanges,
  type RewardRuleFilters,
} from '@brakeline/contract';
import {Injectable} from '@nestjs/common';
import type {Actor} from '../../platform/actor.ts';
import {changedFields} from '../../platform/changed-fields.ts';
import {once} from '../../platform/idempotency.ts';
import {found, invalidInput} from '../../platform/refusal.ts';
import {AuditService} from '../audit/audit.service.ts';
import {findRule, insertRule, listRules, updateRule} from './reward-rules.queries.ts';

@Injectable()
export class RewardRulesService {
  constructor(private readonly audit: AuditService) {}

  list({tx}: Actor, filters: RewardRuleFilters) {
    return listRules(tx, filters);
  }

  async create(actor: Actor, rule: NewRewardRule): Promise<RewardRule> {
    const ruleId = await once(actor, 'reward_rule', rule, async id => {
      await insertRule(actor.tx, {...rule, id});
      await this.audit.record(actor, 'create', 'reward_rule', id, rule);
    });
    return found(await findRule(actor.tx, ruleId));
  }

  async update(actor: Actor, {id, ...asked}: RewardRuleChanges): Promise<RewardRule> {
    await actor.tx.lock(`reward rule ${id}`);
    const rule = found(await findRule(actor.tx, id));
    const changes = changedFields(rule, asked);
    const changed = {...rule, ...changes};
    if (!hasValidDays(changed)) throw invalidInput([{field: 'validTo', code: 'ends_before_start'}]);
    await updateRule(actor.tx, {...changes, id});
    await this.audit.record(actor, 'update', 'reward_rule', id, changes);
    return changed;
  }
}

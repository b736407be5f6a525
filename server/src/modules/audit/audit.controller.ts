import {type AuditFilters, type AuditRecordSearch, auditRoutes} from '@brakeline/contract';
import {Controller} from '@nestjs/common';
import type {Actor} from '../../platform/actor.ts';
import {Allow, CurrentActor, Input, Serves} from '../../platform/http/decorators.ts';
import {AuditTrailService} from './audit-trail.service.ts';

@Controller()
export class AuditController {
  constructor(private readonly trail: AuditTrailService) {}

  @Serves(auditRoutes.list)
  @Allow('admin')
  list(@CurrentActor() actor: Actor, @Input() filters: AuditFilters) {
    return this.trail.list(actor, filters);
  }

  @Serves(auditRoutes.records)
  @Allow('admin')
  records(@CurrentActor() actor: Actor, @Input() {q}: AuditRecordSearch) {
    return this.trail.records(actor, q);
  }
}

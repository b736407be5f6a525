import type {ActiveFilters, NewRegion, Region, RegionChanges} from '@brakeline/contract';
import {Injectable} from '@nestjs/common';
import type {Actor} from '../../platform/actor.ts';
import {once} from '../../platform/idempotency.ts';
import {found} from '../../platform/refusal.ts';
import {AuditService} from '../audit/audit.service.ts';
import {findRegion, insertRegion, listRegions, updateRegion} from './regions.queries.ts';

@Injectable()
export class RegionsService {
  constructor(private readonly audit: AuditService) {}

  list({tx}: Actor, filters: ActiveFilters) {
    return listRegions(tx, filters);
  }

  async create(actor: Actor, region: NewRegion): Promise<Region> {
    const regionId = await once(actor, 'region', region, async id => {
      await insertRegion(actor.tx, {id, name: region.name});
      await this.audit.record(actor, 'create', 'region', id, region);
    });
    return found(await findRegion(actor.tx, regionId));
  }

  async update(actor: Actor, changes: RegionChanges): Promise<Region> {
    await updateRegion(actor.tx, changes);
    await this.audit.record(actor, 'update', 'region', changes.id, changes);
    return found(await findRegion(actor.tx, changes.id));
  }
}

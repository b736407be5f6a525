import type {RetailerFilters, RetailerMove} from '@brakeline/contract';
import {Injectable} from '@nestjs/common';
import {together} from '../../database/together.ts';
import type {Actor} from '../../platform/actor.ts';
import {Clock} from '../../platform/clock.ts';
import {Refusal} from '../../platform/refusal.ts';
import {AuditService} from '../audit/audit.service.ts';
import {checkPlacement, lockAccounts} from './account-rules.ts';
import {assignRetailers, listRetailers, lockAssignments} from './retailers.queries.ts';

@Injectable()
export class RetailersService {
  constructor(
    private readonly clock: Clock,
    private readonly audit: AuditService,
  ) {}

  list({tx}: Actor, filters: RetailerFilters) {
    return listRetailers(tx, {...filters, today: this.clock.today()});
  }

  async move(admin: Actor, {retailerIds, assignedSalesmanId}: RetailerMove) {
    const {tx} = admin;
    await lockAccounts(tx);
    await checkPlacement(tx, {role: 'retailer'}, {assignedSalesmanId});
    const retailers = await lockAssignments(tx, retailerIds);
    if (retailers.length < new Set(retailerIds).size) throw new Refusal('not_found');

    const moving = retailers
      .filter(retailer => retailer.assignedSalesmanId !== assignedSalesmanId)
      .map(({id}) => id);
    await assignRetailers(tx, moving, assignedSalesmanId);
    await together(
      moving.map(id => this.audit.record(admin, 'update', 'user', id, {assignedSalesmanId})),
    );
    return {moved: moving.length};
  }
}

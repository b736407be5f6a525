import type {NewRate, RateFilters} from '@brakeline/contract';
import {Injectable} from '@nestjs/common';
import {together} from '../../database/together.ts';
import type {Actor} from '../../platform/actor.ts';
import {found} from '../../platform/refusal.ts';
import {AuditService} from '../audit/audit.service.ts';
import {deleteRate, findRatesFor, listRates, upsertRate} from './rates.queries.ts';
import {findSalesman} from './salesmen.queries.ts';

@Injectable()
export class RatesService {
  constructor(private readonly audit: AuditService) {}

  async list({tx}: Actor, filters: RateFilters) {
    const [page, [company]] = await together([listRates(tx, filters), findRatesFor(tx, {})]);
    return {...page, companyRate: company?.rate ?? null};
  }

  async set(actor: Actor, {salesmanId, rate}: NewRate): Promise<NewRate> {
    if (salesmanId) found(await findSalesman(actor.tx, {salesmanId}));
    const {id} = found(await upsertRate(actor.tx, {salesmanId, rate}));
    await this.audit.record(actor, 'update', 'commission_rate', salesmanId ?? id, {rate});
    return {salesmanId, rate};
  }

  async withdraw(actor: Actor, salesmanId: string) {
    const {rowCount} = await deleteRate(actor.tx, salesmanId);
    if (rowCount) await this.audit.record(actor, 'withdraw', 'commission_rate', salesmanId);
    return {};
  }
}

import type {NewTarget, Performance, TargetFilters, TargetKey} from '@brakeline/contract';
import {Injectable} from '@nestjs/common';
import {together} from '../../database/together.ts';
import type {Actor} from '../../platform/actor.ts';
import {Clock} from '../../platform/clock.ts';
import {found} from '../../platform/refusal.ts';
import {AuditService} from '../audit/audit.service.ts';
import {findUnpaid} from './commission.queries.ts';
import {findSalesman} from './salesmen.queries.ts';
import {deleteTarget, findProgress, listTargets, upsertTarget} from './targets.queries.ts';

const MONTHS_SHOWN = 6;

const firstOfMonth = (day: string) => `${day.slice(0, 7)}-01`;

@Injectable()
export class TargetsService {
  constructor(
    private readonly clock: Clock,
    private readonly audit: AuditService,
  ) {}

  list({tx}: Actor, {month = this.clock.today(), ...filters}: TargetFilters) {
    return listTargets(tx, {...filters, month: firstOfMonth(month)});
  }

  async set(actor: Actor, {salesmanId, month: day, amount}: NewTarget): Promise<NewTarget> {
    const month = firstOfMonth(day);
    found(await findSalesman(actor.tx, {salesmanId}));
    await upsertTarget(actor.tx, {salesmanId, month, amount});
    await this.audit.record(actor, 'update', 'target', salesmanId, {month, amount});
    return {salesmanId, month, amount};
  }

  async withdraw(actor: Actor, {salesmanId, month: day}: TargetKey) {
    const month = firstOfMonth(day);
    const {rowCount} = await deleteTarget(actor.tx, {salesmanId, month});
    if (rowCount) await this.audit.record(actor, 'withdraw', 'target', salesmanId, {month});
    return {};
  }

  async performance({tx, id: salesmanId}: Actor): Promise<Performance> {
    const now = this.clock.local();
    const firstDays = Array.from({length: MONTHS_SHOWN}, (_, back) =>
      now.minus({months: back}).toFormat('yyyy-MM-01'),
    );
    const [months, unpaid] = await together([
      findProgress(tx, {salesmanId, months: firstDays}),
      findUnpaid(tx, {salesmanId}),
    ]);
    return {thisMonth: found(months.slice(-1)), months, unpaidCommission: found(unpaid).amount};
  }
}

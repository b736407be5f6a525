import type {AuditAction, AuditRecordType} from '@brakeline/contract';
import {Injectable} from '@nestjs/common';
import {newId} from '../../database/ids.ts';
import type {Actor} from '../../platform/actor.ts';
import {Clock} from '../../platform/clock.ts';
import {insertAuditEntry} from './audit.queries.ts';

/** Any other text of an account counts as personal, even a reason, which may quote the rest. */
const IMPERSONAL_TEXTS = ['role', 'status', 'regionId', 'assignedSalesmanId', 'shopName', 'taxId'];
const BOOKKEEPING_FIELDS = ['id', 'clientId'];

@Injectable()
export class AuditService {
  constructor(private readonly clock: Clock) {}

  /** Notes an admin's change, in its transaction. What other roles do is not audited. */
  async record(
    actor: Actor,
    action: AuditAction,
    recordType: AuditRecordType,
    recordId: string,
    values: object = {},
  ): Promise<void> {
    if (actor.role !== 'admin') return;
    const isPersonal = ([field, value]: [string, unknown]) =>
      recordType === 'user' && typeof value === 'string' && !IMPERSONAL_TEXTS.includes(field);
    const given = Object.entries(values).filter(
      ([field, value]) => value !== undefined && !BOOKKEEPING_FIELDS.includes(field),
    );
    await insertAuditEntry(actor.tx, {
      id: newId(),
      actorId: actor.id,
      action,
      recordType,
      recordId,
      changes: Object.fromEntries(given.filter(change => !isPersonal(change))),
      personalFields: given.filter(isPersonal).map(([field]) => field),
      createdAt: this.clock.now(),
    });
  }
}

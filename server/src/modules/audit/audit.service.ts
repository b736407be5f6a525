import type {AuditAction, AuditRecordType} from '@brakeline/contract';
import {Injectable} from '@nestjs/common';
import {newId} from '../../database/ids.ts';
import type {Actor} from '../../platform/actor.ts';
import {Clock} from '../../platform/clock.ts';
import {insertAuditEntry} from './audit.queries.ts';

const BOOKKEEPING_FIELDS = ['id', 'clientId'];
/** Any other text of an account is personal. */
const IMPERSONAL_TEXTS = ['role', 'status', 'regionId', 'assignedSalesmanId', 'shopName', 'taxId'];
/** These may quote a person's details, whatever the record. */
const FREE_TEXTS = ['reason', 'reference'];

const isPersonal = (recordType: AuditRecordType, [field, value]: [string, unknown]) =>
  typeof value === 'string' &&
  value !== '' &&
  (recordType === 'user' ? !IMPERSONAL_TEXTS.includes(field) : FREE_TEXTS.includes(field));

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
    const given = Object.entries(values).filter(
      ([field, value]) => value !== undefined && !BOOKKEEPING_FIELDS.includes(field),
    );
    const personal = given.filter(change => isPersonal(recordType, change));
    await insertAuditEntry(actor.tx, {
      id: newId(),
      actorId: actor.id,
      action,
      recordType,
      recordId,
      changes: Object.fromEntries(given.filter(change => !personal.includes(change))),
      personalFields: personal.map(([field]) => field),
      createdAt: this.clock.now(),
    });
  }
}

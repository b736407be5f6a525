import type {AuditAction, AuditRecordType} from '@brakeline/contract';
import {Injectable} from '@nestjs/common';
import {newId} from '../../database/ids.ts';
import type {Actor} from '../../platform/actor.ts';
import {Clock} from '../../platform/clock.ts';
import {insertAuditEntry} from './audit.queries.ts';

/** The reason for rejecting an account is among them, since it may quote any of the others. */
const PERSONAL_FIELDS = ['name', 'phone', 'email', 'address', 'photoUrl', 'reason'];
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
    const isPersonal = (field: string) => recordType === 'user' && PERSONAL_FIELDS.includes(field);
    const given = Object.entries(values).filter(
      ([field, value]) => value !== undefined && !BOOKKEEPING_FIELDS.includes(field),
    );
    await insertAuditEntry(actor.tx, {
      id: newId(),
      actorId: actor.id,
      action,
      recordType,
      recordId,
      changes: Object.fromEntries(given.filter(([field]) => !isPersonal(field))),
      personalFields: given.map(([field]) => field).filter(isPersonal),
      createdAt: this.clock.now(),
    });
  }
}

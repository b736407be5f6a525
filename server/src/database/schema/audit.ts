import {auditActions, auditRecordTypes} from '@brakeline/contract';
import {index, jsonb, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {allow, anyRow, isMe} from '../access.ts';
import {instant} from '../columns.ts';
import {userRef} from './users.ts';

export const auditEntries = pgTable(
  'audit_entries',
  {
    id: uuid().primaryKey(),
    actorId: userRef().notNull(),
    action: text({enum: auditActions}).notNull(),
    recordType: text({enum: auditRecordTypes}).notNull(),
    recordId: uuid().notNull(),
    /** The shop, person or part that the record belongs to. */
    ownerId: uuid(),
    /** The values that were set, with money in paise. */
    changes: jsonb().$type<Record<string, unknown>>().notNull(),
    /** Personal fields that were set. Their values are left out, so erasure need not reach here. */
    personalFields: text().array().notNull(),
    createdAt: instant().notNull(),
  },
  table => [
    index('audit_by_time').on(table.createdAt, table.id),
    index('audit_by_actor').on(table.actorId, table.createdAt, table.id),
    index('audit_by_type').on(table.recordType, table.createdAt, table.id),
    index('audit_by_record').on(table.recordId),
    index('audit_by_owner').on(table.ownerId),
    ...allow({select: {admin: anyRow}, insert: {admin: isMe(table.actorId)}}),
  ],
);

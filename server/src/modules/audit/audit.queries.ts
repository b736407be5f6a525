import type {AuditFilters, AuditRecordType} from '@brakeline/contract';
import {eq, getTableColumns, or, type SQL, sql} from 'drizzle-orm';
import type {PgColumn} from 'drizzle-orm/pg-core';
import {equals} from '../../database/filters.ts';
import {paged} from '../../database/paging.ts';
import {prepared, type Slots} from '../../database/prepared.ts';
import {
  auditEntries,
  bills,
  claims,
  ledgerEntries,
  orders,
  payments,
  qrBatches,
  rewardRules,
  users,
} from '../../database/schema/index.ts';

const ownerColumns: Partial<Record<AuditRecordType, PgColumn>> = {
  order: orders.retailerId,
  bill: bills.retailerId,
  payment: payments.retailerId,
  ledger_entry: ledgerEntries.retailerId,
  claim: claims.userId,
  reward_rule: rewardRules.productId,
  qr_batch: qrBatches.productId,
};

const ownerOf = (recordType: SQL, recordId: SQL) =>
  sql`case ${recordType}::text ${sql.join(
    Object.entries(ownerColumns).map(
      ([type, owner]) =>
        sql`when ${type} then (select ${owner} from ${owner.table} where id = ${recordId}) `,
    ),
  )} end`;

export type AuditRow = typeof auditEntries.$inferSelect;

export const insertAuditEntry = prepared((db, entry: Slots<Omit<AuditRow, 'ownerId'>>) =>
  db.insert(auditEntries).values({...entry, ownerId: ownerOf(entry.recordType, entry.recordId)}),
);

export const listAuditEntries = paged({
  select: db =>
    db
      .select({...getTableColumns(auditEntries), actorName: users.name})
      .from(auditEntries)
      .innerJoin(users, eq(users.id, auditEntries.actorId))
      .$dynamic(),
  where: ({actorId, recordType, recordId}: Slots<AuditFilters>) => [
    equals(auditEntries.actorId, actorId),
    equals(auditEntries.recordType, recordType),
    or(equals(auditEntries.recordId, recordId), equals(auditEntries.ownerId, recordId)),
  ],
  orderBy: {createdAt: auditEntries.createdAt, id: auditEntries.id},
  descending: true,
});

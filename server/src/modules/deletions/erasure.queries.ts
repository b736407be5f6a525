import {and, eq, inArray, isNotNull, isNull, or, type SQL, sql} from 'drizzle-orm';
import {toSnakeCase} from 'drizzle-orm/casing';
import type {PgColumn} from 'drizzle-orm/pg-core';
import {isAnyOf} from '../../database/filters.ts';
import {
  claimPhotos,
  claims,
  dispatches,
  followUps,
  isUnattached,
  media,
  orderHistory,
  orders,
  payments,
  pointsEntries,
  scans,
  users,
} from '../../database/schema/index.ts';
import type {Transaction} from '../../database/transaction.ts';
import type {UserRow} from '../users/users.queries.ts';

type Texts = [column: PgColumn, rows: SQL | undefined][];
type Rewrite = (text: string) => string;

async function rewriteTexts({db}: Transaction, texts: Texts, rewrite: Rewrite): Promise<void> {
  for (const [column, rows] of texts) {
    const written = await db
      .selectDistinct({text: sql<string>`${column}`})
      .from(column.table)
      .where(and(rows, isNotNull(column)));
    const changed = written
      .map(({text}) => ({before: text, after: rewrite(text)}))
      .filter(({before, after}) => before !== after);
    if (changed.length === 0) continue;
    await db.execute(sql`
      update ${column.table} set ${sql.identifier(toSnakeCase(column.name))} = changed.after
      from json_to_recordset(${JSON.stringify(changed)}) as changed(before text, after text)
      where ${rows} and ${column} = changed.before`);
  }
}

/**
 * Rewrites the free text of the records that are about a person, or that they handled as staff.
 * Elsewhere the same name is somebody else's.
 */
export async function rewriteMentions(tx: Transaction, {id, role}: UserRow, rewrite: Rewrite) {
  const isStaff = role === 'admin' || role === 'salesman';
  const handled = (staff: PgColumn) => (isStaff ? eq(staff, id) : undefined);
  const theirs = (subject: PgColumn, staff: PgColumn) => or(eq(subject, id), handled(staff));
  const theirOrders = await tx.db
    .select({id: orders.id})
    .from(orders)
    .where(theirs(orders.retailerId, orders.salesmanId));
  const orderIds = theirOrders.map(order => order.id);

  const openToAdmins: Texts = [
    [users.statusReason, eq(users.assignedSalesmanId, id)],
    [claims.description, eq(claims.userId, id)],
    [claims.decisionReason, theirs(claims.userId, claims.decidedBy)],
    [
      payments.decisionReason,
      or(theirs(payments.retailerId, payments.decidedBy), handled(payments.recordedBy)),
    ],
  ];
  const otherwiseFinal: Texts = [
    [followUps.note, theirs(followUps.retailerId, followUps.salesmanId)],
    [
      orderHistory.reason,
      or(isAnyOf(orderHistory.orderId, orderIds), handled(orderHistory.byUser)),
    ],
    [dispatches.carrier, isAnyOf(dispatches.orderId, orderIds)],
    [dispatches.trackingNo, isAnyOf(dispatches.orderId, orderIds)],
    [pointsEntries.note, eq(pointsEntries.userId, id)],
    // The camera reads any QR code, such as the one for paying the mechanic himself.
    [scans.code, and(eq(scans.mechanicId, id), isNull(scans.batchId))],
  ];
  await rewriteTexts(tx, openToAdmins, rewrite);
  await tx.asSystem(() => rewriteTexts(tx, otherwiseFinal, rewrite));
}

/** Deletes a user's claim photos, and every upload of theirs that no record holds any longer. */
export async function deleteUploads({db}: Transaction, userId: string): Promise<string[]> {
  const theirClaims = db.select({id: claims.id}).from(claims).where(eq(claims.userId, userId));
  await db.delete(claimPhotos).where(inArray(claimPhotos.claimId, theirClaims));
  const deleted = await db
    .delete(media)
    .where(and(eq(media.ownerId, userId), isUnattached))
    .returning({url: media.url});
  return deleted.map(({url}) => url);
}

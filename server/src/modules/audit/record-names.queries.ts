import {type AuditedRecord, type AuditRecordType, searchWords} from '@brakeline/contract';
import {and, eq, not, type SQL, type SQLWrapper, sql} from 'drizzle-orm';
import type {PgColumn} from 'drizzle-orm/pg-core';
import {isAnyOf} from '../../database/filters.ts';
import {
  announcements,
  bills,
  campaigns,
  incentives,
  orders,
  products,
  qrBatches,
  regions,
  users,
} from '../../database/schema/index.ts';
import {together} from '../../database/together.ts';
import type {Transaction} from '../../database/transaction.ts';

const MATCHES_OF_EACH_TYPE = 10;

const byWords = (key: SQLWrapper) => (q: string) =>
  and(...searchWords(q).map(word => sql`strpos(${key}, ${word}) > 0`));

const byNumber = (column: PgColumn) => (q: string) => {
  const number = /^#?(\d{1,9})$/.exec(q)?.[1];
  return number ? eq(column, number) : sql`false`;
};

interface NamedRecords {
  type: AuditRecordType;
  name: PgColumn;
  matching(q: string): SQL | undefined;
}

const namedRecords: NamedRecords[] = [
  {type: 'order', name: orders.number, matching: byNumber(orders.number)},
  {type: 'qr_batch', name: qrBatches.number, matching: byNumber(qrBatches.number)},
  {
    type: 'bill',
    name: bills.billNo,
    // A reversed bill has given up its number, and is found under its shop.
    matching: q => and(sql`lower(${bills.billNo}) = lower(${q})`, not(bills.reversed)),
  },
  {type: 'user', name: users.displayName, matching: byWords(users.searchKey)},
  {type: 'product', name: products.partNumber, matching: byWords(products.searchKey)},
  {type: 'region', name: regions.name, matching: byWords(regions.searchKey)},
  {type: 'incentive', name: incentives.title, matching: byWords(incentives.searchKey)},
  {type: 'campaign', name: campaigns.title, matching: byWords(sql`lower(${campaigns.title})`)},
  {
    type: 'announcement',
    name: announcements.title,
    matching: byWords(sql`lower(${announcements.title})`),
  },
];

const id = sql<string>`id`;

const selectNames = ({db}: Transaction, {type, name}: NamedRecords) =>
  db
    .select({id, type: sql<AuditRecordType>`${type}::text`, name: sql<string>`${name}::text`})
    .from(name.table);

/** No two records share an id, so the type of each need not be known. */
export async function findNames(tx: Transaction, ids: string[]): Promise<Map<string, string>> {
  const found = await together(
    namedRecords.map(records => selectNames(tx, records).where(isAnyOf(id, ids))),
  );
  return new Map(found.flat().map(record => [record.id, record.name]));
}

export async function searchRecords(tx: Transaction, q: string): Promise<AuditedRecord[]> {
  const found = await together(
    namedRecords.map(records =>
      selectNames(tx, records)
        .where(records.matching(q))
        .orderBy(records.name)
        .limit(MATCHES_OF_EACH_TYPE),
    ),
  );
  return found.flat();
}

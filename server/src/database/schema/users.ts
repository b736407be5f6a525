import {deletionStatuses, languages, pushTopics, roles, userStatuses} from '@brakeline/contract';
import {sql} from 'drizzle-orm';
import {
  type AnyPgColumn,
  check,
  index,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {allow, anyRow, everyUser, isMe} from '../access.ts';
import {instant, searchKeyOf} from '../columns.ts';
import {upload, uploadIndex} from './media.ts';
import {regions} from './regions.ts';

export const userRole = pgEnum('user_role', roles);
export const userStatus = pgEnum('user_status', userStatuses);

export const userRef = () => uuid().references((): AnyPgColumn => users.id);
export const regionRef = () => uuid().references(() => regions.id);

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey(),
    role: userRole().notNull(),
    status: userStatus().notNull(),
    statusReason: text(),
    name: text().notNull(),
    phone: text(),
    email: text(),
    photoUrl: upload(),
    regionId: regionRef(),
    assignedSalesmanId: userRef(),
    shopName: text(),
    address: text(),
    taxId: text(),
    language: text({enum: languages}).notNull().default('en'),
    mutedTopics: text({enum: pushTopics}).array().notNull().default([]),
    /** Null until the account is first active. */
    approvedAt: instant(),
    erasedAt: instant(),
    createdBy: userRef(),
    createdAt: instant().notNull(),
    displayName: text()
      .notNull()
      .generatedAlwaysAs(sql`coalesce(shop_name, name)`),
    searchKey: searchKeyOf('shop_name', 'name', 'phone', 'email', 'tax_id'),
  },
  table => {
    const me = isMe(table.id);
    const meOrMyRetailer = sql`${me} or ${isMe(table.assignedSalesmanId)}`;
    const neverApproved = sql`${table.role} = 'retailer' and ${table.approvedAt} is null`;
    const awaitingApproval = sql`${neverApproved} and ${table.status} = 'pending'`;
    const profile = [table.name, table.photoUrl, table.language, table.mutedTopics];
    return [
      uniqueIndex('phone_in_use').on(table.phone),
      uniqueIndex('email_in_use').on(table.email),
      index('users_by_name').on(table.displayName, table.id),
      index('users_by_role').on(table.role, table.displayName, table.id),
      index('users_by_salesman').on(table.assignedSalesmanId, table.displayName, table.id),
      index('users_by_status').on(table.status, table.createdAt, table.id),
      index('users_by_tax_id').on(table.taxId),
      uploadIndex('users_by_photo', table.photoUrl),
      check('region_required', sql`${table.role} = 'admin' or ${table.regionId} is not null`),
      check(
        'salesman_invalid',
        sql`${table.role} = 'retailer' or ${table.assignedSalesmanId} is null`,
      ),
      ...allow({
        select: {
          admin: anyRow,
          salesman: meOrMyRetailer,
          retailer: me,
          mechanic: me,
          system: anyRow,
        },
        insert: {
          admin: anyRow,
          salesman: sql`${awaitingApproval} and ${isMe(table.assignedSalesmanId)} and ${table.email} is null`,
        },
        update: {
          admin: anyRow,
          salesman: {
            rows: meOrMyRetailer,
            columns: [...profile, table.shopName, table.address, table.taxId],
          },
          retailer: {rows: me, columns: profile},
          mechanic: {rows: me, columns: profile},
          // A salesman corrects and resubmits an account that was never approved.
          system: {
            rows: neverApproved,
            becoming: awaitingApproval,
            columns: [table.phone, table.regionId, table.status, table.statusReason],
          },
        },
      }),
    ];
  },
);

export const deletionStatus = pgEnum('deletion_status', deletionStatuses);

export const deletionRequests = pgTable(
  'deletion_requests',
  {
    id: uuid().primaryKey(),
    userId: userRef().notNull(),
    status: deletionStatus().notNull().default('open'),
    createdAt: instant().notNull(),
  },
  table => [
    uniqueIndex('deletion_requests_by_user').on(table.userId),
    index('deletion_requests_by_status').on(table.status, table.createdAt, table.id),
    ...allow({
      select: {...everyUser(isMe(table.userId)), admin: anyRow, system: anyRow},
      insert: everyUser(sql`${isMe(table.userId)} and ${table.status} = 'open'`),
      update: {admin: {rows: anyRow, columns: [table.status]}},
    }),
  ],
);

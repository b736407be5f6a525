import {sql} from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {allow, anyRow, everyUser, isMe} from '../access.ts';
import {instant, paise, searchKeyOf} from '../columns.ts';
import {upload, uploadIndex} from './media.ts';
import {regionRef} from './users.ts';

export const products = pgTable(
  'products',
  {
    id: uuid().primaryKey(),
    partNumber: text().notNull(),
    name: text().notNull(),
    category: text().notNull(),
    vehicleFit: text().notNull(),
    imageUrl: upload(),
    active: boolean().notNull().default(true),
    searchKey: searchKeyOf('part_number', 'name', 'category', 'vehicle_fit'),
  },
  table => [
    uniqueIndex('part_number_in_use').on(sql`lower(${table.partNumber})`),
    index('products_by_part_number').on(table.partNumber),
    uploadIndex('products_by_image', table.imageUrl),
    // Withdrawn parts stay readable, since past orders and scans name them.
    ...allow({
      select: {...everyUser(anyRow), system: anyRow},
      insert: {admin: anyRow},
      update: {admin: anyRow},
    }),
  ],
);

export const productRef = () => uuid().references(() => products.id);

export const prices = pgTable(
  'prices',
  {
    productId: productRef().notNull(),
    regionId: regionRef().notNull(),
    unitPrice: paise('unit_price').notNull(),
    mrp: paise('mrp').notNull(),
    updatedAt: instant().notNull(),
  },
  table => [
    primaryKey({name: 'prices_pkey', columns: [table.productId, table.regionId]}),
    check('price_within_mrp', sql`${table.unitPrice} between 1 and ${table.mrp}`),
    ...allow({
      select: {
        admin: anyRow,
        salesman: sql`${table.regionId} = any(array(select distinct region_id from users where ${isMe(sql`assigned_salesman_id`)}))`,
        retailer: sql`${table.regionId} = (select region_id from users where ${isMe(sql`id`)})`,
      },
      insert: {admin: anyRow},
      update: {admin: anyRow},
      delete: {admin: anyRow},
    }),
  ],
);

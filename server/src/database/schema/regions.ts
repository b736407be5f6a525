import {sql} from 'drizzle-orm';
import {boolean, integer, pgTable, text, uniqueIndex, uuid} from 'drizzle-orm/pg-core';
import {allow, anyRow, everyUser} from '../access.ts';
import {searchKeyOf} from '../columns.ts';

export const regions = pgTable(
  'regions',
  {
    id: uuid().primaryKey(),
    name: text().notNull(),
    active: boolean().notNull().default(true),
    /** Raised by every change to what the region's retailers can buy. */
    catalogueVersion: integer().notNull().default(0),
    searchKey: searchKeyOf('name'),
  },
  table => [
    uniqueIndex('region_name_in_use').on(sql`lower(${table.name})`),
    ...allow({
      select: {...everyUser(anyRow), system: anyRow},
      insert: {admin: anyRow},
      update: {admin: anyRow},
    }),
  ],
);

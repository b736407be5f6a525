import {and, eq, lt} from 'drizzle-orm';
import {isAnyOf} from '../../database/filters.ts';
import {prepared, type Slots} from '../../database/prepared.ts';
import {isUnattached, media} from '../../database/schema/index.ts';
import type {Db, Transaction} from '../../database/transaction.ts';
import {insertInto} from '../../database/writes.ts';

export const insertMedia = insertInto(media);

export const findMedia = prepared((db, {url}: Slots<{url: string}>) =>
  db.select({type: media.type}).from(media).where(eq(media.url, url)),
);

export const markAttached = (
  {db}: Transaction,
  ownerId: string,
  urls: string[],
  attachedAt: string,
) =>
  db
    .update(media)
    .set({attachedAt})
    .where(and(eq(media.ownerId, ownerId), isAnyOf(media.url, urls)))
    .returning({type: media.type});

export const deleteUnattached = (db: Db, uploadedBefore: string) =>
  db
    .delete(media)
    .where(and(lt(media.createdAt, uploadedBefore), isUnattached))
    .returning({url: media.url});

import type {Audience} from '@brakeline/contract';
import {and, eq, inArray, isNull, or} from 'drizzle-orm';
import {isAnyOf} from '../../database/filters.ts';
import {paged} from '../../database/paging.ts';
import {announcements, pushRegistrations, users} from '../../database/schema/index.ts';
import type {Transaction} from '../../database/transaction.ts';
import {insertInto} from '../../database/writes.ts';
import {wantsPush} from '../notifications/push.queries.ts';

export const insertAnnouncement = insertInto(announcements);

export const listAnnouncements = paged({
  select: db => db.select().from(announcements).$dynamic(),
  where: () => [],
  orderBy: {sentAt: announcements.sentAt, id: announcements.id},
  descending: true,
});

const isIn = ({roles = [], regionIds = []}: Audience) =>
  and(
    roles.length > 0 ? isAnyOf(users.role, roles) : undefined,
    regionIds.length > 0
      ? or(isNull(users.regionId), isAnyOf(users.regionId, regionIds))
      : undefined,
  );

export const countPeople = ({db}: Transaction, audience: Audience) =>
  db.$count(users, and(eq(users.status, 'active'), isIn(audience)));

/** The audience's sign-ins that would get a push. */
export const findSignIns = ({db}: Transaction, audience: Audience) =>
  db
    .select({sessionId: pushRegistrations.sessionId})
    .from(pushRegistrations)
    .innerJoin(users, eq(users.id, pushRegistrations.userId))
    .where(and(isIn(audience), wantsPush('announcements')));

export function countPushed({db}: Transaction, audience: Audience) {
  const registered = db.select({id: pushRegistrations.userId}).from(pushRegistrations);
  return db.$count(
    users,
    and(isIn(audience), wantsPush('announcements'), inArray(users.id, registered)),
  );
}

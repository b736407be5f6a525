import {eq, gt, gte, lte, sql} from 'drizzle-orm';
import {paged} from '../../database/paging.ts';
import {prepared, type Slots} from '../../database/prepared.ts';
import {
  announcements,
  campaigns,
  coversMyRegion,
  isAddressedToMe,
  notifications,
  readMarks,
  users,
} from '../../database/schema/index.ts';

interface Period {
  after?: string;
  now: string;
}

const listAnnouncements = paged({
  select: db =>
    db
      .select({
        type: sql<'announcement'>`'announcement'`,
        id: announcements.id,
        at: announcements.sentAt,
        title: announcements.title,
        body: announcements.body,
      })
      .from(announcements)
      .$dynamic(),
  where: ({after}: Slots<Period>) => [
    isAddressedToMe(announcements),
    after && gt(announcements.sentAt, after),
  ],
  orderBy: {at: announcements.sentAt, id: announcements.id},
  descending: true,
});

/** A banner is news from when it could first be seen. */
const shownFrom = sql`greatest(${campaigns.startAt}, ${campaigns.decidedAt})`.mapWith(
  campaigns.startAt,
);

const listBanners = paged({
  select: db =>
    db
      .select({
        type: sql<'campaign'>`'campaign'`,
        id: campaigns.id,
        at: shownFrom,
        title: campaigns.title,
        imageUrl: campaigns.imageUrl,
        endAt: campaigns.endAt,
      })
      .from(campaigns)
      .$dynamic(),
  where: ({after, now}: Slots<Period>) => [
    eq(campaigns.status, 'approved'),
    coversMyRegion(campaigns.regionIds),
    lte(campaigns.startAt, now),
    gte(campaigns.endAt, now),
    after && gt(shownFrom, after),
  ],
  orderBy: {at: shownFrom, id: campaigns.id},
  descending: true,
});

const otherShopsName = sql<string | null>`(
  select display_name from users shop
  where shop.id = notifications.subject_id and shop.id <> notifications.user_id and role = 'retailer')`;

const listNotifications = paged({
  select: db =>
    db
      .select({
        type: sql<'notification'>`'notification'`,
        id: notifications.id,
        at: notifications.createdAt,
        kind: notifications.kind,
        recordId: notifications.recordId,
        subjectName: otherShopsName,
        label: notifications.label,
        amount: notifications.amount,
      })
      .from(notifications)
      .$dynamic(),
  where: ({after}: Slots<Period>) => [after && gt(notifications.createdAt, after)],
  orderBy: {at: notifications.createdAt, id: notifications.id},
  descending: true,
});

/** All are in one order, so one cursor serves them all. */
export const newsLists = {
  announcement: listAnnouncements,
  campaign: listBanners,
  notification: listNotifications,
};

/** What came before an account existed is not new to it. */
export const findReadMark = prepared((db, {userId}: Slots<{userId: string}>) =>
  db
    .select({until: sql`coalesce(${readMarks.until}, ${users.createdAt})`.mapWith(users.createdAt)})
    .from(users)
    .leftJoin(readMarks, eq(readMarks.userId, users.id))
    .where(eq(users.id, userId)),
);

export const advanceReadMark = prepared(
  (db, {userId, until, now}: Slots<{userId: string; until: string; now: string}>) =>
    db
      .insert(readMarks)
      .values({userId, until: sql`least(${until}::timestamptz, ${now})`})
      .onConflictDoUpdate({
        target: readMarks.userId,
        set: {until: sql`greatest(${readMarks.until}, excluded.until)`},
      }),
);

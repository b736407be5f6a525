import {and, ne, or, sql} from 'drizzle-orm';
import {isAmong} from '../../database/filters.ts';
import {prepared, type Slots} from '../../database/prepared.ts';
import {notifications, pushRegistrations, users} from '../../database/schema/index.ts';

type Telling = Omit<typeof notifications.$inferSelect, 'userId'> & {
  to: readonly (string | null)[];
  toAdmins?: true;
  except: string;
};

/** Stores a notification for each recipient, and gives their sign-ins that can take a push. */
export const insertNotifications = prepared((db, given: Slots<Telling>) => {
  const isNamed = isAmong(users.id, given.to);
  const isAdmin = sql`${users.role} = 'admin' and ${users.status} = 'active'`;
  const recipients = db.$with('recipients').as(
    db
      .select({id: users.id})
      .from(users)
      .where(and(or(isNamed, given.toAdmins && isAdmin), ne(users.id, given.except))),
  );
  const rows = db
    .select({
      id: given.id.as('id'),
      userId: recipients.id,
      kind: given.kind.as('kind'),
      recordId: given.recordId.as('record_id'),
      subjectId: given.subjectId.as('subject_id'),
      label: given.label.as('label'),
      amount: given.amount.as('amount'),
      createdAt: given.createdAt.as('created_at'),
    })
    .from(recipients);
  // Not a join: the planner expects thousands of admins, and would read every registration.
  const sessionId = sql<string>`unnest(array(
    select session_id from ${pushRegistrations} where user_id = recipients.id))`;
  return db
    .with(recipients, db.$with('stored').as(db.insert(notifications).select(rows)))
    .select({sessionId})
    .from(recipients);
});

import {newId} from '../../database/ids.ts';
import {users} from '../../database/schema/index.ts';
import type {Db} from '../../database/transaction.ts';
import {SetupError} from '../../platform/settings.ts';

interface NewAdmin {
  name: string;
  phone: string;
  email?: string | null;
  createdAt: string;
}

/** Creates an admin as the database's owner, since an empty system has nobody to sign in as. */
export async function createAdmin(owner: Db, admin: NewAdmin): Promise<string> {
  const id = newId();
  const {rowCount} = await owner
    .insert(users)
    .values({...admin, id, role: 'admin', status: 'active', approvedAt: admin.createdAt})
    .onConflictDoNothing();
  if (!rowCount)
    throw new SetupError('Another account already uses this phone number or e-mail address.');
  return id;
}

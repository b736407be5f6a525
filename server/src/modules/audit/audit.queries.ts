import {auditEntries} from '../../database/schema/index.ts';
import {insertInto} from '../../database/writes.ts';

export const insertAuditEntry = insertInto(auditEntries);

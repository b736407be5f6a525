import type {Transaction} from '../../database/transaction.ts';

/** Changes to parts and prices take turns: each also updates regions, in no fixed order. */
export const lockCatalogue = (tx: Transaction) => tx.lock('catalogue');

import type {Transaction} from '../../database/transaction.ts';
import type {Actor} from '../../platform/actor.ts';
import {found, Refusal} from '../../platform/refusal.ts';
import {findRetailer, findSalesman} from './retailer.queries.ts';

/** The retailer that a request is about: the one it names, else the caller. */
export async function retailerFor(actor: Actor, retailerId: string | undefined) {
  if (!retailerId && actor.role !== 'retailer') throw new Refusal('retailer_required');
  return found(await findRetailer(actor.tx, {id: retailerId ?? actor.id}));
}

/** A retailer may not read a salesman's row, but is told his name and phone. */
export async function salesmanContact(tx: Transaction, id: string) {
  return found(await tx.asSystem(() => findSalesman(tx, {id})));
}

/** A suspended salesman counts as none. */
export async function activeSalesmanOf(
  tx: Transaction,
  {assignedSalesmanId}: {assignedSalesmanId: string | null},
) {
  const salesman = assignedSalesmanId ? await salesmanContact(tx, assignedSalesmanId) : null;
  return salesman?.status === 'active' ? salesman : null;
}
